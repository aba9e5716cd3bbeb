import { listCatalogue } from '@fishing-permits/domain/catalogue-list';
import type { AreaSummary } from '@fishing-permits/domain/schemas/area';
import type { Point } from '@fishing-permits/domain/schemas/fields';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSpecies } from '@/data/catalogue';
import { AreaCard } from '@/features/explore/area-card';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { space } from '@/ui/tokens';

interface PinSheetProps {
  area: AreaSummary;
  position: Point | null;
  onClose: () => void;
}

export function PinSheet({ area, position, onClose }: PinSheetProps): ReactNode {
  const t = useWords('map');
  const species = useSpecies();
  const [listed] = useMemo(() => listCatalogue([area], species ?? []).areas, [area, species]);
  return (
    <Sheet
      title={t('fishingArea')}
      onClose={onClose}
      actions={<Button label={t('viewArea')} href={`/areas/${area.id}`} />}
    >
      <View style={styles.card}>
        {listed && <AreaCard area={listed} position={position} compact={false} />}
      </View>
    </Sheet>
  );
}

// A card brings the margin that it needs in a grid.
const styles = StyleSheet.create({ card: { margin: -space.md / 2 } });
