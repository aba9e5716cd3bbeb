import { Image } from 'expo-image';
import { useEffect } from 'react';
import { mediaUrl } from '@/data/api';
import { useArticles, useSpecies } from '@/data/catalogue';
import { useIsOnline } from '@/data/sync-status';
import { smallPictureOf } from '@/features/species/species-picture';

/** Long enough for the first screen and its own pictures to have loaded. */
const WAIT_MS = 8000;

const kept = new Set<string>();

async function keep(paths: string[], signal: AbortSignal): Promise<void> {
  for (const path of paths) {
    if (signal.aborted) return;
    if (!kept.has(path) && (await Image.prefetch(mediaUrl(path), 'disk'))) kept.add(path);
  }
}

/** Fetches the guides' pictures one by one into the device's cache, so that they show offline. */
export function useKeepGuidePictures(): void {
  const species = useSpecies();
  const articles = useArticles();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || !species || !articles) return undefined;
    const paths = [
      ...species.map(({ imageUrl }) => smallPictureOf(imageUrl)),
      ...[...species, ...articles].flatMap(({ imageUrl }) => imageUrl ?? []),
    ];
    const leaving = new AbortController();
    const timer = setTimeout(() => void keep(paths, leaving.signal), WAIT_MS);
    return () => {
      clearTimeout(timer);
      leaving.abort();
    };
  }, [species, articles, isOnline]);
}
