import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ConfirmProvider } from './confirm';
import { Dialog, type DialogProps } from './dialog';

/** Rises from the bottom of a phone, and sits in the middle of a wide window. Render it to open it. */
export function Sheet({ children, ...dialog }: DialogProps): ReactNode {
  // A modal would otherwise stay on top of the screen that one of its links opened.
  if (!useIsFocused()) return null;
  return (
    <Dialog {...dialog}>
      {/* iOS shows a second modal only from within the first. */}
      <ConfirmProvider>{children}</ConfirmProvider>
    </Dialog>
  );
}
