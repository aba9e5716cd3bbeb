import type { generalErrors } from '@fishing-permits/domain/api/errors/general';
import type { Messages } from './messages';

export const generalMessages: Messages<typeof generalErrors> = {
  invalid_input: {
    en: 'Something that you entered cannot be used. Check it and try again.',
    sv: 'Något av det du fyllde i går inte att använda. Kontrollera och försök igen.',
    de: 'Eine Eingabe ist ungültig. Prüfe sie und versuche es erneut.',
  },
  unauthenticated: {
    en: 'Sign in to go on.',
    sv: 'Logga in för att fortsätta.',
    de: 'Melde dich an, um fortzufahren.',
  },
  not_a_member: {
    en: 'This is only for members of the organization.',
    sv: 'Det här är bara för organisationens medlemmar.',
    de: 'Das ist nur für Mitglieder der Organisation.',
  },
  not_an_admin: {
    en: 'This is only for the organization’s admins.',
    sv: 'Det här är bara för organisationens administratörer.',
    de: 'Das ist nur für die Admins der Organisation.',
  },
  not_an_operator: {
    en: 'This is only for those who run the service.',
    sv: 'Det här är bara för dem som driver tjänsten.',
    de: 'Das ist nur für die Betreiber des Dienstes.',
  },
  not_found: {
    en: 'This could not be found. It may have been removed.',
    sv: 'Det här gick inte att hitta. Det kan ha tagits bort.',
    de: 'Das wurde nicht gefunden. Vielleicht wurde es entfernt.',
  },
  edit_conflict: {
    en: 'Someone removed this while you were editing it. Save again to bring it back.',
    sv: 'Någon tog bort det här medan du ändrade. Spara igen om du vill ha tillbaka det.',
    de: 'Jemand hat das entfernt, während du es bearbeitet hast. Speichere erneut, um es zurückzuholen.',
  },
  too_large: {
    en: 'That is too large to send.',
    sv: 'Det är för stort för att skicka.',
    de: 'Das ist zu groß zum Senden.',
  },
  unsupported_media_type: {
    en: 'That kind of file cannot be used.',
    sv: 'Den filtypen går inte att använda.',
    de: 'Dieser Dateityp wird nicht unterstützt.',
  },
  rate_limited: {
    en: 'Too many tries. Wait a while and try again.',
    sv: 'För många försök. Vänta en stund och försök igen.',
    de: 'Zu viele Versuche. Warte etwas und versuche es erneut.',
  },
  internal: {
    en: 'Something went wrong on our side. Try again.',
    sv: 'Något gick fel hos oss. Försök igen.',
    de: 'Bei uns ist etwas schiefgegangen. Versuche es erneut.',
  },
  unavailable: {
    en: 'The service is busy or restarting. Try again.',
    sv: 'Tjänsten är upptagen eller startar om. Försök igen.',
    de: 'Der Dienst ist ausgelastet oder startet neu. Versuche es erneut.',
  },
};
