import { localize } from '@fishing-permits/domain/languages';
import { isOver, WATER_LINE } from '@fishing-permits/domain/pass-look';
import type { Pass } from '@fishing-permits/domain/schemas/pass';
import type { LicenseState } from '@fishing-permits/domain/validity';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/i18n/language';
import { Path, Svg } from '@/platform/svg';
import { HStack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { StateBadge } from './state-badge';

/** The top of a pass, in the list and on its own. It loses its colour when the license is over. */
export function PassHeader({ license, state }: { license: Pass; state: LicenseState }): ReactNode {
  const colors = useColors();
  const { area, product } = license.snapshot;
  const ink = isOver(state) ? 'text' : 'onAccent';
  return (
    <View style={{ backgroundColor: colors[isOver(state) ? 'separator' : 'accent'] }}>
      <HStack align="flex-start" justify="space-between" wrap style={styles.words}>
        <View style={styles.titles}>
          <Text variant="title" color={ink}>
            {area.name}
          </Text>
          <Text variant="secondary" color={ink}>
            {localize(product, useLanguage()).name}
          </Text>
        </View>
        <StateBadge state={state} />
      </HStack>
      <View aria-hidden style={styles.waterLine}>
        <Svg width="100%" height="100%" viewBox={WATER_LINE.viewBox} preserveAspectRatio="none">
          <Path d={WATER_LINE.path} fill={colors.surface} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { padding: space.lg, paddingBottom: space.sm },
  titles: { flexShrink: 1, maxWidth: '100%' },
  // Overlaps the body, so that no seam shows between them.
  waterLine: { height: 11, marginBottom: -1 },
});
