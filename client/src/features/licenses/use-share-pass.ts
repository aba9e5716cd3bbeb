import type { Pass } from '@fishing-permits/domain/schemas/pass';
import { useDescribeError } from '@/i18n/describe-error';
import { useWords } from '@/i18n/use-words';
import { shareLink } from '@/platform/share';
import { useToast } from '@/ui/toast';

export function useSharePass(): (pass: Pass, passUrl: string) => void {
  const t = useWords('passes');
  const toast = useToast();
  const describeError = useDescribeError();
  return ({ holderName: name, snapshot }, passUrl) =>
    void shareLink(passUrl, t('shareTitle', { name, area: snapshot.area.name })).then(
      (outcome) => outcome === 'copied' && toast(t('copied', { name })),
      (error: unknown) => toast(describeError(error)),
    );
}
