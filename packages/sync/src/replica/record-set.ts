import type { Change, ChangeType, RecordOf } from '@clinic-photos/domain';

export type RecordSource = Pick<RecordSet, 'get' | 'all'>;

/** Records by type and id, optionally laid over another set that it never alters. */
export class RecordSet {
  private readonly tables = new Map<ChangeType, Map<string, Change['record']>>();

  constructor(private readonly base?: RecordSource) {}

  get<Type extends ChangeType>(type: Type, id: string): RecordOf<Type> | undefined {
    return (this.tables.get(type)?.get(id) as RecordOf<Type> | undefined) ?? this.base?.get(type, id);
  }

  /** This set's own records, without those of its base. */
  own<Type extends ChangeType>(type: Type): RecordOf<Type>[] {
    return [...(this.tables.get(type)?.values() ?? [])] as RecordOf<Type>[];
  }

  all<Type extends ChangeType>(type: Type): RecordOf<Type>[] {
    const shadowing = this.tables.get(type);
    const inherited = this.base?.all(type) ?? [];
    return shadowing ? inherited.filter(({ id }) => !shadowing.has(id)).concat(this.own(type)) : inherited;
  }

  put<Type extends ChangeType>(type: Type, record: RecordOf<Type>): void {
    if (!this.tables.has(type)) this.tables.set(type, new Map());
    this.tables.get(type)?.set(record.id, record);
  }

  isNewer({ type, record }: Change): boolean {
    return (this.get(type, record.id)?.seq ?? 0) <= record.seq;
  }

  /** Answers arrive in any order, so a record replaces only an older one. */
  putIfNewer(change: Change): void {
    if (this.isNewer(change)) this.put(change.type, change.record);
  }

  /** This set's own records. */
  changes(): Change[] {
    return [...this.tables].flatMap(([type, table]) =>
      [...table.values()].map((record) => ({ type, record }) as Change),
    );
  }

  /** The patient that an id means now, after any merges and filings. */
  resolvePatientId(id: string): string {
    if (!this.get('patientAlias', id)) return id;
    const visited = new Set<string>();
    let current = id;
    while (!visited.has(current)) {
      visited.add(current);
      current = this.get('patientAlias', current)?.patientId ?? current;
    }
    return current;
  }
}
