import { getPassOptions } from '@fishing-permits/domain/api/passes';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useApiQuery } from '@/data/api-query';
import { useDescribeError } from '@/i18n/describe-error';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { useToast } from '@/ui/toast';

const WALLETS = Platform.select<('apple' | 'google')[]>({
  ios: ['apple'],
  android: ['google'],
  default: ['apple', 'google'],
});

/** The browser fetches the pass and hands it to the wallet, so the app needs neither's SDK. */
export function WalletRows({ passUrl }: { passUrl: string }): ReactNode {
  const t = useWords('passes');
  const language = useLanguage();
  const toast = useToast();
  const describeError = useDescribeError();
  const options = useApiQuery(getPassOptions, {}).data;
  const offered = WALLETS.filter((wallet) => options?.wallets[wallet]);
  if (offered.length === 0) return null;

  const add = (wallet: string): void =>
    void Linking.openURL(`${passUrl}/${wallet}?lang=${language}`).catch((error: unknown) =>
      toast(describeError(error)),
    );
  return (
    <Group>
      {offered.map((wallet) => (
        <Row
          key={wallet}
          icon={Wallet}
          title={t(`addTo.${wallet}`)}
          color="accent"
          onPress={() => add(wallet)}
        />
      ))}
    </Group>
  );
}
