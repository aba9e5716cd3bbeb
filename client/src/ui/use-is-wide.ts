import { useWindowDimensions } from 'react-native';
import { size } from './tokens';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideWindow;
}
