import MapIcon from 'lucide-react-native/icons/map';
import { Component, lazy, type ReactNode, Suspense } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Empty, Loading } from '@/ui/states';
import { themedStyles } from '@/ui/theme';
import type { MapViewProps } from './map-view.types';

const LoadedMap = lazy(async () => ({ default: (await import('./loaded-map')).LoadedMap }));

/** The app's one map. It fills its parent, and fetches MapLibre only when it is first shown. */
export function MapView(props: MapViewProps): ReactNode {
  const t = useWords('map');
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Fallback to={<Empty icon={MapIcon} title={t('cannotShow')} message={t('cannotShowHint')} />}>
        <Suspense fallback={<Loading />}>
          <LoadedMap {...props} />
        </Suspense>
      </Fallback>
    </View>
  );
}

/** A browser without WebGL loses the map, but not the page around it. */
class Fallback extends Component<{ to: ReactNode; children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? this.props.to : this.props.children;
  }
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.fill },
}));
