import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { SPACING } from '../../styles/theme';

/** Chips wrap, or scroll in one line on a short screen or above a card. Put the most urgent first. */
export function MapChipRow({
  hasCard,
  children,
}: {
  hasCard: boolean;
  children: ReactNode;
}): ReactElement {
  return useIsShortLayout() || hasCard ? (
    <View pointerEvents="box-none" style={styles.bleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.chips, styles.scrollContent]}
      >
        {children}
      </ScrollView>
    </View>
  ) : (
    <View pointerEvents="box-none" style={[styles.chips, styles.wrapped]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: 6 },
  wrapped: { flexWrap: 'wrap' },
  // A scroll view clips, so it reaches past the margins to hold the shadows and touch targets.
  bleed: { alignItems: 'flex-start', marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
  scrollView: { maxWidth: '100%' },
  scrollContent: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
