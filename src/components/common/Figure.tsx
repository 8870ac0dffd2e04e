import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';

/** The narrowest row that holds three figures at their full size. */
const FULL_SIZE_MIN_ROW_WIDTH = 280;
const IsRowNarrowContext = createContext(false);

interface Props {
  value: string;
  unit?: string;
  caption: string;
  isSmall?: boolean;
  isDimmed?: boolean;
}

/** A live number with its unit and a caption below. */
export function Figure({ value, unit, caption, isSmall, isDimmed }: Props): ReactElement {
  const isRowNarrow = useContext(IsRowNarrowContext);
  const isCompact = (useIsShortLayout() || isRowNarrow) && !isSmall;
  return (
    <View accessible style={styles.figure}>
      <AppText
        variant={isSmall ? 'figureSmall' : 'figure'}
        color={isDimmed ? 'onSurfaceVariant' : 'onSurface'}
        maxFontSizeMultiplier={1.3}
        style={isCompact && styles.compact}
      >
        {value}
        {unit && (
          <AppText
            variant={isCompact ? 'captionStrong' : 'labelStrong'}
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.3}
            style={styles.unit}
          >{` ${unit}`}</AppText>
        )}
      </AppText>
      <AppText variant={isCompact ? 'caption' : 'label'} color="onSurfaceVariant">
        {caption}
      </AppText>
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  const [isNarrow, setIsNarrow] = useState(false);
  return (
    <View
      onLayout={event => setIsNarrow(event.nativeEvent.layout.width < FULL_SIZE_MIN_ROW_WIDTH)}
      style={styles.row}
    >
      <IsRowNarrowContext value={isNarrow}>{children}</IsRowNarrowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
  // Three figures then share one line at 130% text on a small phone.
  compact: { fontSize: 22, lineHeight: 28 },
  figure: { flexGrow: 1 },
  // A nested line height would replace the figure's own on a phone.
  unit: { lineHeight: undefined },
});
