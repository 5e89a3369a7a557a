const BYTES_PER_GIGABYTE = 1e9;

/** On Android, react-native-fs converts a read offset to a signed 32-bit integer. */
export const MAX_FILE_SIZE_GB = 2;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_GB * BYTES_PER_GIGABYTE;
/** An export file takes no further drive from this size, so it stays below MAX_FILE_SIZE_BYTES. */
export const EXPORT_PART_SIZE_BYTES = BYTES_PER_GIGABYTE;
/** One track is held in memory at a time. At 1 Hz, this is almost six days. */
export const MAX_TRACK_POINT_COUNT = 500_000;
export const MAX_ELEMENT_DEPTH = 32;
/** Characters between two end tags. It fits the extension of MAX_TRACK_POINT_COUNT points. */
export const MAX_TEXT_LENGTH = 16_000_000;
/** Places, trips and counted drives together, which an import holds in memory. Cells have no limit. */
export const MAX_HISTORY_ENTRY_COUNT = 200_000;
export const HISTORY_PAGE_SIZE = 1000;
