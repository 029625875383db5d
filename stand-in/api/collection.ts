import type { Resource } from '../service/records';
import type { Timestamp } from '../service/time';
import type { ApiContext } from './context';
import { commonFilters, wholeNumber, type Filters } from './filters';
import { respond, toJson } from './respond';

export interface Listing<Row> {
  /** In ascending id. */
  rows: readonly Row[];
  filters?: Filters<Row>;
  perPage?: number;
}

function matching<Row extends Resource>({ rows, filters }: Listing<Row>, query: URLSearchParams) {
  const known: Filters<Row> = { ...commonFilters, ...filters };
  return Object.entries(known).reduce((kept, [name, filter]) => {
    const value = query.get(name);
    return value === null ? kept : kept.filter(filter(value));
  }, rows);
}

function pageOf<Row extends Resource>(rows: readonly Row[], query: URLSearchParams, size: number) {
  const before = query.get('page_before_id');
  if (before !== null) {
    const end = wholeNumber(before);
    return rows.filter(({ id }) => id < end).slice(-size);
  }
  const start = wholeNumber(query.get('page_after_id') ?? '0');
  return rows.filter(({ id }) => id > start).slice(0, size);
}

function link(url: URL, cursor: 'page_after_id' | 'page_before_id', id: number) {
  const linked = new URL(url);
  linked.searchParams.delete('page_after_id');
  linked.searchParams.delete('page_before_id');
  linked.searchParams.set(cursor, String(id));
  return linked.href;
}

export function respondWithPage<Row extends Resource>(c: ApiContext, listing: Listing<Row>) {
  const url = new URL(c.req.url);
  url.searchParams.sort(); // Also percent-encodes the commas and colons.
  const size = c.env.pageSize ?? listing.perPage ?? 500;
  const matches = matching(listing, url.searchParams);
  const page = pageOf(matches, url.searchParams, size);
  const [first, last] = [page[0], page.at(-1)];
  const updatedAt = matches.reduce<Timestamp | null>(
    (newest, row) => (newest && newest > row.data_updated_at ? newest : row.data_updated_at),
    null,
  );
  const envelope = JSON.stringify({
    object: 'collection',
    url: url.href,
    pages: {
      per_page: size,
      next_url: last && last !== matches.at(-1) ? link(url, 'page_after_id', last.id) : null,
      previous_url: first && first !== matches[0] ? link(url, 'page_before_id', first.id) : null,
    },
    total_count: matches.length,
    data_updated_at: updatedAt,
  });
  return respond(c, `${envelope.slice(0, -1)},"data":[${page.map(toJson).join(',')}]}`, updatedAt);
}
