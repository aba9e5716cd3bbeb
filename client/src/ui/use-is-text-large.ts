import { useTextScale } from '@/platform/text-size';

/** Whether words need the room that icons and badges take beside them. */
export function useIsTextLarge(): boolean {
  return useTextScale() > 1.3;
}
