import { EventEmitter } from 'node:events';

/** Carries a feed's signals to and from the other processes of the same server. */
export interface ChangeRelay {
  publish(clinicId: string): void;
  listen(onChange: (clinicId: string) => void): void;
}

/** Tells held `/sync` calls to look again. It carries no data, so a spare signal does no harm. */
export class ChangeFeed {
  private readonly clinics = new EventEmitter().setMaxListeners(0);
  private readonly ofAll = new Set<(clinicId: string) => void>();
  closed = false;

  constructor(private readonly relay?: ChangeRelay) {
    relay?.listen((clinicId) => this.tell(clinicId));
  }

  announce(clinicId: string): void {
    this.tell(clinicId);
    this.relay?.publish(clinicId);
  }

  /** Returns a function that unsubscribes. */
  subscribe(clinicId: string, listener: () => void): () => void {
    this.clinics.on(clinicId, listener);
    return () => this.clinics.off(clinicId, listener);
  }

  subscribeToAll(listener: (clinicId: string) => void): () => void {
    this.ofAll.add(listener);
    return () => this.ofAll.delete(listener);
  }

  listenerCount(clinicId: string): number {
    return this.clinics.listenerCount(clinicId);
  }

  close(): void {
    this.closed = true;
    for (const clinicId of this.clinics.eventNames()) this.clinics.emit(clinicId);
  }

  private tell(clinicId: string): void {
    this.clinics.emit(clinicId);
    for (const listener of this.ofAll) listener(clinicId);
  }
}
