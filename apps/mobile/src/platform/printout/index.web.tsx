import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { createPortal, flushSync } from 'react-dom';
import type { PrintedPage, PrintoutProps } from './types';

export type { PrintedPage } from './types';

/** While it is mounted, the browser's Print command prints this page and nothing else. `global.css` lays it out. */
export function Printout({ compose, loadAhead, version }: PrintoutProps): ReactElement | null {
  const [page, setPage] = useState<PrintedPage | null>(null);

  const load = useEffectEvent(loadAhead);
  useEffect(() => {
    const loading = new AbortController();
    // A browser draws a picture at once only if another element has loaded it and still lives.
    const loaded: HTMLImageElement[] = [];
    load(loading.signal, (src) => loaded.push(Object.assign(new Image(), { src })));
    return () => {
      loading.abort();
      loaded.length = 0;
    };
  }, [version]);

  const follow = useEffectEvent((printing: boolean) => {
    if (printing !== (page !== null)) flushSync(() => setPage(printing ? compose() : null));
  });
  useEffect(() => {
    const subscription = new AbortController();
    const { signal } = subscription;
    const paper = matchMedia('print');
    window.addEventListener('beforeprint', () => follow(true), { signal });
    window.addEventListener('afterprint', () => follow(paper.matches), { signal });
    paper.addEventListener('change', () => follow(paper.matches), { signal });
    return () => subscription.abort();
  }, []);

  if (!page) return null;
  // A table's head repeats, so every sheet names its patient.
  return createPortal(
    <table data-printout>
      <thead>
        <tr>
          <td>
            <h1 dir="auto">{page.title}</h1>
            <p>{page.facts}</p>
          </td>
        </tr>
      </thead>
      <tbody>
        {page.sections.map(({ key, title, figures }) => (
          <tr key={key}>
            <td>
              <h2>{title}</h2>
              {figures.map(({ key: figureKey, uri, orientation: { rotation = 0, flipped }, caption }) => (
                <figure key={figureKey}>
                  {uri ? (
                    <img src={uri} alt="" style={{ transform: `rotate(${rotation}deg) scaleX(${flipped ? -1 : 1})` }} />
                  ) : (
                    <div>No picture</div>
                  )}
                  <figcaption>{caption}</figcaption>
                </figure>
              ))}
            </td>
          </tr>
        ))}
      </tbody>
    </table>,
    document.body,
  );
}
