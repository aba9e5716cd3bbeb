/** Records that are stored whole outlive the code that wrote them, so each carries a version. */
import type { Area, AreaSummary } from './schemas/area.ts';
import type { CatchReport } from './schemas/catch-report.ts';
import type { Article, Species } from './schemas/guides.ts';
import type { LicenseRecord } from './schemas/inspection.ts';
import type { License, LicenseSnapshot } from './schemas/license.ts';
import type { Pass } from './schemas/pass.ts';
import type { ProductTerms } from './schemas/product.ts';
import type { Profile } from './schemas/profile.ts';

export interface Documents {
  areaSummary: AreaSummary;
  area: Area;
  product: ProductTerms;
  species: Species;
  article: Article;
  profile: Profile;
  license: License;
  pass: Pass;
  snapshot: LicenseSnapshot;
  licenseRecord: LicenseRecord;
  catchReport: CatchReport;
}
export type DocumentKind = keyof Documents;

type Fields = Record<string, unknown>;
type Upgrade = Partial<Record<DocumentKind, (old: Fields) => Fields>>;

/**
 * Each entry leads from one version to the next, starting at 0, and a released one never changes.
 * It must keep what a document already has: `{ area: (old) => ({ zones: [], ...old }) }`.
 */
export const UPGRADES: Upgrade[] = [
  // An order of one license that was sold before there were orders has that license's id.
  { license: (old) => ({ orderId: old.id, ...old }) },
];

export function documentVersion(): number {
  return UPGRADES.length;
}

/** The fields that hold other documents, which are upgraded along with their holder. */
const PARTS: Partial<Record<DocumentKind, Record<string, DocumentKind>>> = {
  area: { products: 'product' },
  license: { snapshot: 'snapshot' },
  pass: { snapshot: 'snapshot' },
  snapshot: { product: 'product' },
  licenseRecord: { product: 'product' },
};

function apply(upgrade: Upgrade, kind: DocumentKind, old: unknown): unknown {
  if (Array.isArray(old)) return old.map((item) => apply(upgrade, kind, item));
  const document: Fields = { ...Object(old) };
  for (const [field, partKind] of Object.entries(PARTS[kind] ?? {})) {
    document[field] = apply(upgrade, partKind, document[field]);
  }
  return upgrade[kind]?.(document) ?? document;
}

/** Brings a document that was stored at `version` up to date. One of a later version is left alone. */
export function upToDate<Kind extends DocumentKind>(
  kind: Kind,
  stored: unknown,
  version: number,
): Documents[Kind] {
  const document = UPGRADES.slice(version).reduce((old, next) => apply(next, kind, old), stored);
  // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- the upgrades lead to today's shape
  return document as Documents[Kind];
}
