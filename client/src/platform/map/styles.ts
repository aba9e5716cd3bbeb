import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { SHAPES_SOURCE } from './canvas.types';

const baseMap: FeatureCollection = require('./base-map.json');

interface MapColors {
  water: string;
  sweden: string;
  neighbour: string;
  border: string;
}

/** Sweden's coast, neighbours and larger lakes, which need no connection. */
function bundledStyle({ water, sweden, neighbour, border }: MapColors): StyleSpecification {
  const fill = (kind: string, colour: string): LayerSpecification => ({
    id: kind,
    type: 'fill',
    source: 'base',
    filter: ['==', ['get', 'kind'], kind],
    paint: { 'fill-color': colour },
  });
  return {
    version: 8,
    sources: { base: { type: 'geojson', data: baseMap } },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': water } },
      fill('neighbour', neighbour),
      fill('sweden', sweden),
      {
        id: 'borders',
        type: 'line',
        source: 'base',
        filter: ['!=', ['get', 'kind'], 'lake'],
        paint: { 'line-color': border, 'line-width': 0.7 },
      },
      fill('lake', water),
    ],
  };
}

export const BUNDLED_STYLES = {
  light: bundledStyle({
    water: '#B4D7F0',
    sweden: '#EAF2DC',
    neighbour: '#EFEEEA',
    border: '#A9B8BC',
  }),
  dark: bundledStyle({
    water: '#101F38',
    sweden: '#2B3833',
    neighbour: '#222528',
    border: '#46535A',
  }),
};

/** Draws the features of `SHAPES_SOURCE`, more faintly if they have the property `muted`. */
export function shapeLayers(colour: string, mutedColour: string): LayerSpecification[] {
  return [
    {
      id: 'shape-fill',
      type: 'fill',
      source: SHAPES_SOURCE,
      filter: ['!=', ['geometry-type'], 'LineString'],
      paint: {
        'fill-color': ['case', ['get', 'muted'], mutedColour, colour],
        'fill-opacity': 0.22,
      },
    },
    {
      id: 'shape-edge',
      type: 'line',
      source: SHAPES_SOURCE,
      layout: { 'line-join': 'round' },
      paint: { 'line-color': ['case', ['get', 'muted'], mutedColour, colour], 'line-width': 1.6 },
    },
  ];
}
