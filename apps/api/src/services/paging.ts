import { id, type Page, type Paging } from "@ledger/shared";
import { invalid } from "../lib/api-error";

interface PageQuery {
  where: { id?: { gt: string } };
  orderBy: { id: "asc" };
  take: number;
}

/** Pages by id, so that a page costs the same however long the list is. */
export async function pageById<Row extends { id: string }, Item>(
  { limit, cursor }: Paging,
  find: (query: PageQuery) => Promise<Row[]>,
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  if (cursor && !id.safeParse(cursor).success) throw invalid("cursor", "validation.invalid");
  const rows = await find({ where: cursor ? { id: { gt: cursor } } : {}, orderBy: { id: "asc" }, take: limit + 1 });
  return toPage(rows, limit, present, (row) => row.id);
}

/** `rows` were fetched with one to spare, which tells whether more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  present: (row: Row) => Item,
  cursorOf: (row: Row) => string,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { data: rows.slice(0, limit).map(present), nextCursor: last ? cursorOf(last) : null };
}
