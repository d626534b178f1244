import type { Oriented } from '@clinic-photos/domain';

interface Figure {
  key: string;
  uri: string | null;
  orientation: Oriented;
  caption: string;
}

export interface PrintedPage {
  title: string;
  facts: string;
  sections: { key: string; title: string; figures: Figure[] }[];
}

export interface PrintoutProps {
  /** Called when the browser starts to print. It cannot wait, so the pictures must have been loaded ahead. */
  compose(): PrintedPage;
  /** Starts to load them, for as long as the signal lasts. A picture is ready for paper once it has been passed on. */
  loadAhead(signal: AbortSignal, onPicture: (uri: string) => void): void;
  /** When it changes, the loading starts again. */
  version: unknown;
}
