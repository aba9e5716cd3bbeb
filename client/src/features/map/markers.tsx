import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { radius, size, space } from '@/ui/tokens';
import type { MapPin } from './map-view.types';

const NAME_HEIGHT = 22;

interface PinMarkerProps {
  pin: MapPin;
  isSelected: boolean;
  isNamed: boolean;
}

export function PinMarker({ pin, isSelected, isNamed }: PinMarkerProps): ReactNode {
  const styles = useStyles();
  return (
    // The room above the disc equals the height of the name below it, which keeps the disc centred
    // on its spot.
    <View style={[styles.target, isNamed && styles.named]}>
      <View
        style={[styles.disc, pin.icon ? styles.pin : styles.dot, isSelected && styles.selected]}
      >
        {pin.icon && <Icon of={pin.icon} color="onAccent" size={isSelected ? 24 : 17} />}
      </View>
      {isNamed && (
        <View style={styles.name}>
          <Text variant="caption" color="text" bold maxScale={1.15} numberOfLines={1}>
            {pin.label}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ClusterMarker({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  const diameter = 30 + String(count).length * 6;
  return (
    <View style={styles.target}>
      <View style={[styles.disc, styles.cluster, { width: diameter, height: diameter }]}>
        <Text variant="secondary" color="accent" bold tabular maxScale={1.1}>
          {count}
        </Text>
      </View>
    </View>
  );
}

export function LocationDot(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.you}>
      <View style={styles.halo} />
      <View style={[styles.disc, styles.dot]} />
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  target: { ...centred, minWidth: size.control, minHeight: size.control },
  named: { paddingTop: NAME_HEIGHT },
  disc: {
    ...centred,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
  pin: { width: 32, height: 32 },
  dot: { width: 18, height: 18 },
  selected: { width: 44, height: 44, borderWidth: 3 },
  cluster: { backgroundColor: colors.surface, borderColor: colors.accent, borderWidth: 2.5 },
  name: {
    ...centred,
    height: NAME_HEIGHT - 2,
    marginTop: 2,
    maxWidth: 120,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  you: { ...centred, width: 40, height: 40 },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    opacity: 0.22,
  },
}));
