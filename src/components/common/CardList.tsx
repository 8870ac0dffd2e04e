import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards with the app's spacing. */
export function CardList<Item extends { id: string }>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyExtractor={item => item.id}
      ItemSeparatorComponent={Separator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
