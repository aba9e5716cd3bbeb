import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { encode } from 'uqr';
import { Path, Svg } from '@/platform/svg';
import { radius } from './tokens';

/** The clear margin that the QR standard asks for, in modules. */
const QUIET_ZONE = 4;

interface QrCodeProps {
  value: string;
  label: string;
  maxSize?: number;
}

/** Black on white in both themes, since scanners expect it. */
export function QrCode({ value, label, maxSize = 360 }: QrCodeProps): ReactNode {
  const { size, path } = useMemo(() => {
    const code = encode(value, { ecc: 'M', border: QUIET_ZONE });
    const squares = code.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size: code.size, path: squares.join('') };
  }, [value]);
  return (
    <View role="img" accessible aria-label={label} style={[styles.frame, { maxWidth: maxSize }]}>
      <View style={styles.square}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
          <Path d={path} fill="black" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    borderRadius: radius.group,
    backgroundColor: 'white',
  },
  square: { aspectRatio: 1 },
});
