import type { PointOfInterest } from '@fishing-permits/domain/schemas/area';
import { setStringAsync } from 'expo-clipboard';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sailboat from 'lucide-react-native/icons/sailboat';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Tent from 'lucide-react-native/icons/tent';
import { useWords } from '@/i18n/use-words';
import { openInMapsApp } from '@/platform/navigation';
import { useToast } from '@/ui/toast';

export const PLACE_ICONS = {
  parking: SquareParking,
  launch: Sailboat,
  shelter: Tent,
  other: MapPin,
};

/** Uses decimal points in every language, since that is what maps apps read. */
export function coordinatesOf({ lat, lon }: PointOfInterest): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Hands a place to the maps app, or copies its coordinates where there is none. */
export function useNavigateTo(): (place: PointOfInterest) => Promise<void> {
  const t = useWords('area');
  const toast = useToast();
  return async (place) => {
    if (await openInMapsApp(place, place.name)) return;
    const isCopied = await setStringAsync(coordinatesOf(place)).catch(() => false);
    toast(isCopied ? t('coordinatesCopied') : coordinatesOf(place));
  };
}
