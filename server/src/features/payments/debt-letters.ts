import type { Letter } from '../mail/letter.ts';

export interface DebtFacts {
  seller: string;
  amount: string;
  /** False for money that bought no permit. */
  hasLicense: boolean;
  payoutsUrl: string;
}

export type DebtNews = 'delayed' | 'returned' | 'repaid';

export function letterToBuyer(news: DebtNews, { seller, amount, hasLicense }: DebtFacts): Letter {
  const boughtNothing = news === 'returned' || (news === 'delayed' && !hasLicense);
  return (t) => ({
    subject: t(`debt.toBuyer.${news}.subject`, { seller, amount }),
    paragraphs: [
      boughtNothing ? t('debt.noPermit') : null,
      t(`debt.toBuyer.${news}.body`, { seller, amount }),
    ],
  });
}

export function letterToAdmins(
  news: 'owed' | 'unassigned',
  { seller, amount, payoutsUrl }: DebtFacts,
): Letter {
  return (t) => ({
    subject: t(`debt.toAdmins.${news}.subject`, { seller, amount }),
    paragraphs: [t(`debt.toAdmins.${news}.body`), payoutsUrl],
  });
}
