import { defineStrings } from '@/i18n/use-strings';

export const viewStrings = defineStrings({
  en: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    you: 'Your location',
    cluster: '{{total}} waters',
    cannotShow: 'The map cannot be shown',
    cannotShowHint: 'Reload the page, or try another browser. Everything else works without it.',
  },
  sv: {
    zoomIn: 'Zooma in',
    zoomOut: 'Zooma ut',
    you: 'Din plats',
    cluster: '{{total}} vatten',
    cannotShow: 'Kartan kan inte visas',
    cannotShowHint: 'Ladda om sidan eller prova en annan webbläsare. Allt annat fungerar utan den.',
  },
  de: {
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    you: 'Dein Standort',
    cluster: '{{total}} Gewässer',
    cannotShow: 'Die Karte lässt sich nicht anzeigen',
    cannotShowHint:
      'Lade die Seite neu oder nimm einen anderen Browser. Alles andere geht auch ohne sie.',
  },
});
