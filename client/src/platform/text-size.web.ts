const DEFAULT_ROOT_PX = 16;

export function scalable(points: number, maxScale?: number): string {
  const rem = `${points / DEFAULT_ROOT_PX}rem`;
  return maxScale ? `min(${rem}, ${points * maxScale}px)` : rem;
}

let textScale: number | undefined;

/** Read once, since it makes the browser work out the page's styles and every row asks. */
function readTextScale(): number {
  return (textScale ??=
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX);
}

export const useTextScale = readTextScale;
