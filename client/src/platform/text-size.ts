import { useWindowDimensions } from 'react-native';

/** A length that follows the reader's text size. A phone scales text by itself. */
export function scalable(points: number, _maxScale?: number): number {
  return points;
}

/** How much the reader has enlarged text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
