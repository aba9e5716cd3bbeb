import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/i18n/use-words';
import { IconButton } from './button';
import { Layer } from './layer';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';
import { useIsWide } from './use-is-wide';

export interface DialogProps {
  title: string;
  /** Called for the close button, a tap outside, Escape and Android's back. */
  onClose: () => void;
  /** Stays below the content while that scrolls. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a sheet or a question. */
export function Dialog({ title, onClose, actions, children }: DialogProps): ReactNode {
  const t = useWords('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Layer title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.stage, isWide && styles.wideStage, { paddingTop: insets.top + space.xl }]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            style={[styles.panel, isWide && styles.widePanel, { paddingBottom: insets.bottom }]}
          >
            <View style={styles.header}>
              <Text variant="title" heading={2} style={styles.title}>
                {title}
              </Text>
              <IconButton label={t('close')} icon={X} color="secondaryText" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {actions ? <View style={styles.actions}>{actions}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideStage: { justifyContent: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: `0 0 0 1px ${colors.separator}`,
  },
  widePanel: { borderRadius: radius.sheet },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
