import type { Area, AreaSummary } from '@fishing-permits/domain/schemas/area';
import { useEffect, useState } from 'react';
import { readAreas } from '@/data/catalogue';

const LOOK_AGAIN_MS = 2000;

interface WholeAreas {
  areas: Area[];
  /** False while the sync, which brings outlines last, still owes some of them. */
  isComplete: boolean;
}

/**
 * Reads the stored areas for `summaries`, with their outlines. It keeps its last answer until the
 * next is ready.
 */
export function useWholeAreas(
  summaries: readonly AreaSummary[] | undefined,
): WholeAreas | undefined {
  const [whole, setWhole] = useState<WholeAreas>();
  const key = summaries
    ?.map(({ id }) => id)
    .sort()
    .join();

  useEffect(() => {
    if (key === undefined) return undefined;
    const ids = key.split(',').filter(Boolean);
    let isCurrent = true;
    async function read(): Promise<void> {
      if (!isCurrent) return;
      const areas = await readAreas(ids);
      const isComplete = areas.length === ids.length;
      if (isCurrent) setWhole({ areas, isComplete });
      if (!isComplete) setTimeout(() => void read(), LOOK_AGAIN_MS);
    }
    void read();
    return () => {
      isCurrent = false;
    };
  }, [key]);

  return whole;
}
