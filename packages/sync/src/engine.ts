import { createDeviceState } from './device-state';
import { InputError } from './errors';
import { readJson, type Reply, withQueryInBody } from './net/transport';
import type { OpenCharts } from './open-charts';
import { Couriers } from './outbox/couriers';
import { canDiscard } from './outbox/entry';
import { packParcels } from './outbox/parcels';
import { Retirement } from './outbox/retirement';
import { Sender } from './outbox/sender';
import { createWriter } from './outbox/writer';
import type { Ports } from './ports';
import { Identity } from './session/identity';
import type { LiveSession } from './session/live-session';
import { Sessions } from './session/sessions';
import { createSignIn } from './session/sign-in';
import { StandingWatch } from './session/standing-watch';
import { SealedStore } from './storage/sealed-store';
import type { Engine, RecordReader, ServerCall } from './types';
import { readRecords } from './view/chart';
import { publishOutbox } from './view/outbox-status';

/** One device: its session, replica, outbox and files. Nothing is shared between two engines. */
export function createEngine(ports: Ports): Engine {
  const stopping = new AbortController();
  const device = createDeviceState(ports, stopping.signal);
  const { connection, outbox, status } = device;
  const identity = new Identity(ports);
  const sessions = new Sessions(device, identity);
  const standing = new StandingWatch(device, identity, sessions);
  const signIn = createSignIn(connection, identity, sessions, standing);
  publishOutbox(device, sessions.changed);
  const couriers = new Couriers(device, identity, sessions);
  const sender = new Sender(device, sessions, couriers);
  const retirement = new Retirement(device, identity, sessions);

  function requireSession(): LiveSession {
    if (!sessions.live) throw new InputError('You are signed out. Sign in again.');
    return sessions.live;
  }

  function requireCharts(): OpenCharts {
    const { charts } = requireSession();
    if (!charts) throw new InputError('Your role cannot see patient records');
    return charts;
  }

  async function fetchAhead(filter: 'q' | 'mrn', text: string): Promise<void> {
    await sessions.live?.charts?.fetchPatientsAhead(filter, text);
  }

  const records: RecordReader = {
    directory: device.directory,
    findByMrn: (mrn) => sessions.live?.charts?.view.findByMrn(mrn) ?? null,
    fetchMatches: (query) => fetchAhead('q', query),
    lookUpMrn: async (mrn) => records.findByMrn(mrn) ?? fetchAhead('mrn', mrn).then(() => records.findByMrn(mrn)),
    findPatient: (patientId) => sessions.live?.charts?.view.findPatient(patientId) ?? null,
    readChart: async (patientId) => requireCharts().readChart(patientId),
    watchChart: (...watcher) => sessions.live?.charts?.watchChart(...watcher) ?? (() => undefined),
  };

  const sealedStore = (): SealedStore => new SealedStore(ports.store, requireCharts().key.cipher);
  const noteKey = (name: string): string => `note/${requireCharts().key.userId}/${name}`;
  const callServer = async (call: ServerCall): Promise<Reply> => requireSession().tokens.send(call);
  const publishConnection = (): void => status.setState({ online: connection.online, serverUrl: connection.serverUrl });
  connection.changed.on(publishConnection);

  return {
    status,
    storage: device.copies.state,
    session: signIn.api,
    records,
    write: createWriter({
      ports,
      outbox,
      records,
      readRecords: async (chartIds) => readRecords(chartIds, requireCharts().replica, outbox.entries),
      author: () => ({ key: requireCharts().key, user: requireSession().user, deviceId: identity.deviceId }),
    }),
    files: {
      read: async (media, rendition) => requireCharts().files.read(media, rendition),
      readRange: async (media, offset, length) => requireCharts().files.readRange(media, offset, length),
      readDerived: async (media, path) => requireCharts().files.readDerived(media, path),
    },
    server: {
      json: async (call, schema) => readJson(await callServer(withQueryInBody(call)), schema),
      bytes: async (call) => (await callServer(call)).bytes,
    },
    drafts: {
      read: async () => requireCharts().readDraft(),
      write: async (text) => requireCharts().writeDraft(text),
    },
    packParcels: () => packParcels(device, couriers),
    notes: {
      read: async <Note>(name: string) => (await sealedStore().read<Note>([noteKey(name)]))[0] ?? null,
      write: async (name, note) => sealedStore().commit(new Map([[noteKey(name), note]])),
    },
    retry: (itemId) => sender.retry(({ envelope }) => !itemId || envelope.id === itemId),
    async discard(itemId) {
      const chosen = outbox.entries.filter(({ envelope }) => envelope.id === itemId);
      if (!chosen.every(canDiscard)) throw new InputError('Only a change that cannot be sent can be discarded');
      await outbox.remove(chosen);
    },
    wake: () => void connection.probe(),
    async start() {
      await Promise.all([identity.load(), connection.load(), outbox.load(), device.credentials.load()]);
      publishConnection();
      void device.copies.tend(stopping.signal);
      await sessions.restore();
      void standing.run(() => signIn.finishPending());
    },
    async stop() {
      stopping.abort();
      await sessions.stop();
      await sender.finish();
      await retirement.idle();
      await device.copies.idle();
    },
  };
}
