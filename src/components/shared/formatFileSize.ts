const UNITS = ['KB', 'MB', 'GB'];

/** Uses decimal units, as the storage settings of phones do. */
export function formatFileSize(sizeBytes: number): string {
  let size = sizeBytes / 1000;
  let unitIndex = 0;
  for (; size >= 999.5 && unitIndex < UNITS.length - 1; unitIndex += 1) size /= 1000;
  return `${size.toFixed(unitIndex > 0 && size < 100 ? 1 : 0)} ${UNITS[unitIndex]}`;
}
