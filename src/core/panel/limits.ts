/** Every bound on what an interface holds. docs/file-format.md states them for users. */
export const LIMITS = {
  items: 100,
  nameLength: 40,
  labelLength: 200,
  messageLength: 200,
  expressionLength: 200,
  recordIdLength: 64,
  plotLines: 4,
  largestNumber: 1e12,
  smallestStep: 1e-9,
  canvasSide: { min: 100, max: 10_000 },
  zIndex: 1_000_000,
  fileBytes: 1024 * 1024,
} as const;
