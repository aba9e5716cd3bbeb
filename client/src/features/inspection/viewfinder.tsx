import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { canAskFor, Scanner, useCameraPermission } from '@/platform/scanner';
import { Button, IconButton } from '@/ui/button';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

interface ViewfinderProps {
  isPaused: boolean;
  onScan: (text: string) => void;
}

/** Shows nothing when the camera is denied or missing, which leaves the manual field. */
export function Viewfinder({ isPaused, onScan }: ViewfinderProps): ReactNode {
  const t = useWords('inspection');
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [permission, askForCamera] = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const fail = (): void => setHasFailed(true);

  if (hasFailed || !permission) return null;
  if (!permission.granted) {
    return (
      canAskFor(permission) && (
        <Button
          icon={ScanLine}
          label={t('startCamera')}
          onPress={() => void askForCamera().catch(fail)}
        />
      )
    );
  }
  return (
    <View style={styles.frame}>
      {isFocused && !isPaused && <Scanner isTorchOn={isTorchOn} onScan={onScan} onFailure={fail} />}
      <View accessible role="img" aria-label={t('viewfinder')} style={styles.aim} />
      <View style={styles.torch}>
        <IconButton
          floating
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'torchOff' : 'torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    height: 280,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.group,
    backgroundColor: colors.fill,
  },
  aim: {
    width: 200,
    height: 200,
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: colors.accent,
  },
  torch: { position: 'absolute', right: space.md, bottom: space.md },
}));
