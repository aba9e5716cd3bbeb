import type { Verdict } from '@fishing-permits/domain/schemas/inspection';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useEffect } from 'react';
import { useWords } from '@/i18n/use-words';
import { buzz } from '@/platform/haptics';
import { Icon } from '@/ui/icon';
import { VStack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { useAnnounce } from '@/ui/use-announce';
import type { Check } from './check-code';

const LOOKS = {
  valid: { ground: 'valid', ink: 'onValid', icon: CircleCheck },
  warning: { ground: 'warningFill', ink: 'onWarningFill', icon: Clock },
  danger: { ground: 'danger', ink: 'onDanger', icon: CircleX },
} as const;

/** What a phone cannot know is amber, never red. */
function toneOf({ result, doubt }: Verdict): keyof typeof LOOKS {
  if (result === 'valid') return 'valid';
  return result === 'expired' || result === 'not_yet_valid' || doubt === 'unconfirmed'
    ? 'warning'
    : 'danger';
}

export function VerdictPanel({ check }: { check: Check }): ReactNode {
  const t = useWords('inspection');
  const colors = useColors();
  const { result, doubt, license, wasOffline } = check;
  const tone = toneOf(check);
  const { ground, ink, icon } = LOOKS[tone];
  const reason = doubt
    ? t(`doubts.${doubt}`)
    : t(result === 'wrong_org' ? 'othersCard' : 'noSuchCard');

  useAnnounce(`${t(`results.${result}`)}. ${license?.holderName ?? reason}`);
  useEffect(() => buzz(tone), [tone]);

  return (
    <VStack
      role="alert"
      gap="sm"
      align="center"
      style={{ padding: space.xl, borderRadius: radius.sheet, backgroundColor: colors[ground] }}
    >
      <Icon
        of={doubt === 'unconfirmed' ? CircleQuestionMark : icon}
        color={ink}
        size={72}
        strokeWidth={2.5}
      />
      <Text variant="largeTitle" heading={2} color={ink} centered>
        {t(`results.${result}`)}
      </Text>
      <Text variant={license ? 'title' : 'body'} color={ink} centered>
        {license?.holderName ?? reason}
      </Text>
      {wasOffline && (
        <Text color={ink} bold centered>
          {t('offlineCheck')}
        </Text>
      )}
    </VStack>
  );
}
