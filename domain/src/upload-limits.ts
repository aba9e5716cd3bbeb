export const MEGABYTE = 1_000_000;

/** The app checks a file's size before sending it. `docs/limits.md` lists them all. */
export const UPLOAD_LIMITS = {
  bytes: 25 * MEGABYTE,
  /** A 64-megapixel camera, or an A1 sheet scanned at 300 dpi. */
  pixels: 70_000_000,
  unpackedBytes: 50 * MEGABYTE,
  boundaryShapes: 500,
  boundaryPoints: 500_000,
  membersPerList: 2000,
  memberListBytes: 5 * MEGABYTE,
  areasPerSeller: 200,
  photosPerArea: 12,
  filesPerArea: 20,
  pointsOfInterestPerArea: 100,
  productsPerArea: 100,
};
