import { ofetch } from 'ofetch';
import { useEffect, useState } from 'react';
import { useSyncStatus } from '@/data/sync-status';
import type { Region } from '@/platform/map/canvas.types';

/** What a style's source and a TileJSON document have in common. */
interface TileSource {
  type?: string;
  url?: string;
  tiles?: string[];
  maxzoom?: number;
  attribution?: string;
}

export interface Tiles {
  styleUrl: string;
  credit: string;
}

const PATIENCE = { timeout: 4000, retry: 0 };

function middleTile({ center, zoom }: Region, maxZoom = 14): { z: number; x: number; y: number } {
  const z = Math.min(Math.floor(zoom), maxZoom);
  const mercator = Math.asinh(Math.tan((center.lat * Math.PI) / 180)) / Math.PI;
  return {
    z,
    x: Math.floor(((center.lon + 180) / 360) * 2 ** z),
    y: Math.floor(((1 - mercator) / 2) * 2 ** z),
  };
}

/** Rejects unless the style and the tile in the middle of `region` both arrive in time. */
async function reachTiles(styleUrl: string, region: Region): Promise<Tiles> {
  const asJson = { ...PATIENCE, responseType: 'json' } as const;
  const style = await ofetch<{ sources: Record<string, TileSource> }>(styleUrl, asJson);
  const sources = Object.values(style.sources);
  const main = sources.find(({ type }) => type === 'vector') ?? sources[0];
  const source = { ...(main?.url && (await ofetch<TileSource>(main.url, asJson))), ...main };
  const tileUrl = Object.entries(middleTile(region, source.maxzoom)).reduce(
    (url, [name, value]) => url?.replace(`{${name}}`, String(value)),
    source.tiles?.[0],
  );
  if (tileUrl) await ofetch(tileUrl, { ...PATIENCE, responseType: 'arrayBuffer' });
  const credit = (source.attribution ?? '').replace(/<[^>]*>/g, '').replaceAll('&copy;', '©');
  return { styleUrl, credit };
}

/**
 * Null until tiles are known to arrive, and again when they stop. MapLibre on a phone reports neither a
 * failed tile nor a hanging one, so this asks for a tile that the map needs anyway after each move.
 */
export function useTiles(region: Region | undefined): Tiles | null {
  const { mapStyleUrl, isOnline } = useSyncStatus();
  const [tiles, setTiles] = useState<Tiles | null>(null);

  useEffect(() => {
    if (!mapStyleUrl || !region || !isOnline) return undefined;
    let isCurrent = true;
    void reachTiles(mapStyleUrl, region)
      .catch(() => null)
      .then((reached) => isCurrent && setTiles(reached));
    return () => {
      isCurrent = false;
    };
  }, [mapStyleUrl, region, isOnline]);

  return isOnline ? tiles : null;
}
