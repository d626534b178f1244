import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ReactElement } from 'react';

/** The largest canvas that every browser will draw. */
const MAX_CANVAS_PIXELS = 4096 * 4096;
const A4_SHAPE = 210 / 297;

interface PdfSheetProps {
  pdf: PDFDocumentProxy;
  number: number;
  width: number;
  /** Only pages near the screen hold pixels, so that a long document costs no more than a short one. */
  drawn: boolean;
  onError(error: unknown): void;
}

/** One page of a PDF, with its text for screen readers. */
export function PdfSheet({ pdf, number, width, drawn, onError }: PdfSheetProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [shape, setShape] = useState(A4_SHAPE);
  const [text, setText] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return undefined;
    let wanted = true;
    let drawing: RenderTask | undefined;
    async function draw(target: HTMLCanvasElement): Promise<void> {
      const page = await pdf.getPage(number);
      if (!wanted) return;
      const natural = page.getViewport({ scale: 1 });
      setShape(natural.width / natural.height);
      const largest = Math.sqrt(MAX_CANVAS_PIXELS / (natural.width * natural.height));
      const viewport = page.getViewport({ scale: Math.min(largest, (width * devicePixelRatio) / natural.width) });
      Object.assign(target, { width: Math.floor(viewport.width), height: Math.floor(viewport.height) });
      drawing = page.render({ canvas: target, viewport });
      await drawing.promise;
      const { items } = await page.getTextContent();
      setText(items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''));
      page.cleanup();
    }
    draw(canvas).catch((error: unknown) => wanted && reportError(error));
    return () => {
      wanted = false;
      drawing?.cancel();
    };
  }, [pdf, number, width, drawn]);

  return (
    <div
      role="group"
      aria-label={`Page ${number}`}
      aria-busy={text === null}
      style={{ width, height: width / shape, margin: '0 auto 10px', background: 'white' }}
    >
      {drawn && (
        <canvas key={width} ref={canvasRef} style={{ display: 'block', width: '100%', height: '100%' }}>
          {text}
        </canvas>
      )}
    </div>
  );
}
