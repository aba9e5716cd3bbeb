import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';
import type { SquaresProps } from './squares.types';

/** Black and white squares that fill their parent. */
export function Squares({ rows }: SquaresProps): ReactNode {
  const black = rows.flatMap((row, y) =>
    row.map((isBlack, x) => (isBlack ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${rows.length} ${rows.length}`}>
      <Path d={`M0 0h${rows.length}v${rows.length}H0z`} fill="white" />
      <Path d={black.join('')} fill="black" />
    </Svg>
  );
}
