import sharp from 'sharp';

/** A one-page PDF that shows the text, with `padding` bytes of comment to make it large. */
export function samplePdf(text: string, padding = 0) {
  const content = `BT /F1 24 Tf 72 720 Td (${text}) Tj ET`;
  const font = '/Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << ${font} >> >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
  let body = `%PDF-1.4\n%${'-'.repeat(padding)}\n`;
  let table = 'xref\n0 5\n0000000000 65535 f \n';
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(`${body}${table}trailer\n<< /Size 5 /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`, 'latin1');
}

/** The picture with a geotag, and with 23:30 on 12 March 2024 at UTC+9 as its capture time. */
export function takenLateInTokyo(picture: Uint8Array) {
  return sharp(picture)
    .withExif({
      IFD2: { DateTimeOriginal: '2024:03:12 23:30:00', OffsetTimeOriginal: '+09:00' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' },
    })
    .jpeg()
    .toBuffer();
}

/** A black picture of any size, which compresses to almost nothing. */
export function blankPng(width: number, height: number) {
  const blank = { create: { width, height, channels: 3, background: 'black' }, limitInputPixels: false } as const;
  return sharp(blank).extractChannel(0).png({ compressionLevel: 1 }).toBuffer();
}
