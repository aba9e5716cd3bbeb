import { defineStrings } from '@/i18n/use-strings';

export const strings = defineStrings({
  en: {
    title: 'Payouts',
    not_connected: 'No payout account yet',
    not_connected_message:
      'Buyers pay straight into the association’s own account at Stripe. Have its organization number, bank account and a board member’s ID at hand.',
    incomplete: 'Stripe needs more from you',
    incomplete_message:
      'Permits with a price are not sold until Stripe has approved the account. Free permits are still given out.',
    active: 'Ready to take payments',
    active_message:
      'Buyers pay straight into the association’s account, which pays out to your bank.',
    disconnected: 'Your Stripe account is disconnected',
    disconnected_message:
      'Permits with a price are not sold until you connect a new account. Earlier payments stay in the old one, and are refunded in its own dashboard.',
    no_payouts: 'Stripe is not paying out to your bank',
    no_payouts_message: 'Buyers can still pay. Stripe’s dashboard says what is missing.',
    swishPending:
      'Stripe has not approved Swish for your account, so buyers are offered cards only.',
    connect: 'Connect payout account',
    continue: 'Continue at Stripe',
    dashboard: 'Open Stripe’s dashboard',
    demo: 'In the demo the account connects at once, and no real money moves.',
    methods: 'Ways to pay',
    card: 'Card',
    always: 'Always on',
    debts: 'Owed to buyers',
    failed_refund: 'The refund failed. The buyer has not got the money.',
    waiting_refund:
      'The refund waits until your balance at Stripe covers it, and is then sent by itself.',
    nextTry: 'Next try: {{time}}.',
    owedSince: 'Owed since {{date}}',
    retry: 'Try again',
    retried: 'Stripe has accepted the refund',
    repay: 'Paid another way',
    repayTitle: 'Paid back {{amount}}?',
    repayMessage:
      'Record it as soon as you pay by bank transfer, Swish or cash, so that it is not refunded twice. The buyer is told, and it goes into your books.',
    repayConfirm: 'Record as paid',
    repaid: 'Recorded as paid',
    disputes: 'Disputes',
    noDisputes: 'No disputes',
    disputesHint: 'Disputes are answered at Stripe.',
    open_dispute: 'Disputed by the buyer',
    lost_dispute: 'Dispute lost',
  },
  sv: {
    title: 'Utbetalningar',
    not_connected: 'Inget utbetalningskonto än',
    not_connected_message:
      'Köparna betalar direkt till föreningens eget konto hos Stripe. Ha organisationsnummer, bankkonto och en styrelseledamots legitimation till hands.',
    incomplete: 'Stripe behöver mer av er',
    incomplete_message:
      'Kort som kostar något säljs inte förrän Stripe har godkänt kontot. Gratiskort lämnas ut som vanligt.',
    active: 'Redo att ta betalt',
    active_message: 'Köparna betalar direkt till föreningens konto, som betalar ut till er bank.',
    disconnected: 'Ert Stripe-konto är bortkopplat',
    disconnected_message:
      'Kort som kostar något säljs inte förrän ni ansluter ett nytt konto. Tidigare betalningar ligger kvar på det gamla och återbetalas i dess egen kontrollpanel.',
    no_payouts: 'Stripe betalar inte ut till er bank',
    no_payouts_message:
      'Köparna kan fortfarande betala. I Stripes kontrollpanel står vad som saknas.',
    swishPending:
      'Stripe har inte godkänt Swish för ert konto, så köparna kan bara betala med kort.',
    connect: 'Anslut utbetalningskonto',
    continue: 'Fortsätt hos Stripe',
    dashboard: 'Öppna Stripes kontrollpanel',
    demo: 'I demon ansluts kontot direkt, och inga riktiga pengar flyttas.',
    methods: 'Betalsätt',
    card: 'Kort',
    always: 'Alltid på',
    debts: 'Skulder till köpare',
    failed_refund: 'Återbetalningen misslyckades. Köparen har inte fått pengarna.',
    waiting_refund:
      'Återbetalningen väntar tills saldot hos Stripe räcker och skickas sedan av sig själv.',
    nextTry: 'Nästa försök görs {{time}}.',
    owedSince: 'Obetalt sedan {{date}}',
    retry: 'Försök igen',
    retried: 'Stripe har tagit emot återbetalningen',
    repay: 'Betalt på annat sätt',
    repayTitle: 'Återbetalt {{amount}}?',
    repayMessage:
      'Anteckna det så fort ni betalar via bank, Swish eller kontant, så att det inte återbetalas två gånger. Köparen får besked och det bokförs.',
    repayConfirm: 'Anteckna som betalt',
    repaid: 'Antecknat som betalt',
    disputes: 'Tvister',
    noDisputes: 'Inga tvister',
    disputesHint: 'Tvister besvaras hos Stripe.',
    open_dispute: 'Bestridd av köparen',
    lost_dispute: 'Förlorad tvist',
  },
  de: {
    title: 'Auszahlungen',
    not_connected: 'Noch kein Auszahlungskonto',
    not_connected_message:
      'Käufer zahlen direkt auf das eigene Stripe-Konto des Vereins. Halte Organisationsnummer, Bankkonto und den Ausweis eines Vorstandsmitglieds bereit.',
    incomplete: 'Stripe braucht weitere Angaben',
    incomplete_message:
      'Kostenpflichtige Karten werden erst verkauft, wenn Stripe das Konto freigegeben hat. Kostenlose werden weiter ausgegeben.',
    active: 'Bereit für Zahlungen',
    active_message: 'Käufer zahlen direkt auf das Konto des Vereins, das an eure Bank auszahlt.',
    disconnected: 'Euer Stripe-Konto ist getrennt',
    disconnected_message:
      'Kostenpflichtige Karten werden erst verkauft, wenn ihr ein neues Konto verbindet. Frühere Zahlungen bleiben im alten Konto und werden in dessen Dashboard erstattet.',
    no_payouts: 'Stripe zahlt nicht an eure Bank aus',
    no_payouts_message: 'Käufer können weiter zahlen. Im Stripe-Dashboard steht, was fehlt.',
    swishPending:
      'Stripe hat Swish für euer Konto nicht freigegeben, daher können Käufer nur mit Karte zahlen.',
    connect: 'Auszahlungskonto verbinden',
    continue: 'Bei Stripe fortfahren',
    dashboard: 'Stripe-Dashboard öffnen',
    demo: 'In der Demo wird das Konto sofort verbunden, und es fließt kein echtes Geld.',
    methods: 'Zahlungsarten',
    card: 'Karte',
    always: 'Immer an',
    debts: 'Schulden bei Käufern',
    failed_refund: 'Die Erstattung ist gescheitert. Der Käufer hat das Geld nicht erhalten.',
    waiting_refund:
      'Die Erstattung wartet, bis euer Guthaben bei Stripe reicht, und geht dann von selbst hinaus.',
    nextTry: 'Nächster Versuch: {{time}}.',
    owedSince: 'Offen seit {{date}}',
    retry: 'Erneut versuchen',
    retried: 'Stripe hat die Erstattung angenommen',
    repay: 'Anders bezahlt',
    repayTitle: '{{amount}} zurückgezahlt?',
    repayMessage:
      'Vermerke es, sobald ihr per Überweisung, Swish oder bar zahlt, damit nicht doppelt erstattet wird. Der Käufer wird informiert, und es wird gebucht.',
    repayConfirm: 'Als bezahlt vermerken',
    repaid: 'Als bezahlt vermerkt',
    disputes: 'Anfechtungen',
    noDisputes: 'Keine Anfechtungen',
    disputesHint: 'Anfechtungen werden bei Stripe beantwortet.',
    open_dispute: 'Vom Käufer angefochten',
    lost_dispute: 'Anfechtung verloren',
  },
});
