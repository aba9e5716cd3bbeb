import type { Point } from '../svg.ts';
import * as tackle from './tackle.ts';
import { type Setting, SURFACE } from './water.ts';

const { line, place, trail } = tackle;

export interface Scene extends Setting {
  /** A species' picture, its middle, its width and its tilt. It faces left. */
  fish: [name: string, at: Point, width: number, degrees: number][];
  tackle: string[];
}

const DAY = {
  sky: ['#8fc2e8', '#e6f1f2'],
  water: ['#5aa3ad', '#123c4a'],
  forest: '#24483a',
} satisfies Partial<Setting>;
const DAWN = {
  sky: ['#f2c9a0', '#fdf0d2'],
  water: ['#7fa584', '#1d3a30'],
  forest: '#3a4a2c',
} satisfies Partial<Setting>;
const DUSK = {
  sky: ['#5a6aa8', '#f6c09a'],
  water: ['#4f7f9a', '#10243c'],
  forest: '#1e2a40',
} satisfies Partial<Setting>;

export const SCENES: Record<string, Scene> = {
  'rules-in-sweden': {
    ...DAY,
    bottom: [330, 420, 490, 510, 500],
    reeds: [0, 70],
    weeds: [[820, 960]],
    fish: [
      ['brown-trout', [540, 290], 380, 3],
      ['perch', [740, 410], 220, -3],
      ['roach', [330, 380], 130, 4],
    ],
    tackle: [place(tackle.sign, [170, 400])],
  },
  spinning: {
    ...DAY,
    bottom: [510, 500, 490, 460, 430],
    weeds: [
      [640, 900],
      [20, 90],
    ],
    reeds: [860, 960],
    fish: [['pike', [650, 335], 520, 7]],
    tackle: [line('M0 96L200 268'), place(tackle.spinner, [200, 268], 14, 1.35)],
  },
  jigging: {
    ...DUSK,
    bottom: [450, 470, 490, 500, 510],
    fish: [['zander', [745, 330], 400, -6]],
    tackle: [
      line('M40 0L370 335'),
      trail('M900 495Q800 420 720 490Q640 390 560 485Q520 350 470 345'),
      trail('M352 352Q320 390 305 468'),
      place(tackle.jig, [370, 340], -8, 1.15),
    ],
  },
  'float-fishing': {
    ...DAWN,
    bottom: [470, 495, 505, 500, 480],
    reeds: [0, 130],
    weeds: [[850, 960]],
    fish: [
      ['roach', [600, 410], 300, -4],
      ['rudd', [750, 250], 210, 8],
    ],
    tackle: [
      line('M120 0Q250 130 380 140V400'),
      place(tackle.float, [380, SURFACE]),
      ...[300, 311, 322, 368].map((y) => place(tackle.shot, [380, y])),
      place(tackle.baitedHook, [380, 398], 90),
    ],
  },
  'fly-fishing': {
    ...DAY,
    water: ['#86b8a8', '#2c4c40'],
    bottom: [450, 470, 455, 480, 450],
    fish: [
      ['brown-trout', [555, 275], 400, 22],
      ['grayling', [230, 380], 270, 2],
    ],
    tackle: [
      line('M0 40C150 -10 300 40 170 80S200 146 330 146'),
      place(tackle.dryFly, [330, 146], 0, 1.5),
    ],
  },
  'ice-fishing': {
    sky: ['#b4cdea', '#fbeee6'],
    water: ['#3f7f9c', '#0c2238'],
    forest: '#4c6478',
    bottom: [490, 505, 510, 495, 480],
    fish: [
      ['perch', [610, 355], 330, 3],
      ['perch', [820, 260], 170, -8],
    ],
    tackle: [
      place(tackle.ice, [330, SURFACE]),
      line('M330 150V340'),
      place(tackle.balancedJig, [330, 348], 0, 1.3),
    ],
  },
  'bottom-fishing': {
    ...DAWN,
    bottom: [455, 470, 478, 480, 470],
    weeds: [[800, 960]],
    fish: [
      ['tench', [690, 375], 360, -20],
      ['bream', [380, 270], 240, -6],
    ],
    tackle: [
      line('M0 130L230 440Q380 480 470 466'),
      place(tackle.feeder, [226, 436], 0, 1.2),
      place(tackle.baitedHook, [470, 466]),
    ],
  },
  trolling: {
    ...DAY,
    water: ['#4f93c0', '#0e2a4c'],
    bottom: [520, 540, 560, 560, 530],
    fish: [['salmon', [765, 410], 370, 8]],
    tackle: [
      line('M350 54Q420 170 640 228M350 54Q370 260 440 350'),
      place(tackle.boat, [160, SURFACE]),
      place(tackle.wobbler, [640, 228], -4),
      place(tackle.wobbler, [440, 350], -4),
    ],
  },
  'vertical-and-drop-shot': {
    ...DUSK,
    bottom: [500, 495, 490, 470, 420],
    fish: [['perch', [700, 335], 330, 2]],
    tackle: [
      line('M390 54V458'),
      place(tackle.boat, [200, SURFACE]),
      place(tackle.hook, [390, 340]),
      place(tackle.softLure, [412, 334]),
      place(tackle.sinker, [390, 456]),
    ],
  },
  'catch-and-release': {
    ...DAY,
    water: ['#74b4b0', '#24504c'],
    bottom: [480, 465, 480, 470, 485],
    weeds: [[0, 120]],
    fish: [['arctic-char', [480, 262], 430, 0]],
    tackle: [place(tackle.net, [480, SURFACE + 8])],
  },
};
