import type { AreaSummary } from '@fishing-permits/domain/schemas/area';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mediaUrl } from '@/data/api';
import { regionOf } from '@/features/explore/region-of';
import { Picture } from '@/ui/picture';
import { Row } from '@/ui/row';
import { space } from '@/ui/tokens';

export function AreaRow({ area }: { area: AreaSummary }): ReactNode {
  const source = area.thumbnailUrl && mediaUrl(area.thumbnailUrl);
  return (
    <Row
      title={area.name}
      subtitle={regionOf(area)}
      href={`/areas/${area.id}`}
      leading={<Picture source={source} alt="" aspectRatio={4 / 3} style={styles.thumbnail} />}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 64, borderRadius: space.sm } });
