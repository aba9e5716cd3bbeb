import { defineStrings } from '@/i18n/use-strings';

export const strings = defineStrings({
  en: {
    title: 'Payment',
    pay: 'Pay {{amount}}',
    paidTo: 'To {{seller}}',
    method: 'Payment method',
    card: 'Card',
    cardNumber: 'Card number',
    cardNumberRule: 'Enter the 16 digits of a test card.',
    testCards: 'Test cards',
    demo: 'No real money moves. Never enter a real card here.',
    approved: 'Approved',
    needs_approval: '3-D Secure',
    card_declined: 'Declined',
    insufficient_funds: 'No funds',
    expired_card: 'Expired',
    incorrect_cvc: 'Wrong CVC',
    processing_error: 'Bank error',
    swishHint: 'You approve the payment in Swish, with BankID.',
    swishNotice:
      'If you pay with Swish, Stripe takes over the seller’s claim for payment. Your payment therefore goes to Stripe, whose name you see in Swish.',
    notApproved: 'The payment has not been approved. Try again, or pay another way.',
    approve_card: 'Your bank asks you to confirm',
    approve_swish: 'Approve the payment in Swish',
    approvalHint: 'In a real purchase your bank’s app opens now. Here you choose its answer.',
    approve: 'Approve',
    reject: 'Reject',
    confirming: 'Confirming your payment…',
    waiting:
      'Waiting for your bank. If the payment goes through, your permit is added even if you leave.',
    cancel: 'Cancel payment',
  },
  sv: {
    title: 'Betalning',
    pay: 'Betala {{amount}}',
    paidTo: 'Till {{seller}}',
    method: 'Betalsätt',
    card: 'Kort',
    cardNumber: 'Kortnummer',
    cardNumberRule: 'Skriv de 16 siffrorna på ett testkort.',
    testCards: 'Testkort',
    demo: 'Inga riktiga pengar dras. Skriv aldrig in ett riktigt kort här.',
    approved: 'Godkänt',
    needs_approval: '3-D Secure',
    card_declined: 'Nekat',
    insufficient_funds: 'Täckning saknas',
    expired_card: 'Utgånget',
    incorrect_cvc: 'Fel CVC',
    processing_error: 'Bankfel',
    swishHint: 'Du godkänner betalningen i Swish, med BankID.',
    swishNotice:
      'Om du betalar med Swish tar Stripe över säljarens fordran. Betalningen går därför till Stripe, vars namn du ser i Swish.',
    notApproved: 'Betalningen har inte godkänts. Försök igen eller betala på annat sätt.',
    approve_card: 'Din bank ber dig bekräfta',
    approve_swish: 'Godkänn betalningen i Swish',
    approvalHint: 'Vid ett riktigt köp öppnas bankens app nu. Här väljer du själv svaret.',
    approve: 'Godkänn',
    reject: 'Neka',
    confirming: 'Bekräftar din betalning…',
    waiting:
      'Väntar på din bank. Går betalningen igenom får du fiskekortet även om du lämnar sidan.',
    cancel: 'Avbryt betalningen',
  },
  de: {
    title: 'Zahlung',
    pay: '{{amount}} zahlen',
    paidTo: 'An {{seller}}',
    method: 'Zahlungsart',
    card: 'Karte',
    cardNumber: 'Kartennummer',
    cardNumberRule: 'Gib die 16 Ziffern einer Testkarte ein.',
    testCards: 'Testkarten',
    demo: 'Es fließt kein echtes Geld. Gib hier nie eine echte Karte ein.',
    approved: 'Genehmigt',
    needs_approval: '3-D Secure',
    card_declined: 'Abgelehnt',
    insufficient_funds: 'Keine Deckung',
    expired_card: 'Abgelaufen',
    incorrect_cvc: 'Falsche Prüfziffer',
    processing_error: 'Bankfehler',
    swishHint: 'Du bestätigst die Zahlung in Swish, mit BankID.',
    swishNotice:
      'Wenn du mit Swish zahlst, übernimmt Stripe die Forderung des Verkäufers. Deine Zahlung geht daher an Stripe, dessen Namen du in Swish siehst.',
    notApproved: 'Die Zahlung wurde nicht bestätigt. Versuche es erneut oder zahle anders.',
    approve_card: 'Deine Bank bittet um Bestätigung',
    approve_swish: 'Bestätige die Zahlung in Swish',
    approvalHint:
      'Bei einem echten Kauf öffnet sich jetzt deine Bank-App. Hier wählst du ihre Antwort.',
    approve: 'Bestätigen',
    reject: 'Ablehnen',
    confirming: 'Deine Zahlung wird bestätigt…',
    waiting:
      'Wir warten auf deine Bank. Geht die Zahlung durch, erhältst du die Karte auch, wenn du die Seite verlässt.',
    cancel: 'Zahlung abbrechen',
  },
});

