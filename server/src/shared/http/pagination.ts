import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, type Page } from '@turnwell/domain';
import { checkQuery } from './validation';

export interface PageQuery {
  limit?: number;
  cursor?: number;
}

const MAX_CURSOR = 1e15;

export const pageValidation = [
  checkQuery('limit')
    .isInt({ min: 1, max: MAX_PAGE_SIZE })
    .withMessage(`Must be a whole number from 1 to ${MAX_PAGE_SIZE}`)
    .toInt(),
  checkQuery('cursor')
    .isInt({ min: 0, max: MAX_CURSOR })
    .withMessage('Must be the nextCursor of the previous page')
    .toInt(),
];

/** Pages a sorted list by offset. */
export async function readPage<Item>(
  { limit = DEFAULT_PAGE_SIZE, cursor: offset = 0 }: PageQuery,
  readRows: (rowLimit: number, offset: number) => Promise<Item[]>,
): Promise<Page<Item>> {
  const rows = await readRows(limit + 1, offset);
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(offset + limit) : null,
  };
}

/** Pages a newest-first list by sequence number, so that new rows do not shift later pages. */
export async function readFeedPage<Row extends { sequence: number }>(
  { limit = DEFAULT_PAGE_SIZE, cursor = MAX_CURSOR }: PageQuery,
  readRows: (rowLimit: number, maxSequence: number) => Promise<Row[]>,
): Promise<Page<Omit<Row, 'sequence'>>> {
  const rows = await readRows(limit + 1, cursor);
  return {
    items: rows.slice(0, limit).map(({ sequence, ...item }) => item),
    nextCursor: rows[limit]?.sequence.toString() ?? null,
  };
}
