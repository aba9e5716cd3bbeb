import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { forgetPass, useHeldLicenses, useKeptPasses } from '@/data/kept-passes';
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

/** Tells of the passes that have left the device. A buyer who replaced their own link needs no telling. */
export function EndedPasses(): ReactNode {
  const t = useWords('passes');
  const held = useHeldLicenses();
  const gone = useKeptPasses().ended.filter((pass) => held?.every(({ id }) => id !== pass.id));
  return gone.map(({ id, areaName }) => (
    <Banner
      key={id}
      tone="warning"
      title={t('ended', { area: areaName })}
      message={t('noPassBecause.link_spent')}
      action={{ label: t('understood'), onPress: () => void forgetPass(id) }}
    />
  ));
}
