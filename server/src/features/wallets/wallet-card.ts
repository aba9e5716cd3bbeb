import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { type Language, localize } from '@fishing-permits/domain/languages';
import { productWordsIn } from '@fishing-permits/domain/product-words';
import { linesOf } from '@fishing-permits/domain/receipt';
import { periodWords } from '@fishing-permits/domain/period-words';
import type { Pass } from '@fishing-permits/domain/schemas/pass';
import { wordsIn } from '@fishing-permits/domain/words';
import type { WalletCard } from '../../providers/wallets/wallets.ts';

export function walletCard(
  pass: Pass,
  { language, passUrl, isDemo }: { language: Language; passUrl: string; isDemo: boolean },
): WalletCard {
  const t = wordsIn(language, 'licenses');
  const aboutPass = wordsIn(language, 'passes');
  const { from, to, whole } = periodWords(pass, language);
  const { id, qrCode, validTo, snapshot } = pass;
  const { name, condition, closedPeriods } = localize(snapshot.product, language);
  return {
    id,
    qrCode,
    validTo,
    language,
    variant: `${pass.cardNumber}-${pass.revision}-${language}`,
    kind: t('license'),
    area: snapshot.area.name,
    product: name,
    seller: snapshot.seller.name,
    cardNumber: formatCardNumber(pass.cardNumber),
    holder: { label: t('holder'), value: pass.holderName },
    period: whole,
    ends: linesOf([
      [t('validFrom'), from],
      [t('validTo'), to],
    ]),
    back: linesOf([
      [aboutPass('latest'), passUrl],
      [t('license'), isDemo ? t('demo') : t('swedishTime')],
      [t('companions'), pass.companions.join(', ')],
      [aboutPass('closed'), closedPeriods.map(productWordsIn(language).range).join(', ')],
      [t('condition'), condition],
      [t('seller'), snapshot.seller.name],
      [t('earlierRules'), localize(snapshot.area, language).rules],
    ]),
  };
}
