export interface Light {
  /** From the zenith to the horizon. */
  sky: [string, string, string, string];
  haze: string;
  shadow: string;
  /** How far a thing's own colour gives way to the shadow's. */
  gloom: number;
  glow: string;
  cloud: string;
  snow: string;
  /** The water at the viewer's feet. */
  deep: string;
  /** Of the sun or moon above the horizon, as a share of the sky. */
  sunHeight: number;
  kind: 'day' | 'twilight' | 'night';
}

export const LIGHTS = {
  noon: {
    sky: ['#2f7fd0', '#5ea7e4', '#a3d2f0', '#e6f4f4'],
    haze: '#93bcd9',
    shadow: '#0f3340',
    gloom: 0.08,
    glow: '#fffbe6',
    cloud: '#ffffff',
    snow: '#ffffff',
    deep: '#0d4f7c',
    sunHeight: 1.3,
    kind: 'day',
  },
  morning: {
    sky: ['#5fa5b8', '#9ccbc9', '#e2e9cf', '#fdeec2'],
    haze: '#a5c6bd',
    shadow: '#10363a',
    gloom: 0.25,
    glow: '#fff8d8',
    cloud: '#fffaea',
    snow: '#fffaf0',
    deep: '#1b5663',
    sunHeight: 0.62,
    kind: 'day',
  },
  afternoon: {
    sky: ['#4a86b8', '#8db6cf', '#ecdcbc', '#fbd9a0'],
    haze: '#9fb0bd',
    shadow: '#24282f',
    gloom: 0.14,
    glow: '#fff1c9',
    cloud: '#fff3df',
    snow: '#fff4e4',
    deep: '#1c4463',
    sunHeight: 0.7,
    kind: 'day',
  },
  golden: {
    sky: ['#6b8fae', '#d9b99b', '#f9c778', '#ffe3a1'],
    haze: '#d3a377',
    shadow: '#23231f',
    gloom: 0.5,
    glow: '#fff4cf',
    cloud: '#ffe2ae',
    snow: '#ffe9c8',
    deep: '#2c4654',
    sunHeight: 0.42,
    kind: 'twilight',
  },
  sunset: {
    sky: ['#343a78', '#a05a8c', '#f2836b', '#ffcf86'],
    haze: '#b56a86',
    shadow: '#1a142e',
    gloom: 0.76,
    glow: '#ffe9b0',
    cloud: '#ffb08c',
    snow: '#ffcdb8',
    deep: '#242552',
    sunHeight: 0.3,
    kind: 'twilight',
  },
  dawn: {
    sky: ['#6f8fc7', '#b5aed6', '#f5c4c6', '#ffe6cb'],
    haze: '#a7a3cb',
    shadow: '#1e2b4a',
    gloom: 0.5,
    glow: '#fff5e2',
    cloud: '#ffe0d8',
    snow: '#ffeae8',
    deep: '#3b5287',
    sunHeight: 0.36,
    kind: 'twilight',
  },
  dusk: {
    sky: ['#12305c', '#2f6290', '#79a6ad', '#f6cf9c'],
    haze: '#4f7a9c',
    shadow: '#091729',
    gloom: 0.76,
    glow: '#fff3d6',
    cloud: '#d9b5a5',
    snow: '#b9cfe4',
    deep: '#0d2747',
    sunHeight: 0.72,
    kind: 'night',
  },
  aurora: {
    sky: ['#071230', '#0d2549', '#134561', '#2d7f7f'],
    haze: '#23506e',
    shadow: '#040d1d',
    gloom: 0.84,
    glow: '#72f5b4',
    cloud: '#2d6078',
    snow: '#8fbdce',
    deep: '#06162e',
    sunHeight: 2,
    kind: 'night',
  },
} satisfies Record<string, Light>;
