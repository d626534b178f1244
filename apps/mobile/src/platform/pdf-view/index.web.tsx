import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { loadPdfOpener } from '../web/pdf-document';
import { PdfSheet } from '../web/PdfSheet';
import { DAMAGED_PDF } from './types';
import type { PdfViewProps } from './types';

const WIDEST_FIT = 900;
/** Room for a scroll bar. */
const MARGINS = 24;
/** Width over height. It decides how many pages one screen may show, and so how many are drawn. */
const FLATTEST_PAGE = 2;

/** The line that is being read moves down the screen as it scrolls, so that a short last page is reached too. */
function pageInView({ scrollTop, scrollHeight, clientHeight, children }: HTMLElement): number {
  const line = scrollTop + (clientHeight * scrollTop) / Math.max(1, scrollHeight - clientHeight);
  return Math.max(1, Array.from(children).filter((sheet) => (sheet as HTMLElement).offsetTop <= line).length);
}

export function PdfView({ bytes, password, zoom, onPage, onNeedsPassword, onError }: PdfViewProps): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [page, setPage] = useState(1);
  const scroller = useRef<HTMLDivElement>(null);
  const scrolledShare = useRef(0);
  const width = Math.round(Math.min(WIDEST_FIT, room.width - MARGINS) * zoom);
  const drawnEachWay = Math.ceil((room.height * FLATTEST_PAGE) / width) + 1;

  function reportDamage(cause: unknown): void {
    if (cause instanceof Error && cause.name === 'PasswordException') onNeedsPassword();
    else onError(new Error(DAMAGED_PDF, { cause }));
  }
  const reportUnopened = useEffectEvent(reportDamage);
  const reportError = useEffectEvent(onError);
  const reportPage = useEffectEvent(onPage);

  useEffect(() => {
    let wanted = true;
    let opening: PDFDocumentLoadingTask | undefined;
    loadPdfOpener().then(
      (open) => {
        if (!wanted) return;
        opening = open(bytes, password);
        opening.promise.then(setPdf, (error: unknown) => wanted && reportUnopened(error));
      },
      (error: unknown) => wanted && reportError(error),
    );
    return () => {
      wanted = false;
      void opening?.destroy();
    };
  }, [bytes, password]);

  useEffect(() => {
    if (pdf) reportPage(page, pdf.numPages);
  }, [pdf, page]);

  // Keeps the place when the pages change size.
  useLayoutEffect(() => {
    const view = scroller.current;
    view?.scrollTo((view.scrollWidth - view.clientWidth) / 2, scrolledShare.current * view.scrollHeight);
  }, [width]);

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <div
        ref={scroller}
        role="document"
        aria-label="PDF"
        tabIndex={0}
        style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
        onScroll={({ currentTarget: view }) => {
          scrolledShare.current = view.scrollTop / view.scrollHeight;
          setPage(pageInView(view));
        }}
      >
        {pdf &&
          width > 0 &&
          Array.from({ length: pdf.numPages }, (_, index) => (
            <PdfSheet
              key={index}
              pdf={pdf}
              number={index + 1}
              width={width}
              drawn={Math.abs(index + 1 - page) <= drawnEachWay}
              onError={reportDamage}
            />
          ))}
      </div>
    </View>
  );
}
