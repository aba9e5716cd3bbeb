import { type Language, localize } from '@fishing-permits/domain/languages';
import { periodWords } from '@fishing-permits/domain/period-words';
import { type Line, linesOf } from '@fishing-permits/domain/receipt';
import type { License } from '@fishing-permits/domain/schemas/license';
import { wordsIn } from '@fishing-permits/domain/words';

function dayAndMonth(dayOfYear: string): string {
  return `${Number(dayOfYear.slice(3))}/${Number(dayOfYear.slice(0, 2))}`;
}

/** What a permit says, in mail and on paper. */
export function permitLines(license: License, language: Language): Line[] {
  const t = wordsIn(language, 'permit');
  const product = localize(license.snapshot.product, language);
  const closed = product.closedPeriods.map(
    (range) => `${dayAndMonth(range.from)}–${dayAndMonth(range.to)}`,
  );
  const { from, to } = periodWords(license, language);
  return linesOf([
    [t('holder'), license.holderName],
    [t('companions'), license.companions.join(', ')],
    [t('validFrom'), from],
    [t('validTo'), to],
    [t('closed'), closed.join(', ')],
    [t('condition'), product.condition],
    [product.question ?? '', license.answer],
    [t('seller'), license.snapshot.seller.name],
  ]);
}
