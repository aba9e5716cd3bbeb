import { claimLicense } from '@fishing-permits/domain/api/issuing';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { LinkScreen } from '@/features/seller/link-screen';
import { useWords } from '@/i18n/use-words';

async function claim(token: string): Promise<string> {
  const { licenseId } = await api(claimLicense, { body: { token } });
  return `/licenses/${licenseId}`;
}

export function ClaimScreen(): ReactNode {
  const t = useWords('issuing');
  return (
    <LinkScreen
      icon={TicketPlus}
      title={t('claim')}
      message={t('claimMessage')}
      label={t('claimLabel')}
      spend={claim}
    />
  );
}
