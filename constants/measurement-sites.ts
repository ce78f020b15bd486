/** From head to foot. */
export const MEASUREMENT_SITES = [
  'neck',
  'shoulders',
  'chest',
  'leftBicep',
  'rightBicep',
  'leftForearm',
  'rightForearm',
  'abdomen',
  'waist',
  'hips',
  'leftThigh',
  'rightThigh',
  'leftCalf',
  'rightCalf',
] as const;

export type MeasurementSite = (typeof MEASUREMENT_SITES)[number];
