import type { Letter } from '../mail/letter.ts';

export interface DebtFacts {
  seller: string;
  amount: string;
  /** False for money that bought no permit. */
  hasLicense: boolean;
  payoutsUrl: string;
}

const NO_PERMIT = {
  sv: 'Din betalning kom fram, men vi kunde inte ge dig något fiskekort för den.',
  en: 'Your payment arrived, but we could not give you a permit for it.',
  de: 'Deine Zahlung ist eingegangen, aber wir konnten dir dafür keine Angelkarte ausstellen.',
};

export const DEBT_LETTERS = {
  delayed: ({ seller, amount, hasLicense }) => ({
    sv: {
      subject: `Din återbetalning på ${amount} är försenad`,
      paragraphs: [
        hasLicense ? null : NO_PERMIT.sv,
        `Återbetalningen har inte gått igenom, så ${seller} är skyldig dig ${amount}. Säljaren har fått veta det och kan höra av sig för att betala på annat sätt. Vi skriver igen när pengarna har skickats.`,
      ],
    },
    en: {
      subject: `Your refund of ${amount} is delayed`,
      paragraphs: [
        hasLicense ? null : NO_PERMIT.en,
        `The refund has not gone through, so ${seller} owes you ${amount}. The seller has been told, and may contact you to pay another way. We will write again when the money has been sent.`,
      ],
    },
    de: {
      subject: `Deine Erstattung von ${amount} verzögert sich`,
      paragraphs: [
        hasLicense ? null : NO_PERMIT.de,
        `Die Erstattung ist nicht durchgegangen, daher schuldet dir ${seller} ${amount}. Der Verkäufer ist informiert und meldet sich vielleicht, um anders zu zahlen. Wir schreiben dir wieder, sobald das Geld unterwegs ist.`,
      ],
    },
  }),
  returned: ({ seller, amount }) => ({
    sv: {
      subject: `${amount} är på väg tillbaka till dig`,
      paragraphs: [
        NO_PERMIT.sv,
        `${seller} skickar tillbaka pengarna samma väg som du betalade. Det kan ta några dagar.`,
      ],
    },
    en: {
      subject: `${amount} is on its way back to you`,
      paragraphs: [
        NO_PERMIT.en,
        `${seller} is sending the money back the way you paid. It can take some days to arrive.`,
      ],
    },
    de: {
      subject: `${amount} sind auf dem Weg zurück zu dir`,
      paragraphs: [
        NO_PERMIT.de,
        `${seller} schickt das Geld auf dem Weg zurück, auf dem du bezahlt hast. Das kann einige Tage dauern.`,
      ],
    },
  }),
  repaid: ({ seller, amount }) => ({
    sv: {
      subject: `${seller} har betalat tillbaka ${amount}`,
      paragraphs: [
        'Säljaren uppger att du har fått pengarna på annat sätt, till exempel via bank. Kontakta säljaren om de inte kommer fram.',
      ],
    },
    en: {
      subject: `${seller} has paid you back ${amount}`,
      paragraphs: [
        'The seller says that it has paid you another way, such as by bank transfer. Contact the seller if the money does not arrive.',
      ],
    },
    de: {
      subject: `${seller} hat dir ${amount} zurückgezahlt`,
      paragraphs: [
        'Der Verkäufer gibt an, dich auf anderem Weg bezahlt zu haben, etwa per Überweisung. Wende dich an ihn, falls das Geld nicht ankommt.',
      ],
    },
  }),
  toAdmins: ({ seller, amount, payoutsUrl }) => ({
    sv: {
      subject: `${seller} är skyldig en köpare ${amount}`,
      paragraphs: [
        'En återbetalning har inte gått igenom. Oftast beror det på att saldot hos Stripe är för lågt. Under Utbetalningar ser du vem det gäller, och kan försöka igen eller anteckna att ni har betalat på annat sätt.',
        payoutsUrl,
      ],
    },
    en: {
      subject: `${seller} owes a buyer ${amount}`,
      paragraphs: [
        'A refund has not gone through, most often because the balance at Stripe is too low. Under Payouts you can see who is waiting, and try again or record that you have paid another way.',
        payoutsUrl,
      ],
    },
    de: {
      subject: `${seller} schuldet einem Käufer ${amount}`,
      paragraphs: [
        'Eine Erstattung ist nicht durchgegangen, meist wegen zu geringen Guthabens bei Stripe. Unter Auszahlungen siehst du, wer wartet, und kannst es erneut versuchen oder vermerken, dass ihr anders gezahlt habt.',
        payoutsUrl,
      ],
    },
  }),
} satisfies Record<string, (facts: DebtFacts) => Letter>;
