import type { catchReportErrors } from '@fishing-permits/domain/api/errors/catch-reports';
import type { Messages } from './messages';

export const catchReportMessages: Messages<typeof catchReportErrors> = {
  day_not_covered: {
    en: 'Choose a day that the license covers and that has begun.',
    sv: 'Välj en dag som fiskekortet gäller och som har börjat.',
    de: 'Wähle einen Tag, für den die Angelkarte gilt und der schon begonnen hat.',
  },
  too_many_reports: {
    en: 'That day has many reports already. Add the fish to one of them.',
    sv: 'Den dagen har redan många rapporter. Lägg till fisken i någon av dem.',
    de: 'Für diesen Tag gibt es schon viele Meldungen. Ergänze eine davon.',
  },
  report_required: {
    en: 'The catch report for your last permit here has not arrived yet. Send it and try again.',
    sv: 'Fångstrapporten för ditt förra kort här har inte kommit fram. Skicka den och försök igen.',
    de: 'Die Fangmeldung zu deiner letzten Karte hier fehlt noch. Sende sie und versuch es erneut.',
  },
};
