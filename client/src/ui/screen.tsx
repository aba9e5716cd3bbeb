import { type Href, useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/i18n/use-words';
import { setPageTitle } from '@/platform/page';
import { HStack, VStack } from './layout';
import { goBack, ScreenBar } from './screen-bar';
import { Text } from './text';
import { themedStyles } from './theme';
import { size, space } from './tokens';

/** What the app has to say at the top of whichever screen is showing. */
export const ScreenNotice = createContext<ReactNode>(null);

const MAX_WIDTHS = { reading: size.readingWidth, page: size.pageWidth, full: '100%' } as const;

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has no way back, and its bar keeps clear of the home indicator. */
  tab?: boolean;
  /** Where Back leads when a link opened the app here. */
  backTo?: Href;
  /** For a screen in a `Layer`. Back calls it, and the page keeps its title. */
  onClose?: () => void;
  /** Puts the title in the bar, in place of a large one. A tab then shows none. */
  compact?: boolean;
  /** Beside the title, such as an icon button. */
  accessory?: ReactNode;
  /** Runs from edge to edge above the title: a carousel, a verdict. */
  hero?: ReactNode;
  /** Stays in a bar at the bottom, above the keyboard. */
  actions?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  /** False when the content scrolls by itself, as a list or a map does. It then gets no padding. */
  scroll?: boolean;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  tab = false,
  backTo,
  onClose,
  compact = false,
  accessory,
  hero,
  actions,
  width = 'reading',
  scroll = true,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const t = useWords('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = use(ScreenNotice);
  const isFocused = useIsFocused();
  const [titleBottom, setTitleBottom] = useState(Infinity);
  const [isTitleAway, setIsTitleAway] = useState(false);

  const namesPage = isFocused && !onClose;
  useEffect(() => {
    if (namesPage) setPageTitle(`${title} · ${t('appName')}`);
  }, [namesPage, title, t]);

  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const bottomInset = tab ? 0 : insets.bottom;
  const top = (
    <View style={column} onLayout={({ nativeEvent }) => setTitleBottom(nativeEvent.layout.height)}>
      {hero}
      {!compact && (
        <HStack style={[styles.titles, (tab || hero !== undefined) && styles.titlesFirst]}>
          <VStack gap="xs" grow>
            <Text variant="largeTitle" heading={1}>
              {title}
            </Text>
            {subtitle ? <Text color="secondaryText">{subtitle}</Text> : null}
          </VStack>
          {tab && accessory}
        </HStack>
      )}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        role="main"
        aria-label={tab && compact ? title : undefined}
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {isFocused && notice}
        {!tab && (
          <View style={column}>
            <ScreenBar
              title={compact || isTitleAway ? title : undefined}
              isHeading={compact}
              onBack={onClose ?? (() => goBack(backTo))}
              accessory={accessory}
            />
          </View>
        )}
        {scroll ? (
          <Scroller
            onRefresh={onRefresh}
            onOffset={(offset) => setIsTitleAway(offset > titleBottom - space.lg)}
          >
            {top}
            <View
              style={[
                column,
                styles.content,
                compact && styles.titlesFirst,
                { paddingBottom: space.xxl + (actions ? 0 : bottomInset) },
              ]}
            >
              {children}
            </View>
          </Scroller>
        ) : (
          <>
            {top}
            <View style={[column, styles.fill, { paddingBottom: actions ? 0 : bottomInset }]}>
              {children}
            </View>
          </>
        )}
        {actions ? (
          <View style={[styles.actionBar, { paddingBottom: Math.max(bottomInset, space.md) }]}>
            <View style={[styles.column, styles.actions]}>{actions}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScrollerProps extends Pick<ScreenProps, 'onRefresh' | 'children'> {
  onOffset: (offset: number) => void;
}

function Scroller({ onRefresh, onOffset, children }: ScrollerProps): ReactNode {
  const styles = useStyles();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    const stop = (): void => setIsRefreshing(false);
    setIsRefreshing(true);
    onRefresh?.().then(stop, stop);
  };
  return (
    <ScrollView
      // Lets a keyboard scroll a page that holds nothing to focus.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrolled}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => onOffset(nativeEvent.contentOffset.y)}
      refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  titles: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  titlesFirst: { paddingTop: space.lg },
  content: { flexGrow: 1, gap: space.xl, paddingHorizontal: space.lg },
  actionBar: {
    paddingTop: space.md,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  actions: { maxWidth: size.readingWidth, gap: space.sm, paddingHorizontal: space.lg },
}));
