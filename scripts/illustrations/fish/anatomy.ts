/**
 * A fish faces left. Lengths are per cent of its standard length: x runs from the snout at 0 to
 * the root of the tail at 100, and y runs down. A `level` is 0 on the back and 1 on the belly.
 */
import type { Point, Range } from '../svg.ts';

/** Where `back` and `belly` are measured. */
export const STATIONS = [3, 10, 22, 38, 55, 72, 88, 100];

export interface FinPaint {
  /** From root to tip. */
  colours?: string[];
  spots?: { colour: string; count: number; size: number };
  /** The colour of the first ray, as on a char. */
  leadingEdge?: string;
  /** The colour of the last membranes, as on a perch. */
  blotch?: string;
}

export interface MedianFin extends FinPaint {
  base: Range;
  rays: number;
  /** Ray lengths at even steps from the first to the last. */
  lengths: number[];
  /** Degrees from the body's axis, for the first and the last ray. */
  angles?: Range;
  spiny?: true;
}

export interface PairedFin extends FinPaint {
  length: number;
  /** Degrees between the first and the last ray. */
  spread?: number;
  rounded?: true;
}

interface Tail extends FinPaint {
  length: number;
  height: number;
  /** The share of the length that is cut out. Below zero the tail is rounded. */
  fork: number;
}

interface Region {
  colour: string;
  along?: Range;
  levels: Range;
  opacity?: number;
}

export type Marking = Region &
  (
    | { kind: 'bars'; count: number; width: number }
    | { kind: 'spots'; count: number; size: number; stretch?: number; halo?: string }
    | { kind: 'crosses'; count: number; size: number }
    | { kind: 'wash' }
    | { kind: 'marbling' | 'worms'; size: number }
  );

export interface Anatomy {
  /** Distances above and below the axis at each of the `STATIONS`. */
  back: number[];
  belly: number[];
  /** The y of the snout's tip. */
  snout: number;
  /** How far a long body bends. */
  sway?: number;
  /** Where the gill cover ends. */
  head: number;
  eye: { at: Point; radius: number; iris: string };
  mouth: {
    corner: Point;
    /** How far the lower jaw juts out. */
    jut?: number;
    /** Where the mouth opens, if it lies under the snout. */
    under?: number;
    /** The width of a predator's upper jawbone. Without one the fish has fleshy lips. */
    jawbone?: number;
    teeth?: number;
  };
  /** Each is a root, a control point and a tip. */
  barbels?: [Point, Point, Point][];
  /** From back to belly. */
  colours: string[];
  /** Scales along the lateral line, and how clearly they show. */
  scales?: { count: number; relief: number };
  /** The lateral line's level at the head, in the middle and at the tail. */
  lateralLine?: [number, number, number];
  /** How much the flank shines, from 0 to 1. */
  silver: number;
  markings?: Marking[];
  finColours: string[];
  dorsals: MedianFin[];
  anal: MedianFin;
  tail: Tail;
  pectoral: PairedFin & { level?: number };
  pelvic?: PairedFin & { x: number };
  adipose?: { x: number; tip?: string };
  /** A stickleback's free spines, as x and length. A negative length points down. */
  spines?: Point[];
}
