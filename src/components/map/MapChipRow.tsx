import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';

/** One line of chips, which scrolls when it overflows. Put the most urgent first. */
export function MapChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View pointerEvents="box-none" style={styles.bleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // A scroll view clips, so it reaches past the margins to hold the shadows and touch targets.
  bleed: { alignItems: 'flex-start', marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
  scrollView: { maxWidth: '100%' },
  chips: { columnGap: 6, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
