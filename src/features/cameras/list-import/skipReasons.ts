/** The text that the user sees for each reason to leave a row out. */
export const SKIP_REASONS = {
  extraCells: 'More cells than column names',
  noName: 'No model name',
  totalRow: 'A total, not a camera',
  longName: 'Model name is too long',
  noResolution: 'No resolution in pixels or megapixels',
  noOptics: 'No angle, and no sensor with focal length',
  diagonalOnly: 'Only a diagonal angle, which is wider than the horizontal one',
  verticalOnly: 'Only a vertical angle',
  unreadableAngle: 'The angle cell holds no angle of view',
  panRange: 'The angle looks like a pan range, not an angle of view',
  otherChannel: 'Angle and resolution are for different channels, thermal and visible',
  combinedResolution: 'The angle is per sensor, but the resolution is for all sensors',
  resolutionOutOfRange: 'Resolution is outside 160 to 16,000 px',
  opticsOutOfRange: 'Angle, sensor or focal length is out of range',
  powerOutOfRange: 'Power is over 100 W, the most that PoE supplies',
  repeated: 'Repeats an earlier row',
  alreadyImported: 'Already in My cameras',
} as const;

export type SkipReason = keyof typeof SKIP_REASONS;
