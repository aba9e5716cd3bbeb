import type { Area } from '@fishing-permits/domain/schemas/area';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { mediaUrl } from '@/data/api';
import { useDescribeError } from '@/i18n/describe-error';
import { useWords } from '@/i18n/use-words';
import { shareLink } from '@/platform/share';
import { IconButton } from '@/ui/button';
import { useToast } from '@/ui/toast';

export function ShareButton({ area }: { area: Area }): ReactNode {
  const t = useWords('area');
  const toast = useToast();
  const describeError = useDescribeError();

  function share(): void {
    // The server serves the web app too, so the link opens with nothing installed.
    shareLink(mediaUrl(`/areas/${area.id}`), area.name).then(
      (outcome) => outcome === 'copied' && toast(t('linkCopied')),
      (error: unknown) => toast(describeError(error)),
    );
  }

  return <IconButton label={t('share')} icon={Share} onPress={share} />;
}
