import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { restartPage } from '@/platform/page';
import { Failure } from '@/ui/states';
import { useColors } from '@/ui/theme';

/** Stands in for the whole app after an error, so it leans on no provider or navigator. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const colors = useColors();
  return (
    <View role="main" style={{ flex: 1, backgroundColor: colors.background }}>
      <Failure error={error} onRetry={() => void retry().then(restartPage)} />
    </View>
  );
}
