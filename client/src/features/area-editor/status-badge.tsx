import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/use-strings';
import { Badge } from '@/ui/badge';
import { strings } from './strings';

export function StatusBadge({
  published,
  listed,
}: {
  published: boolean;
  listed: boolean;
}): ReactNode {
  const t = useStrings(strings);
  if (listed) return <Badge tone="valid" label={t('listed')} />;
  return published ? <Badge tone="warning" label={t('awaiting')} /> : <Badge label={t('draft')} />;
}
