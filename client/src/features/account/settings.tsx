import { exportOwnData } from '@fishing-permits/domain/api/accounts';
import { LANGUAGE_DETAILS } from '@fishing-permits/domain/languages';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import UserPen from 'lucide-react-native/icons/user-pen';
import { type ReactNode, useState } from 'react';
import { download } from '@/data/api';
import { useServerChange } from '@/data/api-query';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { saveFile } from '@/platform/files';
import { ErrorBanner } from '@/ui/banner';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { LanguageSheet, NameSheet, PasswordSheet } from './profile-sheets';

const SHEETS = { name: NameSheet, password: PasswordSheet, language: LanguageSheet };

export function Settings({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const t = useWords('account');
  const language = useLanguage();
  const [open, setOpen] = useState<keyof typeof SHEETS>();
  const ownData = useServerChange(async () => saveFile(await download(exportOwnData)));
  const OpenSheet = open && SHEETS[open];
  return (
    <>
      <Group title={t('settings')}>
        <Row
          icon={Languages}
          title={t('language')}
          value={LANGUAGE_DETAILS[language].name}
          onPress={() => setOpen('language')}
        />
        {isSignedIn && (
          <>
            <Row icon={UserPen} title={t('changeName')} onPress={() => setOpen('name')} />
            <Row icon={KeyRound} title={t('changePassword')} onPress={() => setOpen('password')} />
            <Row
              icon={Download}
              title={t('export')}
              disabled={ownData.isPending}
              onPress={() => ownData.mutate(undefined)}
            />
          </>
        )}
      </Group>
      <ErrorBanner error={ownData.error} />
      {OpenSheet && <OpenSheet onClose={() => setOpen(undefined)} />}
    </>
  );
}
