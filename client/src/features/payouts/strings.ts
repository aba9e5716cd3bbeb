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
    connect: 'Connect payout account',
    continue: 'Continue at Stripe',
    dashboard: 'Open Stripe’s dashboard',
    demo: 'In the demo the account connects at once, and no real money moves.',
    methods: 'Ways to pay',
    card: 'Card',
    always: 'Always on',
    problems: 'Needs attention',
    noProblems: 'No failed refunds or disputes',
    problemsHint:
      'Refund a failed one again from its license, or contact the buyer. Disputes are answered at Stripe.',
    failed_refund: 'Refund failed',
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
    connect: 'Anslut utbetalningskonto',
    continue: 'Fortsätt hos Stripe',
    dashboard: 'Öppna Stripes kontrollpanel',
    demo: 'I demon ansluts kontot direkt, och inga riktiga pengar flyttas.',
    methods: 'Betalsätt',
    card: 'Kort',
    always: 'Alltid på',
    problems: 'Att ta hand om',
    noProblems: 'Inga misslyckade återbetalningar eller tvister',
    problemsHint:
      'Gör om en misslyckad återbetalning från fiskekortet, eller kontakta köparen. Tvister besvaras hos Stripe.',
    failed_refund: 'Återbetalningen misslyckades',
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
    connect: 'Auszahlungskonto verbinden',
    continue: 'Bei Stripe fortfahren',
    dashboard: 'Stripe-Dashboard öffnen',
    demo: 'In der Demo wird das Konto sofort verbunden, und es fließt kein echtes Geld.',
    methods: 'Zahlungsarten',
    card: 'Karte',
    always: 'Immer an',
    problems: 'Zu erledigen',
    noProblems: 'Keine gescheiterten Erstattungen oder Anfechtungen',
    problemsHint:
      'Wiederhole eine gescheiterte Erstattung bei ihrer Karte oder wende dich an den Käufer. Anfechtungen werden bei Stripe beantwortet.',
    failed_refund: 'Erstattung gescheitert',
    open_dispute: 'Vom Käufer angefochten',
    lost_dispute: 'Anfechtung verloren',
  },
});
