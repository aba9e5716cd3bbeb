import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import type { Fix } from '@/platform/location';
import { Banner } from '@/ui/banner';

/** Says why distances that the user asked for are not showing yet. */
export function LocationNotice({ status }: Pick<Fix, 'status'>): ReactNode {
  const t = useWords('explore');
  if (status === 'found') return null;
  const step = status === 'unasked' ? 'locating' : status;
  return <Banner icon={LocateFixed} message={t(`location.${step}`)} />;
}
