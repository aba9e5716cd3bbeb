import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Badge } from '@/ui/badge';

export function StatusBadge({
  published,
  listed,
}: {
  published: boolean;
  listed: boolean;
}): ReactNode {
  const t = useWords('areaEditor');
  if (listed) return <Badge tone="valid" label={t('listed')} />;
  return published ? <Badge tone="warning" label={t('awaiting')} /> : <Badge label={t('draft')} />;
}
