export interface Printout {
  /** A whole page, whose pictures are data URLs. */
  html: string;
  landscape: boolean;
}

/** Opens the system's print dialog, which can also save a PDF. Audit it first. */
export type Print = (printout: Printout) => Promise<void>;
