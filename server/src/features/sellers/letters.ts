import type { Letter } from '../mail/letter.ts';

export function applicationLetter(name: string, link: string): Letter {
  return {
    sv: {
      subject: `${name} vill sälja fiskekort`,
      paragraphs: ['Kontrollera att den sökande företräder föreningen innan du godkänner.', link],
    },
    en: {
      subject: `${name} has applied to sell`,
      paragraphs: ['Check that the applicant speaks for the association before you approve.', link],
    },
    de: {
      subject: `${name} möchte Angelkarten verkaufen`,
      paragraphs: ['Prüfe vor der Freigabe, ob die Person den Verein vertritt.', link],
    },
  };
}

export const STATUS_LETTERS: Record<
  'active' | 'suspended',
  (name: string, link: string) => Letter
> = {
  active: (name, link) => ({
    sv: {
      subject: `${name} är godkänd`,
      paragraphs: ['Vatten som ni publicerar syns nu för alla. Här ser du vad som återstår:', link],
    },
    en: {
      subject: `${name} is approved`,
      paragraphs: [
        'Waters that you publish are now shown to everyone. See what is left to do:',
        link,
      ],
    },
    de: {
      subject: `${name} ist freigegeben`,
      paragraphs: [
        'Veröffentlichte Gewässer sind jetzt für alle sichtbar. Das ist noch zu tun:',
        link,
      ],
    },
  }),
  suspended: (name, link) => ({
    sv: {
      subject: `${name} är pausad`,
      paragraphs: [
        'Era vatten visas inte, och inga kort säljs. Sålda kort gäller fortfarande. Svara på det här mejlet om du har frågor.',
        link,
      ],
    },
    en: {
      subject: `${name} is suspended`,
      paragraphs: [
        'Your waters are not shown and no permits are sold. Sold permits stay valid. Reply to this mail if you have questions.',
        link,
      ],
    },
    de: {
      subject: `${name} ist gesperrt`,
      paragraphs: [
        'Eure Gewässer werden nicht gezeigt, und es wird nichts verkauft. Verkaufte Karten bleiben gültig. Bei Fragen antworte auf diese Mail.',
        link,
      ],
    },
  }),
};
