export interface InstanceEvents {
  /** Another tab runs the engine. */
  onWaiting?(): void;
  /** Another tab takes over once this has finished. Storage is then closed here, and only a reload opens it again. */
  onEvicted?(): void | Promise<void>;
}

/** Resolves once this copy of the app may run the engine. */
export type ClaimInstance = (events?: InstanceEvents) => Promise<void>;

/** Asks the copy that runs the engine to stop. */
export type TakeOver = () => void;

/** Passes a note from the copy that stops to the one that takes over. */
export type HandOver = (note: unknown) => void;
export type OnHandOver = (listener: (note: unknown) => void) => void;

// A phone runs one copy of an app.
export const claimInstance: ClaimInstance = () => Promise.resolve();
export const takeOver: TakeOver = () => {};
export const handOver: HandOver = () => {};
export const onHandOver: OnHandOver = () => {};
