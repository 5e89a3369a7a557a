import { customType, timestamp } from 'drizzle-orm/pg-core';

export function timestampColumn() {
  return timestamp({ withTimezone: true }).notNull();
}

/** Converts a hexadecimal cell ID to the decimal text of its `bigint` column value. */
export function encodeCellId(cellId: string): string {
  return BigInt(`0x${cellId}`).toString();
}

/** Returns a `bigint[]` literal, which saves the driver from escaping each element. */
export function encodeCellIds(cellIds: readonly string[]): string {
  return `{${cellIds.map(encodeCellId).join(',')}}`;
}

function decodeCellId(columnValue: string): string {
  return BigInt(columnValue).toString(16);
}

/** As integers, the descendants of a cell form one contiguous index range. */
export const cellIdColumn = customType<{ data: string; driverData: string }>({
  dataType: () => 'bigint',
  toDriver: encodeCellId,
  fromDriver: decodeCellId,
});

/** Text that is compared by byte, which is faster in an index and the same in every locale. */
export const codeColumn = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
});
