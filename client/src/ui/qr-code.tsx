import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { encode } from 'uqr';
import { Squares } from '@/platform/squares';
import { radius } from './tokens';

/** The clear margin that the QR standard asks for, in modules. */
const QUIET_ZONE = 4;

interface QrCodeProps {
  value: string;
  label: string;
  maxSize?: number;
}

/** Black on white in every theme, since scanners expect it. */
export const QrCode = memo(({ value, label, maxSize = 360 }: QrCodeProps): ReactNode => (
  <View role="img" accessible aria-label={label} style={[styles.frame, { maxWidth: maxSize }]}>
    <View style={styles.square}>
      <Squares rows={encode(value, { ecc: 'M', border: QUIET_ZONE }).data} />
    </View>
  </View>
));

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center', borderRadius: radius.group, overflow: 'hidden' },
  square: { aspectRatio: 1 },
});
