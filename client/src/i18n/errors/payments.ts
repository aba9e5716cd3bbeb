import type { paymentErrors } from '@fishing-permits/domain/api/errors/payments';
import type { Messages } from './messages';

export const paymentMessages: Messages<typeof paymentErrors> = {
  bad_signature: {
    en: 'The message from the payment service could not be verified.',
    sv: 'Meddelandet från betaltjänsten gick inte att verifiera.',
    de: 'Die Nachricht des Zahlungsdienstes ließ sich nicht prüfen.',
  },
  not_on_sale: {
    en: 'This permit is no longer on sale.',
    sv: 'Det här fiskekortet säljs inte längre.',
    de: 'Diese Angelkarte wird nicht mehr verkauft.',
  },
  payments_paused: {
    en: 'The seller cannot take payments right now. Try again later.',
    sv: 'Säljaren kan inte ta betalt just nu. Försök igen senare.',
    de: 'Der Verkäufer kann gerade keine Zahlungen annehmen. Versuche es später erneut.',
  },
  sales_wait: {
    en: 'New permits are paused while the service recovers from a fault. Nothing has been charged. Try again in a few minutes.',
    sv: 'Nya fiskekort är pausade medan tjänsten återställs efter ett fel. Inga pengar har dragits. Försök igen om några minuter.',
    de: 'Neue Angelkarten gibt es erst wieder, wenn der Dienst nach einer Störung repariert ist. Es wurde nichts abgebucht. Versuche es in einigen Minuten erneut.',
  },
  price_changed: {
    en: 'The price has changed. Check the new total before you pay.',
    sv: 'Priset har ändrats. Kontrollera det nya beloppet innan du betalar.',
    de: 'Der Preis hat sich geändert. Prüfe den neuen Betrag, bevor du zahlst.',
  },
  terms_changed: {
    en: 'The rules or terms have changed. Read them again before you pay.',
    sv: 'Reglerna eller villkoren har ändrats. Läs dem igen innan du betalar.',
    de: 'Die Regeln oder Bedingungen haben sich geändert. Lies sie erneut, bevor du zahlst.',
  },
  closed_period: {
    en: 'The water is closed for all of that time. Choose another day.',
    sv: 'Vattnet är stängt hela den tiden. Välj en annan dag.',
    de: 'Das Gewässer ist in dieser ganzen Zeit gesperrt. Wähle einen anderen Tag.',
  },
  sold_out: {
    en: 'Sold out for that time. Nothing was charged. Choose another day.',
    sv: 'Slutsålt den tiden. Inga pengar har dragits. Välj en annan dag.',
    de: 'Für diese Zeit ausverkauft. Es wurde nichts abgebucht. Wähle einen anderen Tag.',
  },
  too_many_permits: {
    en: 'You already hold five of these free permits for that time.',
    sv: 'Du har redan fem sådana gratiskort för den tiden.',
    de: 'Du hast für diese Zeit schon fünf dieser kostenlosen Karten.',
  },
  request_changed: {
    en: 'The purchase changed on the way. Try again.',
    sv: 'Köpet ändrades på vägen. Försök igen.',
    de: 'Der Kauf hat sich unterwegs geändert. Versuche es erneut.',
  },
  checkout_lapsed: {
    en: 'The time to pay ran out. Nothing was charged. Try again.',
    sv: 'Tiden för att betala gick ut. Inga pengar har dragits. Försök igen.',
    de: 'Die Zeit zum Bezahlen ist abgelaufen. Es wurde nichts abgebucht. Versuche es erneut.',
  },
  payment_in_progress: {
    en: 'Your earlier payment for this permit is still in progress. Wait a moment.',
    sv: 'Din tidigare betalning för det här kortet pågår fortfarande. Vänta en stund.',
    de: 'Deine vorige Zahlung für diese Karte läuft noch. Warte einen Moment.',
  },
  nothing_to_refund: {
    en: 'No money was paid for this license.',
    sv: 'Inget har betalats för det här fiskekortet.',
    de: 'Für diese Karte wurde nichts bezahlt.',
  },
  refund_too_large: {
    en: 'That is more than is left to refund.',
    sv: 'Det är mer än vad som finns kvar att återbetala.',
    de: 'Das ist mehr, als noch erstattet werden kann.',
  },
  refund_refused: {
    en: 'The payment service refused the refund. The payment may be disputed or too old.',
    sv: 'Betaltjänsten nekade återbetalningen. Betalningen kan vara bestridd eller för gammal.',
    de: 'Der Zahlungsdienst hat die Erstattung abgelehnt. Die Zahlung ist vielleicht angefochten oder zu alt.',
  },
  refund_failed: {
    en: 'The refund failed, and no money was sent. Check that your balance at Stripe covers it.',
    sv: 'Återbetalningen misslyckades och inga pengar skickades. Kontrollera att saldot hos Stripe räcker.',
    de: 'Die Erstattung ist gescheitert, und es wurde kein Geld gesendet. Prüfe, ob euer Guthaben bei Stripe reicht.',
  },
  refund_changed: {
    en: 'Another refund was made before this one, so nothing was done. Check what is left.',
    sv: 'En annan återbetalning hann före, så inget gjordes. Kontrollera vad som är kvar.',
    de: 'Eine andere Erstattung kam zuvor, daher wurde nichts getan. Prüfe, was noch offen ist.',
  },
  refund_in_progress: {
    en: 'Another refund of this payment is in progress. Wait a moment.',
    sv: 'En annan återbetalning av den här betalningen pågår. Vänta en stund.',
    de: 'Eine andere Erstattung dieser Zahlung läuft gerade. Warte einen Moment.',
  },
  seller_disconnected: {
    en: 'The Stripe account that took this payment is disconnected, so it cannot be refunded from here.',
    sv: 'Stripe-kontot som tog emot betalningen är bortkopplat, så den kan inte återbetalas härifrån.',
    de: 'Das Stripe-Konto dieser Zahlung ist getrennt, daher lässt sie sich hier nicht erstatten.',
  },
  payment_unavailable: {
    en: 'The payment service cannot be reached. Try again in a moment.',
    sv: 'Betaltjänsten går inte att nå. Försök igen om en stund.',
    de: 'Der Zahlungsdienst ist nicht erreichbar. Versuche es gleich noch einmal.',
  },
};
