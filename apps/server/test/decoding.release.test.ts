import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { addChart, addMedia } from './fixtures';
import { runCommand, useFolder } from './run-command';
import { createTestClinic } from './support';
import { newStorageSettings } from './support/test-storage';
import sharp from 'sharp';

const root = useFolder();

function located(edge: number, chromaSubsampling: string) {
  return sharp({ create: { width: edge, height: edge, channels: 3, background: '#c98' }, limitInputPixels: false })
    .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg({ progressive: true, chromaSubsampling })
    .toBuffer();
}

test.runIf(process.platform === 'linux')(
  'huge progressive JPEGs are stored and exported in under 700 MB',
  { timeout: 900_000 },
  async () => {
    const server = runCommand(await newStorageSettings(root), 'serve');
    const url = await server.printed(/listening on (\S+)/);
    const { api } = await (await createTestClinic({ url, setupCode: await server.printed(/code: (\S+)/) })).addDoctor();
    const chart = await addChart(api);
    const [huge, full, halved] = [
      await located(16_000, '4:4:4'),
      await located(10_900, '4:4:4'),
      await located(10_900, '4:2:0'),
    ];
    const stored = await Promise.all([huge, full, halved, halved, halved].map((jpeg) => addMedia(api, chart, jpeg)));
    expect(stored.map(({ hasThumbnail }) => hasThumbnail)).toEqual([false, false, true, true, true]);
    const zip = await api.post('/exports', { id: randomUUID(), patientId: chart.patientId, annotations: false });
    expect(zip.toString('latin1').match(/"locationRemoved": ?true/g)).toHaveLength(5);

    const peakMb = Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.child.pid}/status`, 'utf8'))![1]) / 1024;
    console.log(`The server's peak was ${Math.round(peakMb)} MB`);
    expect(peakMb).toBeLessThan(700);
  },
);
