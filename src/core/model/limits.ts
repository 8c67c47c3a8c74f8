export const MEGABYTE = 1_000_000;

/** Editing and importing enforce the same limits, so every export can be imported. */
export const LIMITS = {
  backupBytes: 500 * MEGABYTE,
  backupJsonBytes: 50 * MEGABYTE,
  planCount: 200,
  cameraCount: 10_000,
  /** Keeps one wall, cable or area within the 2 MB that Android can read from a database row. */
  pointCount: 20_000,
  imagePixelCount: 100_000_000,
  pdfBytes: 200 * MEGABYTE,
  csvRowCount: 100_000,
  planImageSidePx: 4096,
  nameLength: 200,
  notesLength: 20_000,
} as const;
