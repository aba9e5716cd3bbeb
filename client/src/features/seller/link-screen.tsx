import { type Href, router, useLocalSearchParams } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useServerChange } from '@/data/api-query';
import { syncNow } from '@/data/sync-status';
import { RequireSignIn } from '@/features/shell/guards';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';

interface LinkScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  label: string;
  /** Spends the link's token, and says where to go next. */
  spend: (token: string) => Promise<Href>;
}

/** A mailed link that works once. It waits for a tap, since mail programs open links by themselves. */
export function LinkScreen({ icon, title, message, label, spend }: LinkScreenProps): ReactNode {
  const t = useWords('ui');
  const { token } = useLocalSearchParams<{ token: string }>();
  const spending = useServerChange(async () => {
    const next = await spend(token);
    await syncNow();
    router.replace(next);
  });
  return (
    <RequireSignIn>
      <Screen title={t('appName')} compact>
        <ErrorBanner error={spending.error} />
        <Empty
          {...{ icon, title, message }}
          action={{
            variant: 'filled',
            label,
            busy: spending.isPending,
            onPress: () => spending.mutate(undefined),
          }}
        />
      </Screen>
    </RequireSignIn>
  );
}
