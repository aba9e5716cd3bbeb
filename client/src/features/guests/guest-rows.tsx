import Eraser from 'lucide-react-native/icons/eraser';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

export function GuestRows(): ReactNode {
  const t = useWords('guests');
  return (
    <Group title={t('boughtAsGuest')}>
      <Row icon={Mail} title={t('mailAgain')} href="/guest/permits" />
      <Row icon={Eraser} title={t('erase')} href="/guest/erase" />
    </Group>
  );
}
