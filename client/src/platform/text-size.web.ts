import { useMemo } from 'react';

const DEFAULT_ROOT_PX = 16;

export function scalable(points: number, maxScale?: number): string {
  const rem = `${points / DEFAULT_ROOT_PX}rem`;
  return maxScale ? `min(${rem}, ${points * maxScale}px)` : rem;
}

export function useTextScale(): number {
  return useMemo(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX,
    [],
  );
}
