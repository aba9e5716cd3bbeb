import type { Species } from '@fishing-permits/domain/schemas/guides';
import type { ReactNode } from 'react';
import { mediaUrl } from '@/data/api';
import { Picture } from '@/ui/picture';

const BUNDLED = /^(\/media\/species\/[\w-]+)\.webp$/;
const MAX_SMALL_WIDTH = 120;

/** A bundled illustration has a small copy beside it. The operator's own picture has one size. */
export function smallPictureOf(imageUrl: string): string {
  return imageUrl.replace(BUNDLED, '$1-small.webp');
}

interface SpeciesPictureProps {
  species: Pick<Species, 'imageUrl'>;
  /** Without a width it fills its parent. */
  width?: number;
  alt?: string;
}

export function SpeciesPicture({ species, width, alt = '' }: SpeciesPictureProps): ReactNode {
  const isSmall = width !== undefined && width <= MAX_SMALL_WIDTH;
  const source = mediaUrl(isSmall ? smallPictureOf(species.imageUrl) : species.imageUrl);
  return <Picture source={source} alt={alt} aspectRatio={2} fit="contain" style={{ width }} />;
}
