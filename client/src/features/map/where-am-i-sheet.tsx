import type { AreaSummary } from '@fishing-permits/domain/schemas/area';
import type { Point } from '@fishing-permits/domain/schemas/fields';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactNode, useMemo } from 'react';
import { useHeldLicenses } from '@/data/kept-passes';
import { useFormat } from '@/i18n/format';
import { usePeriodWords } from '@/i18n/period-words';
import { useWords } from '@/i18n/use-words';
import { askForLocation, type Fix } from '@/platform/location';
import { Banner } from '@/ui/banner';
import { Group } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Empty, Loading } from '@/ui/states';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { AreaRow } from './area-row';
import { useWholeAreas } from './use-whole-areas';
import {
  AREA_REACH_METERS,
  areasAround,
  type Bearing,
  type Cover,
  coverAt,
  whereabouts,
} from './whereabouts';

/** GPS is seldom better than this, and an angler on the bank is always at the edge. */
const GOOD_ACCURACY_METERS = 50;

interface WhereAmIProps {
  areas: readonly AreaSummary[];
  fix: Fix;
  onClose: () => void;
}

export function WhereAmISheet({ areas, fix, onClose }: WhereAmIProps): ReactNode {
  const t = useWords('map');
  const { status, position, accuracyMeters } = fix;
  return (
    <Sheet title={t('whereAmI')} onClose={onClose}>
      {position && (
        <Answer areas={areas} position={position} accuracyMeters={accuracyMeters ?? 0} />
      )}
      {status === 'locating' && <Banner message={t('locating')} />}
      {status === 'unavailable' && (
        <Banner
          tone="warning"
          message={t('noSignal')}
          action={{ label: t('tryAgain'), onPress: askForLocation }}
        />
      )}
      {(status === 'unasked' || status === 'denied') && (
        <Empty
          icon={LocateOff}
          title={t('needsLocation')}
          message={t('needsLocationHint')}
          action={{ label: t('useLocation'), onPress: askForLocation }}
        />
      )}
    </Sheet>
  );
}

interface AnswerProps {
  areas: readonly AreaSummary[];
  position: Point;
  accuracyMeters: number;
}

function Answer({ areas, position, accuracyMeters }: AnswerProps): ReactNode {
  const t = useWords('map');
  const format = useFormat();
  const licenses = useHeldLicenses();
  const now = useNow();
  const whole = useWholeAreas(
    useMemo(() => areasAround(areas, position, AREA_REACH_METERS), [areas, position]),
  );
  const found = useMemo(() => whole && whereabouts(whole.areas, position), [whole, position]);
  if (!whole || !found || !licenses) return <Loading />;

  const { here, nearest } = found;
  const words = ({ area, edgeMeters }: Bearing): { name: string; distance: string } => ({
    name: area.name,
    distance: format.distance(edgeMeters),
  });
  const isUncertain =
    accuracyMeters > Math.max(GOOD_ACCURACY_METERS, nearest?.edgeMeters ?? Infinity);
  return (
    <VStack gap="xl">
      {here.map((bearing) => (
        <VStack key={bearing.area.id} gap="md">
          <Text variant="title" heading={3}>
            {t(bearing.isOn ? 'on' : 'beside', words(bearing))}
          </Text>
          <CoverBanner cover={coverAt(bearing.area, licenses, now)} />
          <Group>
            <AreaRow area={bearing.area} />
          </Group>
        </VStack>
      ))}
      {here.length === 0 && (
        <VStack gap="md">
          <Text variant="title" heading={3}>
            {t('atNone')}
          </Text>
          {nearest && <Text>{t('nearest', words(nearest))}</Text>}
          {nearest && (
            <Group>
              <AreaRow area={nearest.area} />
            </Group>
          )}
        </VStack>
      )}
      {isUncertain && (
        <Banner
          tone="warning"
          message={t('uncertain', { distance: format.distance(accuracyMeters) })}
        />
      )}
      {(!whole.isComplete || areas.length === 0) && (
        <Banner tone="warning" message={t('incomplete')} />
      )}
    </VStack>
  );
}

function CoverBanner({ cover }: { cover: Cover }): ReactNode {
  const t = useWords('map');
  const periodWords = usePeriodWords();
  if (!('license' in cover))
    return (
      <Banner
        tone={cover.kind === 'notSold' ? 'neutral' : 'warning'}
        message={t(`cover.${cover.kind}`)}
      />
    );
  const { kind, license } = cover;
  const time = periodWords(license)[kind === 'upcoming' ? 'from' : 'to'];
  return (
    <Banner
      tone={kind === 'covered' ? 'valid' : 'warning'}
      message={kind === 'closed' ? t('cover.closed') : t(`cover.${kind}`, { time })}
      action={{ label: t('showLicense'), href: `/licenses/${license.id}` }}
    />
  );
}
