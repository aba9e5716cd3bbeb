import type { AreaFile } from '@fishing-permits/domain/schemas/area';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { IconButton } from '@/ui/button';
import { Group } from '@/ui/group';
import { Icon } from '@/ui/icon';
import { VStack } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { useAnnounce } from '@/ui/use-announce';
import { useDownload } from './use-download';

const LOOKS = {
  absent: { icon: Download, iconColor: 'accent', color: 'secondaryText' },
  downloading: { icon: Download, iconColor: 'secondaryText', color: 'secondaryText' },
  kept: { icon: CircleCheck, iconColor: 'valid', color: 'valid' },
  failed: { icon: RotateCw, iconColor: 'danger', color: 'danger' },
} as const;

export function AreaFiles({ files }: { files: AreaFile[] }): ReactNode {
  const t = useWords('area');
  const [error, setError] = useState<unknown>(null);
  if (files.length === 0) return null;
  return (
    <VStack gap="sm">
      <Group title={t('files')}>
        {files.map((file) => (
          <FileRow key={file.id} file={file} onOutcome={setError} />
        ))}
      </Group>
      <ErrorBanner error={error} />
    </VStack>
  );
}

interface FileRowProps {
  file: AreaFile;
  /** Told why opening or removing failed, or null when it worked. */
  onOutcome: (error: unknown) => void;
}

function FileRow({ file, onOutcome }: FileRowProps): ReactNode {
  const t = useWords('area');
  const format = useFormat();
  const styles = useStyles();
  const { state, start, open, remove } = useDownload(file);
  const { title, sizeBytes } = file;
  const { icon, iconColor, color } = LOOKS[state.step];
  const attempt = (action: () => Promise<void>) => (): void =>
    void action().then(() => onOutcome(null), onOutcome);

  const receivedBytes = state.step === 'downloading' ? state.receivedBytes : 0;
  const percent = Math.min(100, Math.floor((100 * receivedBytes) / (sizeBytes || 1)));
  const status = {
    absent: `${file.mimeType.replace(/^.*\//, '').toUpperCase()} · ${format.fileSize(sizeBytes)}`,
    downloading: t('downloading', { percent }),
    kept: t('kept'),
    failed: t('failed'),
  }[state.step];
  useAnnounce(state.step === 'failed' ? status : undefined);

  return (
    <View style={styles.row}>
      <Tappable
        aria-label={`${t(state.step === 'kept' ? 'open' : 'download', { title })}, ${status}`}
        feedback="fill"
        onPress={state.step === 'kept' ? attempt(open) : start}
        style={styles.main}
      >
        <Icon of={icon} color={iconColor} />
        <VStack gap="xs" grow>
          <Text>{title}</Text>
          <Text variant="secondary" color={color} tabular aria-live="polite">
            {status}
          </Text>
          {state.step === 'downloading' && (
            <View style={styles.track}>
              <View style={[styles.progress, { width: `${percent}%` }]} />
            </View>
          )}
        </VStack>
      </Tappable>
      {state.step === 'downloading' && (
        <IconButton label={t('cancel', { title })} icon={X} onPress={state.cancel} />
      )}
      {state.step === 'kept' && (
        <IconButton label={t('remove', { title })} icon={Trash} onPress={attempt(remove)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  track: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.fill },
  progress: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
