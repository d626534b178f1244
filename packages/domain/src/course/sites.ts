import type { Side } from '../fields';
import type { Site } from '../records/site';

/** How a photo, or the camera, names its site. */
export interface SiteLabel {
  bodySite?: string | null;
  side?: Side | null;
  siteId?: string | null;
}

/** A place on one patient's body, whether or not it has a record. */
export interface ChartSite {
  /** Equal for the same site. Empty where no site was recorded. */
  key: string;
  name: string;
  side: Side | null;
  record: Site | null;
}

type Named = Pick<ChartSite, 'name' | 'side'>;

const plain = (name: string): string => name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
const nameKey = ({ name, side }: Named): string => (plain(name) || side ? `${side ?? ''}/${plain(name)}` : '');
const namedBy = ({ bodySite, side }: SiteLabel): Named => ({ name: bodySite ?? '', side: side ?? null });

export const isSameName = (first: string, second: string): boolean => plain(first) === plain(second);

/** Such as "Lower leg (left)"; empty where nothing was recorded. */
export function describeSite({ name, side }: Named): string {
  if (!side) return name;
  return name ? `${name} (${side})` : side === 'left' ? 'Left' : 'Right';
}

/** Finds the site that a label means among a chart's site records, following merges. */
export function siteFinder(records: readonly Site[]): (label: SiteLabel) => ChartSite {
  const byId = new Map(records.map((record) => [record.id, record]));
  const standing = records.filter(({ mergedIntoId }) => !mergedIntoId);
  // Two doctors may each have made a record of the left heel. Every device picks the same one.
  standing.sort((first, second) => +!!first.pin - +!!second.pin || (first.id < second.id ? -1 : 1));
  const byName = new Map(standing.map((record) => [nameKey(record), record]));
  const known = new Map<string, ChartSite>();

  function find(label: SiteLabel): ChartSite {
    let named = byId.get(label.siteId ?? '');
    for (let steps = records.length; named?.mergedIntoId && steps > 0; steps--) named = byId.get(named.mergedIntoId);
    // Two pins are two lesions, whatever their names.
    const record = (named?.pin ? named : byName.get(nameKey(named ?? namedBy(label)))) ?? null;
    const { name, side } = record ?? namedBy(label);
    const key = record?.pin ? record.id : nameKey({ name, side });
    const site = known.get(key) ?? { key, name, side, record };
    known.set(key, site);
    return site;
  }

  // A long chart asks thousands of times about a few labels.
  const asked = new Map<string, ChartSite>();
  return (label) => {
    const question = `${label.siteId ?? ''} ${label.side ?? ''} ${label.bodySite ?? ''}`;
    const site = asked.get(question) ?? find(label);
    asked.set(question, site);
    return site;
  };
}

/** The site that had this name until after `time`, when a colleague who was offline could not yet know of the change. */
export function siteFormerlyNamed(records: readonly Site[], label: SiteLabel, time: number): Site | undefined {
  const key = nameKey(namedBy(label));
  return records.find(({ edits = [] }) =>
    edits.some(({ from, at }) => 'name' in from && nameKey(from as Named) === key && Date.parse(at) > time),
  );
}
