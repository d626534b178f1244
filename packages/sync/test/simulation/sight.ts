import { chartIdOf, HELD_VERSION, RECORD_TYPES, RECORDS } from '@clinic-photos/domain';

/** One value of one field. A mark counts as a value of its photo. */
export interface Fact {
  type: string;
  id: string;
  field: string;
  value: unknown;
}

/** The records that someone can see: a doctor on a device, or whoever reads the whole server. */
export class Sight {
  /** The chart that each known id leads to on a device. */
  readonly leadsTo = new Map<string, string>();
  private readonly tables = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()]));

  static ofServer(changes) {
    const sight = new Sight();
    for (const { type, record } of changes) sight.add(type, [record]);
    return sight;
  }

  /** Deleted patients are in no list, so charts are also opened by the ids that the history knows. It adds to those. */
  static async ofDevice({ records }, chartIds: Set<string>) {
    const sight = new Sight();
    const { patients, bundles, conflicts, staff, records: listed } = records.directory.getState();
    for (const { id } of [...patients, ...bundles]) chartIds.add(id);
    sight.add('user', [...staff.values()]);
    sight.add('conflict', conflicts);
    for (const [type, all] of Object.entries(listed)) sight.add(type, all);
    for (const id of chartIds) {
      const chart = await records.readChart(id);
      if (!chart.patient && !chart.bundle) continue;
      sight.leadsTo.set(id, chart.id);
      sight.add(chart.patient ? 'patient' : 'bundle', [chart.patient ?? chart.bundle]);
      sight.add('patientAlias', chart.merges);
      const isOwn = (record) => !chart.bundle?.borrowedEpisodes.some((borrowed) => borrowed.id === record.id);
      for (const [type, all] of Object.entries<object[]>(chart.records)) sight.add(type, all.filter(isOwn));
    }
    return sight;
  }

  all(type) {
    return [...this.tables[type].values()];
  }

  find(type, id) {
    return this.tables[type].get(id);
  }

  inChart(type, chartId) {
    return this.all(type).filter((record) => chartIdOf(type, record) === chartId);
  }

  /** The version of a photo's marks that is shown. */
  shownAnnotation(mediaId) {
    const versions = this.all('annotation').filter((each) => each.mediaId === mediaId && each.version !== HELD_VERSION);
    return versions.sort((first, second) => first.version - second.version).at(-1);
  }

  /** The values that are current. Those of a patient who was merged away are not. */
  facts(): Fact[] {
    const isCurrent = ({ id }) => !this.find('patientAlias', id);
    const fields = RECORD_TYPES.flatMap((type) =>
      this.all(type)
        .filter(isCurrent)
        .flatMap((record) => factsOf(type, record.id, record.typedPatient ?? record)),
    );
    const marks = this.all('media').flatMap(({ id }) => marksOf(id, this.shownAnnotation(id)?.items ?? []));
    return [...fields, ...marks];
  }

  private add(type, records) {
    for (const record of records) this.tables[type].set(record.id, record);
  }
}

/** Two doctors who give different reasons for one deletion agree, and a reference may be followed to a copy. */
const NO_VALUE = /(Id|Reason)$/;

/** The server numbers pins. */
const withoutNumber = (key, value) => (key === 'number' ? undefined : value);

export function factsOf(ofType, id, values): Fact[] {
  const type = ofType === 'bundle' ? 'patient' : ofType;
  const fields = Object.keys(RECORDS[type].fields).filter((field) => field in values && !NO_VALUE.test(field));
  return fields.map((field) => ({ type, id, field, value: JSON.stringify(values[field], withoutNumber) }));
}

export function marksOf(mediaId, items): Fact[] {
  return items.map(({ text }) => ({ type: 'media', id: mediaId, field: 'mark', value: text }));
}
