import type { Side } from '../records/media';

export interface Pin {
  /** The overview photo. */
  mediaId: string;
  x: number;
  y: number;
  number: number;
}

/** What is stored of a site that has been pinned, renamed or closed. */
export interface SiteRecord {
  id: string;
  name: string;
  side: Side | null;
  pin: Pin | null;
  /** Photos that a colleague took offline under one of these still belong here. */
  formerNames: { name: string; side: Side | null }[];
  closed: boolean;
  mergedInto: string | null;
}

/** How a photo, or the camera, names its site. */
export interface SiteLabel {
  bodySite?: string | null;
  side?: Side | null;
  siteId?: string | null;
}

/** A place on one patient's body. Naming it on a photo is enough to make it one. */
export interface ChartSite {
  /** Equal for the same site. Empty where no site was recorded. */
  key: string;
  name: string;
  side: Side | null;
  record: SiteRecord | null;
}

const plain = (name: string): string => name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();

export const isSameName = (first: string, second: string): boolean => plain(first) === plain(second);

function nameKey({ name, side }: Pick<ChartSite, 'name' | 'side'>): string {
  return plain(name) || side ? `${side ?? ''}/${plain(name)}` : '';
}

export const labelOf = ({ name, side, record }: ChartSite): Required<SiteLabel> => ({
  bodySite: name || null,
  side,
  siteId: record?.id ?? null,
});

/** Finds the site that a label means among a chart's site records, following renames and merges. */
export function siteFinder(records: readonly SiteRecord[]): (label: SiteLabel) => ChartSite {
  const byId = new Map(records.map((record) => [record.id, record]));
  const byName = new Map([
    ...records.flatMap((record) => record.formerNames.map((former) => [nameKey(former), record] as const)),
    ...records.filter(({ mergedInto }) => mergedInto).map((record) => [nameKey(record), record] as const),
    ...records.filter(({ mergedInto }) => !mergedInto).map((record) => [nameKey(record), record] as const),
  ]);
  const known = new Map<string, ChartSite>();

  return ({ bodySite, side, siteId }) => {
    const typed = { name: bodySite ?? '', side: side ?? null };
    const named = byId.get(siteId ?? '') ?? byName.get(nameKey(typed));
    const kept = byId.get(named?.mergedInto ?? '') ?? named;
    // Two doctors may each have made a record of the left heel. Two pins are two lesions, whatever their names.
    const record = (kept?.pin ? kept : kept && byName.get(nameKey(kept))) ?? null;
    const { name, side: ownSide } = record ?? typed;
    const key = record?.pin ? record.id : nameKey({ name, side: ownSide });
    const site = known.get(key) ?? { key, name, side: ownSide, record };
    known.set(key, site);
    return site;
  };
}

/** The next pin's number and name, which no site of the chart has had. */
export function nextPinned(records: readonly SiteRecord[]): { number: number; name: string } {
  const number = records.reduce((highest, { pin }) => Math.max(highest, pin?.number ?? 0), 0) + 1;
  return { number, name: `Lesion ${number}` };
}
