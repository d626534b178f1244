import type { Bytes } from '@clinic-photos/sync';

export const DAMAGED_PDF = 'It may be damaged, or of a kind that cannot be shown. It is stored as it was imported.';

/** Shows a PDF's pages in a column that scrolls. Mount a new one to try another password. */
export interface PdfViewProps {
  bytes: Bytes;
  password: string;
  /** 1 fits the pages to the view. */
  zoom: number;
  /** Called once it has opened, and as it is scrolled. */
  onPage(page: number, pageCount: number): void;
  onNeedsPassword(): void;
  onError(error: unknown): void;
}