export const declineStrings = defineStrings({
  en: {
    card_declined: 'Your card was declined. Try another card.',
    insufficient_funds: 'Your card was declined for lack of funds. Try another card.',
    expired_card: 'Your card was declined because it has expired. Try another card.',
    incorrect_cvc: 'Your card was declined because the security code is wrong.',
    incorrect_number: 'Your card was declined because the number is wrong.',
    processing_error: 'The bank could not handle the payment. Try again.',
    authentication_failed: 'The payment was not confirmed with your bank. Try again.',
    swish_declined: 'The payment was not approved in Swish. Try again, or pay by card.',
    lapsed: 'The time to pay ran out. Nothing was charged.',
    returned:
      'The permit was no longer available when your payment arrived. All of the money is on its way back.',
    refund_owed:
      'The permit was no longer available when your payment arrived. The refund has not gone through yet, so the seller owes you the money. We will mail you when it is sent.',
    seller_disconnected:
      'The seller can no longer take payments, so the purchase was stopped. If you were charged and no permit arrives, contact the seller.',
  },
  sv: {
    card_declined: 'Kortet nekades. Prova ett annat kort.',
    insufficient_funds: 'Kortet nekades eftersom täckning saknas. Prova ett annat kort.',
    expired_card: 'Kortet nekades eftersom det har gått ut. Prova ett annat kort.',
    incorrect_cvc: 'Kortet nekades eftersom säkerhetskoden är fel.',
    incorrect_number: 'Kortet nekades eftersom numret är fel.',
    processing_error: 'Banken kunde inte hantera betalningen. Försök igen.',
    authentication_failed: 'Betalningen bekräftades inte hos din bank. Försök igen.',
    swish_declined: 'Betalningen godkändes inte i Swish. Försök igen eller betala med kort.',
    lapsed: 'Tiden för att betala gick ut. Inga pengar har dragits.',
    returned:
      'Fiskekortet fanns inte kvar när betalningen kom fram. Hela beloppet är på väg tillbaka.',
    refund_owed:
      'Fiskekortet fanns inte kvar när betalningen kom fram. Återbetalningen har inte gått igenom än, så säljaren är skyldig dig pengarna. Vi mejlar när de har skickats.',
    seller_disconnected:
      'Säljaren kan inte längre ta betalt, så köpet avbröts. Kontakta säljaren om pengar har dragits och inget fiskekort kommer.',
  },
  de: {
    card_declined: 'Deine Karte wurde abgelehnt. Versuche eine andere.',
    insufficient_funds: 'Deine Karte wurde mangels Deckung abgelehnt. Versuche eine andere.',
    expired_card: 'Deine Karte wurde abgelehnt, weil sie abgelaufen ist. Versuche eine andere.',
    incorrect_cvc: 'Deine Karte wurde abgelehnt, weil die Prüfziffer falsch ist.',
    incorrect_number: 'Deine Karte wurde abgelehnt, weil die Nummer falsch ist.',
    processing_error: 'Die Bank konnte die Zahlung nicht verarbeiten. Versuche es erneut.',
    authentication_failed: 'Die Zahlung wurde bei deiner Bank nicht bestätigt. Versuche es erneut.',
    swish_declined:
      'Die Zahlung wurde in Swish nicht bestätigt. Versuche es erneut oder zahle mit Karte.',
    lapsed: 'Die Zeit zum Bezahlen ist abgelaufen. Es wurde nichts abgebucht.',
    returned:
      'Die Angelkarte war beim Eingang deiner Zahlung nicht mehr verfügbar. Der ganze Betrag ist auf dem Weg zurück.',
    refund_owed:
      'Die Angelkarte war beim Eingang deiner Zahlung nicht mehr verfügbar. Die Erstattung ist noch nicht durchgegangen, daher schuldet dir der Verkäufer das Geld. Wir schreiben dir, sobald es unterwegs ist.',
    seller_disconnected:
      'Der Verkäufer kann keine Zahlungen mehr annehmen, daher wurde der Kauf abgebrochen. Wende dich an ihn, falls Geld abgebucht wurde und keine Angelkarte kommt.',
  },
});
