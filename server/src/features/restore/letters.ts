import type { Letter } from '../mail/letter.ts';

export function restoreLetter(name: string, link: string): Letter {
  return {
    sv: {
      subject: `Kontrollera behörigheter och återkallade kort hos ${name}`,
      paragraphs: [
        'Tjänsten har återställts från en säkerhetskopia, och era senaste ändringar kan ha gått förlorade. Betalda kort och återbetalningar hämtas tillbaka automatiskt, och försäljningen väntar tills det är klart.',
        'Logga in igen och kontrollera administratörer, tillsyn och inbjudningar: någon som ni har tagit bort kan vara tillbaka. Återkalla på nytt de kort som ni nyligen har återkallat.',
        'Gratiskort och kort som ni nyligen har utfärdat själva gäller fortfarande, men kan saknas i era listor och räknas då inte mot någon kvot. Se också över priser och regler. Under Historik ser ni vilka ändringar som finns kvar.',
        link,
      ],
    },
    en: {
      subject: `Check the team and revoked permits of ${name}`,
      paragraphs: [
        'The service has been restored from a backup, and your latest changes may be lost. Paid permits and refunds come back by themselves, and sales wait until they have.',
        'Sign in again and check your admins, inspectors and invitations: someone whom you removed may be back. Revoke again any permit that you revoked recently.',
        'Free permits, and permits that you recently issued yourselves, are still valid. They may be missing from your lists, and then count toward no quota. Look over your prices and rules too. History shows which changes were kept.',
        link,
      ],
    },
    de: {
      subject: `Prüfe Team und widerrufene Karten von ${name}`,
      paragraphs: [
        'Der Dienst wurde aus einer Sicherung wiederhergestellt, und eure letzten Änderungen können verloren sein. Bezahlte Karten und Erstattungen kommen von selbst zurück. So lange ruht der Verkauf.',
        'Melde dich neu an und prüfe Admins, Aufsicht und Einladungen: Entfernte Personen können wieder dabei sein. Wiederhole die Widerrufe der letzten Zeit.',
        'Kostenlose und kürzlich von euch ausgestellte Karten gelten weiter. Sie können in euren Listen fehlen und zählen dann zu keinem Kontingent. Sieh auch Preise und Regeln durch. Der Verlauf zeigt, welche Änderungen erhalten sind.',
        link,
      ],
    },
  };
}
