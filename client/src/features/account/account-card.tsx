import type { Profile } from '@fishing-permits/domain/schemas/profile';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { HStack, VStack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { radius, size, space } from '@/ui/tokens';

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const styles = useStyles();
  const [initial] = profile.displayName.toUpperCase();
  return (
    <Card>
      <HStack gap="lg">
        <View aria-hidden style={styles.disc}>
          <Text variant="title" color="accent" maxScale={1}>
            {initial}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="title">{profile.displayName}</Text>
          <Text variant="secondary">{profile.email}</Text>
        </View>
      </HStack>
    </Card>
  );
}

export function GuestCard(): ReactNode {
  const t = useWords('account');
  const styles = useStyles();
  return (
    <Card>
      <Text variant="title" heading={2}>
        {t('guestTitle')}
      </Text>
      <Text color="secondaryText">{t('guestMessage')}</Text>
      <VStack gap="sm" style={styles.buttons}>
        <Button label={t('signIn')} href="/sign-in" />
        <Button variant="tinted" label={t('createAccount')} href="/sign-up" />
      </VStack>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: size.mainButton,
    height: size.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1 },
  buttons: { paddingTop: space.sm },
}));
