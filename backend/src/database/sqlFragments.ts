import { like, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { encodeCellIds } from './schema/columns';

export function bindCellIds(cellIds: readonly string[]): SQL {
  return sql`${encodeCellIds(cellIds)}::bigint[]`;
}

export function isAnyUser(column: SQLWrapper, userIds: readonly string[]): SQL {
  return sql`${column} = ANY(${sql.param(userIds)}::uuid[])`;
}

export function containsText(column: PgColumn, text: string): SQL {
  return like(column, `%${text.replace(/[\\%_]/g, '\\$&')}%`);
}

// An H3 index holds its resolution in bits 52 to 55, and one 3-bit digit for each of the
// resolutions 1 to 15 in its lowest 45 bits. The digits past its own resolution are all 7.

function replaceResolution(cellId: SQLWrapper, resolution: number | SQL): SQL {
  return sql`(${cellId} & ~(15::bigint << 52) | (${resolution}::bigint << 52))`;
}

function createDigitMask(resolution: number | SQL): SQL {
  return sql`((1::bigint << (45 - 3 * ${resolution}::integer)) - 1)`;
}

/** The SQL equivalent of `cellToParent`. */
export function selectAncestor(
  cellId: SQLWrapper,
  resolution: number | SQL,
): SQL {
  return sql`(${replaceResolution(cellId, resolution)} | ${createDigitMask(resolution)})`;
}

/** Tests whether `cell` lies under `parent`, as a range that an index on cell IDs can serve. */
export function isDescendant(
  cell: { id: SQLWrapper; resolution: number },
  parent: { id: SQLWrapper; resolution: number },
): SQL {
  const upperBound = replaceResolution(parent.id, cell.resolution);
  const lowerBound = sql`(${upperBound} & ~${createDigitMask(parent.resolution)})`;
  return sql`${cell.id} BETWEEN ${lowerBound} AND ${upperBound}`;
}
