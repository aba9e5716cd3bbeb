import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceValue, useDeviceValue } from '@/data/device-value';
import { useDescribeError } from '@/i18n/describe-error';
import { useWords } from '@/i18n/use-words';
import { Tappable } from '@/ui/tappable';
import { useColors } from '@/ui/theme';
import { useToast } from '@/ui/toast';
import { radius, size, space } from '@/ui/tokens';

const favourites = deviceValue<string[]>('favourites', []);

/** Favourites belong to the device, so a guest has them too. */
export function useFavouriteIds(): string[] {
  return useDeviceValue(favourites);
}

interface FavouriteButtonProps {
  area: { id: string; name: string };
  /** Gives the button a background, for use over a picture. */
  floating?: boolean;
}

export function FavouriteButton({ area: { id, name }, floating }: FavouriteButtonProps): ReactNode {
  const t = useWords('explore');
  const colors = useColors();
  const toast = useToast();
  const describeError = useDescribeError();
  const isFavourite = useFavouriteIds().includes(id);

  function toggle(): void {
    favourites
      .update((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]))
      .catch((error: unknown) => toast(describeError(error)));
  }

  return (
    <Tappable
      role="checkbox"
      aria-checked={isFavourite}
      aria-label={t('favourite', { name })}
      onPress={toggle}
      style={styles.target}
    >
      <View aria-hidden style={[styles.disc, floating && { backgroundColor: colors.surface }]}>
        <Heart
          size={floating ? 20 : 24}
          color={colors.accent}
          fill={isFavourite ? colors.accent : 'none'}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { padding: space.sm, borderRadius: radius.pill },
});
