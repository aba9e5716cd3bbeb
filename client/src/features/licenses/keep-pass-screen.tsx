import { Refusal } from '@fishing-permits/domain/api/refusal';
import { Redirect, useLocalSearchParams } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { type ReactNode, useEffect } from 'react';
import { useServerChange } from '@/data/api-query';
import { keepPass, useKeptPasses } from '@/data/kept-passes';
import { useWords } from '@/i18n/use-words';
import { Screen } from '@/ui/screen';
import { Empty, Failure, Loading } from '@/ui/states';

/** Where a pass link opens in the app. One that is kept already needs no connection. */
export function KeepPassScreen(): ReactNode {
  const t = useWords('licenses');
  const { token } = useLocalSearchParams<{ token: string }>();
  const pass = useKeptPasses().kept.find((each) => each.token === token);
  const { mutate: keep, error } = useServerChange(keepPass);
  useEffect(() => keep(token), [keep, token]);

  if (pass) return <Redirect href={`/licenses/${pass.id}`} />;
  return (
    <Screen title={t('license')} compact backTo="/licenses">
      {error ? <NoPass error={error} onRetry={() => keep(token)} /> : <Loading />}
    </Screen>
  );
}

function NoPass({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const t = useWords('passes');
  const code = error instanceof Refusal ? error.code : null;
  if (code !== 'link_spent' && code !== 'not_found')
    return <Failure error={error} onRetry={onRetry} />;
  return <Empty icon={TicketX} title={t('noPass')} message={t(`noPassBecause.${code}`)} />;
}
