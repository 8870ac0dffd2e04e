import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useIsTabletLayout } from '../../hooks/useIsTabletLayout';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createThemedStyles } from '../../hooks/useTheme';
import { FLOATING_SHADOW, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const CHIP_GAP = 6;
const SCROLL_TAB_WIDTH = 28;

interface Props {
  /** Comes first, and does not scroll. */
  pinnedChip?: ReactNode;
  /** The row scrolls to its start when this value changes. */
  scrollResetKey?: unknown;
  children: ReactNode;
}

function ScrollingChipRow({ pinnedChip, scrollResetKey, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [chipsWidth, setChipsWidth] = useState(0);
  const [offsetX, setOffsetX] = useState(0);
  const overflowWidth = chipsWidth - SPACING.md - rowWidth;
  const isOverflowing = overflowWidth > 0;
  const isAtEnd = offsetX >= overflowWidth + SCROLL_TAB_WIDTH;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [scrollResetKey]);

  function scrollByPage(): void {
    const x = isAtEnd ? 0 : offsetX + rowWidth / 2;
    scrollViewRef.current?.scrollTo({ x, animated });
  }

  return (
    <View pointerEvents="box-none" style={styles.bleed}>
      {pinnedChip && <View style={styles.pinnedChip}>{pinnedChip}</View>}
      <View
        pointerEvents="box-none"
        onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
        style={styles.viewport}
      >
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={100}
          onScroll={event => setOffsetX(event.nativeEvent.contentOffset.x)}
          style={styles.scrollView}
          contentContainerStyle={isOverflowing && styles.overflowingContent}
        >
          <View
            onLayout={event => setChipsWidth(event.nativeEvent.layout.width)}
            style={[styles.line, !!pinnedChip && styles.lineAfterPinnedChip]}
          >
            {children}
          </View>
        </ScrollView>
      </View>
      {isOverflowing && (
        <Touchable
          aria-label={t(isAtEnd ? 'map.showFirstChips' : 'map.showMoreChips')}
          onPress={scrollByPage}
          style={styles.scrollTarget}
        >
          <View style={styles.scrollTab}>
            <Icon name={isAtEnd ? 'chevron-left' : 'chevron-right'} color="primaryStrong" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

/** The chips wrap on a tablet, and are one line that scrolls on a phone. Put the most urgent first. */
export function MapChipRow(props: Props): ReactElement {
  const styles = useStyles();
  return useIsTabletLayout() ? (
    <View pointerEvents="box-none" style={styles.wrappedLines}>
      {props.pinnedChip}
      {props.children}
    </View>
  ) : (
    <ScrollingChipRow {...props} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A scroll view clips, so it reaches past the margins to hold the shadows and touch targets.
  bleed: { flexDirection: 'row', marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
  pinnedChip: {
    marginLeft: SPACING.md,
    // With no gap, the end of a scrolled chip would read as part of the pinned one.
    marginRight: CHIP_GAP,
    paddingVertical: SPACING.sm,
  },
  viewport: { flex: 1, alignItems: 'flex-start' },
  scrollView: { maxWidth: '100%' },
  overflowingContent: { paddingRight: SCROLL_TAB_WIDTH },
  line: {
    flexDirection: 'row',
    columnGap: CHIP_GAP,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  lineAfterPinnedChip: { paddingLeft: 0 },
  wrappedLines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP, rowGap: SPACING.sm },
  scrollTarget: {
    position: 'absolute',
    top: SPACING.xs,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  // Taller than a chip, so that the chips appear to slide under it.
  scrollTab: {
    width: SCROLL_TAB_WIDTH,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.input,
    borderBottomLeftRadius: RADII.input,
    backgroundColor: colors.primaryContainer,
    boxShadow: FLOATING_SHADOW,
  },
}));
