import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';
import { useAnnounce } from './use-announce';

const SHOWN_MS = 4000;
const ABOVE_BOTTOM_BARS = 96;

const ToastContext = createContext<(message: string) => void>(() => {});

/** Confirms in passing that something worked. A failure needs a banner, which stays. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string }>();
  const show = useCallback((message: string) => setToast({ message }), []);
  useAnnounce(toast?.message);

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.dock, { bottom: insets.bottom + ABOVE_BOTTOM_BARS }]}>
        {toast && (
          <View style={styles.toast}>
            <Text variant="secondary" color="surface" bold centered>
              {toast.message}
            </Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
  },
}));
