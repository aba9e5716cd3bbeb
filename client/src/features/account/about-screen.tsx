import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { defineStrings, useStrings } from '@/i18n/use-strings';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

const strings = defineStrings({
  en: {
    title: 'About',
    version: 'Version {{version}}',
    privacy: 'Your data',
    account: 'Your account',
    'account.text':
      'The service keeps your name, email address and language until you delete the account. It shows no advertising and tracks nothing.',
    sellers: 'Sellers and inspectors',
    'sellers.text':
      'They see the licenses that they have issued, with the holder’s name. Only a seller’s admins see the phone number. Card details go straight to the payment service.',
    location: 'Your location',
    'location.text': 'It stays on your device. An inspector may store where a check was made.',
    credits: 'Credits',
    maps: 'Maps',
    'maps.text':
      '© OpenStreetMap contributors (ODbL), OpenMapTiles, OpenFreeMap and Natural Earth. Drawn with MapLibre.',
    guides: 'Guides and illustrations',
    'guides.text':
      'The starter guides are model-written, and the starter pictures are illustrations. An area’s own rules always come first.',
    type: 'Icons and type',
    'type.text': 'Icons by Lucide (ISC). PDFs are set in Inter (SIL Open Font License).',
  },
  sv: {
    title: 'Om appen',
    version: 'Version {{version}}',
    privacy: 'Dina uppgifter',
    account: 'Ditt konto',
    'account.text':
      'Tjänsten sparar ditt namn, din e-postadress och ditt språk tills du raderar kontot. Den visar ingen reklam och spårar ingenting.',
    sellers: 'Säljare och tillsynspersoner',
    'sellers.text':
      'De ser korten som de har utfärdat, med innehavarens namn. Bara säljarens administratörer ser telefonnumret. Betalkortsuppgifter går direkt till betaltjänsten.',
    location: 'Din plats',
    'location.text':
      'Den stannar på din enhet. En tillsynsperson kan spara var en kontroll gjordes.',
    credits: 'Källor',
    maps: 'Kartor',
    'maps.text':
      '© OpenStreetMaps bidragsgivare (ODbL), OpenMapTiles, OpenFreeMap och Natural Earth. Ritade med MapLibre.',
    guides: 'Guider och illustrationer',
    'guides.text':
      'De medföljande guiderna är skrivna av en språkmodell och bilderna är illustrationer. Ett områdes egna regler går alltid före.',
    type: 'Ikoner och typsnitt',
    'type.text': 'Ikoner från Lucide (ISC). PDF-filer är satta med Inter (SIL Open Font License).',
  },
  de: {
    title: 'Info',
    version: 'Version {{version}}',
    privacy: 'Deine Daten',
    account: 'Dein Konto',
    'account.text':
      'Der Dienst speichert Name, E-Mail-Adresse und Sprache, bis du das Konto löschst. Er zeigt keine Werbung und verfolgt dich nicht.',
    sellers: 'Verkäufer und Aufseher',
    'sellers.text':
      'Sie sehen die von ihnen ausgestellten Karten mit dem Namen des Inhabers. Nur die Admins des Verkäufers sehen die Telefonnummer. Zahlungsdaten gehen direkt an den Zahlungsdienst.',
    location: 'Dein Standort',
    'location.text':
      'Er bleibt auf deinem Gerät. Ein Aufseher kann den Ort einer Kontrolle speichern.',
    credits: 'Quellen',
    maps: 'Karten',
    'maps.text':
      '© OpenStreetMap-Mitwirkende (ODbL), OpenMapTiles, OpenFreeMap und Natural Earth. Dargestellt mit MapLibre.',
    guides: 'Ratgeber und Illustrationen',
    'guides.text':
      'Die mitgelieferten Ratgeber hat ein Sprachmodell geschrieben, die Bilder sind Illustrationen. Die Regeln eines Gewässers haben immer Vorrang.',
    type: 'Symbole und Schrift',
    'type.text': 'Symbole von Lucide (ISC). PDFs sind in Inter gesetzt (SIL Open Font License).',
  },
});

const SECTIONS = [
  ['privacy', ['account', 'sellers', 'location']],
  ['credits', ['maps', 'guides', 'type']],
] as const;

export function AboutScreen(): ReactNode {
  const t = useStrings(strings);
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('title')} subtitle={version && t('version', { version })} backTo="/account">
      {SECTIONS.map(([section, topics]) => (
        <Group key={section} title={t(section)}>
          {topics.map((topic) => (
            <Row key={topic} title={t(topic)} subtitle={t(`${topic}.text`)} />
          ))}
        </Group>
      ))}
    </Screen>
  );
}
