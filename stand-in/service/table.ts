import type { AboutSubject, Resource } from './records';
import type { Timestamp } from './time';

export interface Registrar {
  apiUrl: string;
  nextId(): number;
  nextStamp(): Timestamp;
}

/** One learner's records of one kind, in ascending id. */
export class Table<Data extends object> {
  private readonly rows = new Map<number, Resource<Data>>();

  constructor(
    private readonly object: string,
    private readonly registrar: Registrar,
  ) {}

  all() {
    return [...this.rows.values()];
  }

  get(id: number) {
    return this.rows.get(id);
  }

  insert(data: Data) {
    const { object, registrar } = this;
    const id = registrar.nextId();
    const url = `${registrar.apiUrl}/${object}s/${id}`;
    return this.put({ id, object, url, data_updated_at: registrar.nextStamp(), data });
  }

  update(row: Resource<Data>, change: Partial<Data>) {
    const data = { ...row.data, ...change };
    return this.put({ ...row, data_updated_at: this.registrar.nextStamp(), data });
  }

  put(row: Resource<Data>) {
    this.rows.set(row.id, row);
    return row;
  }

  /** Leaves no trace for `updated_after` to report. */
  remove(row: Resource<Data>) {
    this.rows.delete(row.id);
  }
}

/** A table with at most one record for each subject. */
export class SubjectTable<Data extends AboutSubject> extends Table<Data> {
  private readonly bySubject = new Map<number, Resource<Data>>();

  of(subjectId: number) {
    return this.bySubject.get(subjectId);
  }

  upsert(data: Data) {
    const row = this.of(data.subject_id);
    return row ? this.update(row, { ...data, created_at: row.data.created_at }) : this.insert(data);
  }

  override put(row: Resource<Data>) {
    this.bySubject.set(row.data.subject_id, row);
    return super.put(row);
  }

  override remove(row: Resource<Data>) {
    this.bySubject.delete(row.data.subject_id);
    super.remove(row);
  }
}
