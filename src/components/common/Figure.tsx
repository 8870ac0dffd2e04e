import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';

interface Props {
  value: string;
  unit?: string;
  caption: string;
  isSmall?: boolean;
  isDimmed?: boolean;
}

/** A live number with its unit and a caption below. */
export function Figure({ value, unit, caption, isSmall, isDimmed }: Props): ReactElement {
  const isCompact = useIsShortLayout() && !isSmall;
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
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
  // Three figures then share one line at 130% text on a small phone.
  compact: { fontSize: 22, lineHeight: 28 },
  figure: { flexGrow: 1 },
  // A nested line height would replace the figure's own on a phone.
  unit: { lineHeight: undefined },
});
