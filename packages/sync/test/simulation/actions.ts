import { randomBytes } from 'node:crypto';
import { DAY_MS, UPLOAD_PART_BYTES } from '@clinic-photos/domain';
import { sha256 } from '../support/memory-ports';

export const CHOICES = 24;

/** Three people share two MRNs, so devices race both to the same patient and to a taken number. */
async function shoot({ records, write, status }, choice, shots) {
  const fullName = choice % 6 === 0 ? 'Bo Other' : 'Al Sample';
  const person = { mrn: `M-${choice % 2}`, fullName, dob: '1980-02-03', sex: 'F' };
  const patient = records.findByMrn(person.mrn) ?? { ...person, id: await write.createPatient(person) };
  const [episode] = (await records.readChart(patient.id)).episodes;
  const episodeId =
    episode?.id ?? (await write.createEpisode(patient.id, { title: 'Course', procedureDate: '2025-03-01' }));

  const content = new Uint8Array(randomBytes(choice === CHOICES - 1 ? 2 * UPLOAD_PART_BYTES + 9 : 40));
  const picture = { kind: 'photo', phase: 'pre', capturedAt: new Date().toISOString(), width: 4, height: 3 };
  const details = { ...picture, patientId: patient.id, episodeId };
  const shot = { hash: sha256(content), bytes: content.length, patient, authorId: status.getState().session.user?.id };
  shots.push(shot);
  Object.assign(shot, {
    id: await write.addFile({ details, content, thumbnail: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9) }),
  });
}

async function annotate({ records, write }, choice, { shots, annotationIds }) {
  if (shots.length === 0) return;
  const [media] = (await records.readChart(shots[choice % shots.length].patient.id)).media;
  if (media) annotationIds.push(await write.annotate(media, { items: [], visibleDefault: true }));
}

/** What can happen in a history. Each gets the world, the clinic, one of its devices and a number below `CHOICES`. */
export const ACTIONS = {
  shoot: ({ device, choice, clinic }) => device.use((engine) => shoot(engine, choice, clinic.shots)),
  annotate: ({ device, choice, clinic }) => device.use((engine) => annotate(engine, choice, clinic)),
  signOut: ({ device, choice }) => choice % 2 === 0 && device.use(({ session }) => session.signOut()),
  toggleNetwork: ({ device }) => (device.offline = !device.offline),
  crashDevice: ({ device, choice }) => device.life.doom(choice >> 1),
  crashServer({ world, choice }) {
    world.downtimeMs = choice * 1000;
    return world.server.crashAfter(2 * choice);
  },
  toggleFullDisk({ world, device, choice }) {
    if (choice % 3 === 0) world.server.diskIsFull = !world.server.diskIsFull;
    else device.disk.full = !device.disk.full;
  },
  skewClock: ({ device, choice }) => (device.clockLeadMs = (choice - CHOICES / 2) * 30 * DAY_MS),
  async revoke({ device, clinic }) {
    if (device === clinic.devices[0] || clinic.revoked.has(device)) return;
    clinic.revoked.add(device);
    await revoke(clinic, device);
  },
  /** A faulty client sends other bytes for a file that is stored. */
  async overwrite({ clinic, choice }) {
    const stored = clinic.shots.filter(({ id }) => clinic.stored.has(id));
    const shot = stored[choice % stored.length];
    if (shot) await clinic.tryAsDoctor('PUT', `/media/${shot.id}/content`, randomBytes(shot.bytes));
  },
  wait: ({ world }) => world.run(30_000),
};

/** It may meet a crash, so the end of a history asks again. */
export function revoke(clinic, device) {
  return clinic.tryAsAdmin('POST', `/devices/${device.firstId}/revoke`, {});
}
