import { STATE_TONES } from '@fishing-permits/domain/pass-look';
import type { LicenseState } from '@fishing-permits/domain/validity';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Badge } from '@/ui/badge';

const ICONS = { active: CircleCheck, upcoming: Clock, expired: Hourglass, revoked: Ban };

export function StateBadge({ state }: { state: LicenseState }): ReactNode {
  const t = useWords('licenses');
  return <Badge label={t(`states.${state}`)} tone={STATE_TONES[state]} icon={ICONS[state]} />;
}
