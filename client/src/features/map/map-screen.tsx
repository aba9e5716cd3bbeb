import { type Bounds, SWEDEN } from '@fishing-permits/domain/geo';
import Fish from 'lucide-react-native/icons/fish';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinSearch from 'lucide-react-native/icons/map-pin-search';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAreas } from '@/data/catalogue';
import { useWords } from '@/i18n/use-words';
import { useLocation } from '@/platform/location';
import type { CanvasCamera, Region } from '@/platform/map/canvas.types';
import { IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { size, space } from '@/ui/tokens';
import { FloatingButton } from './floating-button';
import { MapNotice } from './map-notice';
import { MapView } from './map-view';
import { PinSheet } from './pin-sheet';
import { RegionSheet } from './region-sheet';
import { useGoToUser } from './use-go-to-user';
import { useOutlinedAreas } from './use-outlined-areas';
import { WhereAmISheet } from './where-am-i-sheet';

/** With some sea below Skåne, where the buttons lie on a phone. */
const OPENING_VIEW: Bounds = [SWEDEN[0], SWEDEN[1] - 1, SWEDEN[2], SWEDEN[3]];

type OpenSheet = { kind: 'pin'; areaId: string } | { kind: 'region' | 'whereAmI' };

const NONE: never[] = [];

export function MapScreen(): ReactNode {
  const t = useWords('map');
  const stored = useAreas();
  const areas = stored ?? NONE;
  const fix = useLocation();
  const camera = useRef<CanvasCamera>(null);
  const [region, setRegion] = useState<Region>();
  const [sheet, setSheet] = useState<OpenSheet>();
  const { hasAsked, goToUser } = useGoToUser(camera, fix.position, region !== undefined);
  const outlined = useOutlinedAreas(areas, region) ?? NONE;

  const pins = useMemo(
    () => areas.map(({ id, name, center }) => ({ id, label: name, icon: Fish, ...center })),
    [areas],
  );
  const shapes = useMemo(
    () => outlined.map(({ boundary }) => ({ geometry: boundary })),
    [outlined],
  );
  const selected = sheet?.kind === 'pin' ? areas.find(({ id }) => id === sheet.areaId) : undefined;
  const close = (): void => setSheet(undefined);

  return (
    <Screen tab compact scroll={false} width="full" title={t('tabs.map')}>
      <MapView
        ref={camera}
        label={t('mapOfWaters')}
        bounds={OPENING_VIEW}
        clustered
        pins={pins}
        shapes={shapes}
        position={fix.position}
        selectedPinId={selected?.id}
        controls={
          <IconButton floating icon={LocateFixed} label={t('locateMe')} onPress={goToUser} />
        }
        onPinPress={(areaId) => setSheet({ kind: 'pin', areaId })}
        onRegionChange={setRegion}
      />
      <View style={styles.top}>
        <MapNotice areaCount={stored?.length} location={fix.status} hasAsked={hasAsked} />
        {region && areas.length > 0 && (
          <FloatingButton
            icon={Search}
            label={t('searchRegion')}
            onPress={() => setSheet({ kind: 'region' })}
          />
        )}
      </View>
      <View style={styles.bottom}>
        <FloatingButton
          icon={MapPinSearch}
          label={t('whereAmI')}
          onPress={() => {
            goToUser();
            setSheet({ kind: 'whereAmI' });
          }}
        />
      </View>

      {selected && <PinSheet area={selected} position={fix.position} onClose={close} />}
      {sheet?.kind === 'whereAmI' && <WhereAmISheet areas={areas} fix={fix} onClose={close} />}
      {sheet?.kind === 'region' && region && (
        <RegionSheet
          areas={areas}
          outlined={outlined}
          region={region}
          onShowSweden={() => {
            close();
            camera.current?.fit(OPENING_VIEW);
          }}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.readingWidth,
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'box-none',
  },
  bottom: {
    position: 'absolute',
    left: space.md,
    right: size.control + space.xl,
    bottom: space.xxl,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
});
