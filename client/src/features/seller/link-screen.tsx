import { type Href, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerChange } from '@/data/api-query';
import { syncNow } from '@/data/sync-status';
import { RequireSignIn } from '@/features/shell/guards';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';

interface LinkScreenProps {
  title: string;
  message: string;
  label: string;
  /** Spends the link's token, and says where to go next. */
  spend: (token: string) => Promise<Href>;
}

/** A mailed link that works once. It waits for a tap, since mail programs open links by themselves. */
export function LinkScreen({ title, message, label, spend }: LinkScreenProps): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const spending = useServerChange(async () => {
    const next = await spend(token);
    await syncNow();
    router.replace(next);
  });
  return (
    <RequireSignIn>
      <Screen
        title={title}
        subtitle={message}
        actions={
          <Button
            label={label}
            busy={spending.isPending}
            onPress={() => spending.mutate(undefined)}
          />
        }
      >
        <ErrorBanner error={spending.error} />
      </Screen>
    </RequireSignIn>
  );
}
