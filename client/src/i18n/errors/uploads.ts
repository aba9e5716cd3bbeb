import type { uploadErrors } from '@fishing-permits/domain/api/errors/uploads';
import type { Messages } from './messages';

export const uploadMessages: Messages<typeof uploadErrors> = {
  file_missing: {
    en: 'The file is empty. Choose another one.',
    sv: 'Filen är tom. Välj en annan.',
    de: 'Die Datei ist leer. Wähle eine andere.',
  },
  file_too_large: {
    en: 'The file is too large. Save a smaller version and try again.',
    sv: 'Filen är för stor. Spara en mindre version och försök igen.',
    de: 'Die Datei ist zu groß. Speichere eine kleinere Version und versuche es erneut.',
  },
  file_too_complex: {
    en: 'The file holds more than we can read. Save only the part that you need.',
    sv: 'Filen innehåller mer än vi kan läsa. Spara bara den del du behöver.',
    de: 'Die Datei enthält mehr, als wir lesen können. Speichere nur den Teil, den du brauchst.',
  },
  archive_too_large: {
    en: 'The file is too large once unpacked. Save only the part that you need.',
    sv: 'Filen är för stor när den packas upp. Spara bara den del du behöver.',
    de: 'Die Datei ist entpackt zu groß. Speichere nur den Teil, den du brauchst.',
  },
  file_damaged: {
    en: 'The file is damaged or incomplete. Save or download it again.',
    sv: 'Filen är skadad eller ofullständig. Spara eller hämta den igen.',
    de: 'Die Datei ist beschädigt oder unvollständig. Speichere oder lade sie erneut.',
  },
  not_a_picture: {
    en: 'That file is not a picture that we can read. Choose a JPEG or PNG.',
    sv: 'Filen är inte en bild som vi kan läsa. Välj en JPEG eller PNG.',
    de: 'Diese Datei ist kein Bild, das wir lesen können. Wähle ein JPEG oder PNG.',
  },
  not_a_document: {
    en: 'Choose a PDF or a picture. Save a Word document as PDF first.',
    sv: 'Välj en PDF eller en bild. Spara ett Word-dokument som PDF först.',
    de: 'Wähle ein PDF oder ein Bild. Speichere ein Word-Dokument zuerst als PDF.',
  },
  heic_picture: {
    en: 'The picture is in the iPhone’s HEIC format. Save it as JPEG and try again.',
    sv: 'Bilden har iPhones format HEIC. Spara den som JPEG och försök igen.',
    de: 'Das Bild hat das iPhone-Format HEIC. Speichere es als JPEG und versuche es erneut.',
  },
  too_many_pixels: {
    en: 'The picture has too many pixels. Save a smaller version.',
    sv: 'Bilden har för många pixlar. Spara en mindre version.',
    de: 'Das Bild hat zu viele Pixel. Speichere eine kleinere Version.',
  },
  several_pages: {
    en: 'The picture has several pages. Save it as PDF, so that none is lost.',
    sv: 'Bilden har flera sidor. Spara den som PDF, så kommer alla med.',
    de: 'Das Bild hat mehrere Seiten. Speichere es als PDF, damit keine verloren geht.',
  },
  not_a_map_file: {
    en: 'That is not a map file. Choose GeoJSON, KML, KMZ, GPX or a zipped shapefile.',
    sv: 'Det är inte en kartfil. Välj GeoJSON, KML, KMZ, GPX eller en zippad shapefil.',
    de: 'Das ist keine Kartendatei. Wähle GeoJSON, KML, KMZ, GPX oder ein gezipptes Shapefile.',
  },
  shapefile_incomplete: {
    en: 'A shapefile is several files. Put the .shp, .dbf and .prj in one zip file, and choose that.',
    sv: 'En shapefil består av flera filer. Lägg .shp, .dbf och .prj i en zip-fil och välj den.',
    de: 'Ein Shapefile besteht aus mehreren Dateien. Packe .shp, .dbf und .prj in eine ZIP-Datei und wähle diese.',
  },
  map_file_is_link: {
    en: 'The file only links to a map on the web. Export it again, without the network link.',
    sv: 'Filen är bara en länk till en karta på nätet. Exportera den igen, utan nätverkslänk.',
    de: 'Die Datei verweist nur auf eine Karte im Netz. Exportiere sie erneut, ohne Netzwerk-Link.',
  },
  no_shapes: {
    en: 'There is no outline of an area here.',
    sv: 'Här finns ingen gräns runt ett område.',
    de: 'Hier ist kein Umriss eines Gebiets enthalten.',
  },
  only_points: {
    en: 'The file holds only points. Choose one with an outline, or draw the boundary.',
    sv: 'Filen innehåller bara punkter. Välj en fil med en gräns, eller rita gränsen.',
    de: 'Die Datei enthält nur Punkte. Wähle eine mit Umriss oder zeichne die Grenze.',
  },
  open_line: {
    en: 'The line in the file does not return to its start. Choose one that goes all the way round, or draw the boundary.',
    sv: 'Linjen i filen slutar inte där den började. Välj en som går hela vägen runt, eller rita gränsen.',
    de: 'Die Linie in der Datei endet nicht an ihrem Anfang. Wähle eine, die ganz herumführt, oder zeichne die Grenze.',
  },
  projection_missing: {
    en: 'The file does not say which coordinate system it uses. Put the .prj file in the zip too, or save it in SWEREF 99 TM.',
    sv: 'Filen anger inte sitt koordinatsystem. Lägg med .prj-filen i zip-filen, eller spara i SWEREF 99 TM.',
    de: 'Die Datei nennt ihr Koordinatensystem nicht. Packe die .prj-Datei mit ein oder speichere in SWEREF 99 TM.',
  },
  projection_unknown: {
    en: 'We do not know the file’s coordinate system. Save it in SWEREF 99 TM or WGS 84.',
    sv: 'Vi känner inte till filens koordinatsystem. Spara den i SWEREF 99 TM eller WGS 84.',
    de: 'Wir kennen das Koordinatensystem der Datei nicht. Speichere sie in SWEREF 99 TM oder WGS 84.',
  },
  outside_sweden: {
    en: 'The boundary lies outside Sweden. If it came from a file, check its coordinate system.',
    sv: 'Gränsen ligger utanför Sverige. Kontrollera koordinatsystemet om den kommer från en fil.',
    de: 'Die Grenze liegt außerhalb Schwedens. Stammt sie aus einer Datei, prüfe deren Koordinatensystem.',
  },
  too_many_shapes: {
    en: 'The file holds too many shapes. Save only your own waters.',
    sv: 'Filen innehåller för många ytor. Spara bara era egna vatten.',
    de: 'Die Datei enthält zu viele Flächen. Speichere nur eure eigenen Gewässer.',
  },
  area_incomplete: {
    en: 'A published area needs a boundary, a description and rules.',
    sv: 'Ett publicerat område måste ha gräns, beskrivning och regler.',
    de: 'Ein veröffentlichtes Gebiet braucht Grenze, Beschreibung und Regeln.',
  },
  area_published: {
    en: 'Unpublish the area before you delete it.',
    sv: 'Avpublicera området innan du tar bort det.',
    de: 'Nimm das Gebiet aus der App, bevor du es löschst.',
  },
  area_has_licenses: {
    en: 'There are licenses for this area, so it must stay in your records. Anglers do not see it while it is unpublished.',
    sv: 'Det finns fiskekort för området, så det måste finnas kvar hos er. Fiskare ser det inte när det är avpublicerat.',
    de: 'Für dieses Gebiet gibt es Angelkarten, daher bleibt es in euren Unterlagen. Angler sehen es nicht, solange es unveröffentlicht ist.',
  },
  limit_reached: {
    en: 'The limit has been reached, so no more can be added.',
    sv: 'Gränsen är nådd, så det går inte att lägga till fler.',
    de: 'Das Limit ist erreicht, mehr lässt sich nicht hinzufügen.',
  },
};
