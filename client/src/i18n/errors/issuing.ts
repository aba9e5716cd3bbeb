import type { issuingErrors } from '@fishing-permits/domain/api/errors/issuing';
import type { Messages } from './messages';

export const issuingMessages: Messages<typeof issuingErrors> = {
  not_a_member_list: {
    en: 'That file cannot be read. Save it from Excel as .xlsx or CSV.',
    sv: 'Filen går inte att läsa. Spara den från Excel som .xlsx eller CSV.',
    de: 'Die Datei ist nicht lesbar. Speichere sie in Excel als .xlsx oder CSV.',
  },
  no_name_column: {
    en: 'Head one column “Namn”, or two “Förnamn” and “Efternamn”.',
    sv: 'Ge en kolumn rubriken ”Namn”, eller två rubrikerna ”Förnamn” och ”Efternamn”.',
    de: 'Überschreibe eine Spalte mit „Name“ oder zwei mit „Vorname“ und „Nachname“.',
  },
  ambiguous_columns: {
    en: 'Two columns have the same heading for the name. Remove or rename one.',
    sv: 'Två kolumner har samma rubrik för namnet. Ta bort eller döp om den ena.',
    de: 'Zwei Spalten haben dieselbe Überschrift für den Namen. Entferne oder ändere eine.',
  },
  no_members: {
    en: 'There is nobody below the headings.',
    sv: 'Det står ingen under rubrikerna.',
    de: 'Unter den Überschriften steht niemand.',
  },
  too_many_members: {
    en: 'The list has over 2,000 rows. Split it in several files.',
    sv: 'Listan har över 2 000 rader. Dela upp den i flera filer.',
    de: 'Die Liste hat über 2.000 Zeilen. Teile sie auf mehrere Dateien auf.',
  },
  seller_not_approved: {
    en: 'You can issue permits and correct names once the association is approved.',
    sv: 'Ni kan utfärda kort och rätta namn när föreningen är godkänd.',
    de: 'Ihr könnt Karten ausstellen und Namen berichtigen, sobald der Verein freigegeben ist.',
  },
  license_not_in_force: {
    en: 'The license is revoked.',
    sv: 'Kortet är återkallat.',
    de: 'Die Karte ist widerrufen.',
  },
  start_is_fixed: {
    en: 'This license has begun, or is for a season, so its start cannot be moved.',
    sv: 'Kortet har börjat gälla eller gäller en säsong, så starten går inte att flytta.',
    de: 'Die Karte gilt schon oder für eine Saison. Ihr Beginn lässt sich nicht verschieben.',
  },
  not_issued_by_board: {
    en: 'A bought license cannot be reissued.',
    sv: 'Ett köpt kort kan inte utfärdas på nytt.',
    de: 'Eine gekaufte Karte lässt sich nicht neu ausstellen.',
  },
};
