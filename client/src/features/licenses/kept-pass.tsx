import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { type EndedPass, forgetPass } from '@/data/kept-passes';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { useConfirm } from '@/ui/confirm';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

export function RemovePass({ id }: { id: string }): ReactNode {
  const t = useWords('passes');
  const confirm = useConfirm();

  async function remove(): Promise<void> {
    const question = { title: t('removeQuestion'), message: t('removeMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('remove'), destructive: true }))) return;
    // Leaves first, since a license that is missing asks its reader to sign in.
    router.dismissTo('/licenses');
    await forgetPass(id);
  }

  return (
    <Group>
      <Row
        icon={Trash}
        title={t('removeFromDevice')}
        color="danger"
        onPress={() => void remove()}
      />
    </Group>
  );
}

export function EndedPassBanner({ pass }: { pass: EndedPass }): ReactNode {
  const t = useWords('passes');
  return (
    <Banner
      tone="warning"
      title={t('ended', { area: pass.areaName })}
      message={t('noPassBecause.link_spent')}
      action={{ label: t('understood'), onPress: () => void forgetPass(pass.id) }}
    />
  );
}
