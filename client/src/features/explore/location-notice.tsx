import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/use-strings';
import type { Fix } from '@/platform/location';
import { Banner } from '@/ui/banner';
import { strings } from './strings';

const MESSAGES = {
  unasked: 'locating',
  locating: 'locating',
  denied: 'locationDenied',
  unavailable: 'locationUnavailable',
} as const;

/** Says why distances that the user asked for are not showing yet. */
export function LocationNotice({ status }: Pick<Fix, 'status'>): ReactNode {
  const t = useStrings(strings);
  return status === 'found' ? null : <Banner icon={LocateFixed} message={t(MESSAGES[status])} />;
}
