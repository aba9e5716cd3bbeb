import type { LicenseState } from '@fishing-permits/domain/validity';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Badge } from '@/ui/badge';

const LOOKS = {
  active: { tone: 'valid', icon: CircleCheck },
  upcoming: { tone: 'warning', icon: Clock },
  expired: { tone: 'neutral', icon: Hourglass },
  revoked: { tone: 'danger', icon: Ban },
} as const;

export function StateBadge({ state }: { state: LicenseState }): ReactNode {
  const t = useWords('licenses');
  return <Badge label={t(`states.${state}`)} {...LOOKS[state]} />;
}
