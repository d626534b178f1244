/** What only a browser's page has: an address, and a tab that can be closed. */
export interface Page {
  /** The code in the server's `/#setup=CODE` link, which this removes from the address. */
  takeSetupCode: () => string | null;
  /** Has the browser ask before the tab closes, until the returned function is called. */
  warnBeforeClosing: () => () => void;
}
