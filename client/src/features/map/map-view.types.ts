import type { Bounds } from '@fishing-permits/domain/geo';
import type { Boundary } from '@fishing-permits/domain/schemas/boundary';
import type { Point } from '@fishing-permits/domain/schemas/fields';
import type { LineString } from 'geojson';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import type { CanvasCamera, Region } from '@/platform/map/canvas.types';

export interface MapPin extends Point {
  id: string;
  label: string;
  /** Without one, the pin is a small dot, such as a corner of a boundary. */
  icon?: LucideIcon;
}

interface MapShape {
  geometry: Boundary | LineString;
  /** Grey in place of blue. */
  muted?: boolean;
}

export interface MapViewProps {
  ref?: Ref<CanvasCamera>;
  /** What a screen reader calls the map. */
  label: string;
  /** The map fits these when it opens, and when their values change. */
  bounds: Bounds;
  pins?: readonly MapPin[];
  /** Gathers pins that would overlap, and names the rest. Memoize `pins` with it. */
  clustered?: boolean;
  selectedPinId?: string | null;
  shapes?: readonly MapShape[];
  /** Shows the location dot. */
  position?: Point | null;
  /** For a map in a page that scrolls: it leaves one finger and the wheel to the page. */
  embedded?: boolean;
  /** Floating buttons, shown under the zoom buttons. */
  controls?: ReactNode;
  onPress?: (point: Point) => void;
  onPinPress?: (id: string) => void;
  onRegionChange?: (region: Region) => void;
}
