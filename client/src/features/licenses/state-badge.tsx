import type { LicenseState } from '@fishing-permits/domain/validity';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/use-strings';
import { Badge } from '@/ui/badge';
import { strings } from './strings';

const LOOKS = {
  active: { tone: 'valid', icon: CircleCheck },
  upcoming: { tone: 'warning', icon: Clock },
  expired: { tone: 'neutral', icon: Hourglass },
  revoked: { tone: 'danger', icon: Ban },
} as const;

export function StateBadge({ state }: { state: LicenseState }): ReactNode {
  const t = useStrings(strings);
  return <Badge label={t(state)} {...LOOKS[state]} />;
}
