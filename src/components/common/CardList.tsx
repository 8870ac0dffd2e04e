import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';

/** A covered screen has no size, so every row would count as visible and be mounted. */
const MAX_COVERED_ROW_COUNT = 30;

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards with the app's spacing. */
export function CardList<Item extends { id: string }>(props: FlashListProps<Item>): ReactElement {
  const isFocused = useIsFocused();
  return (
    <FlashList
      keyExtractor={item => item.id}
      ItemSeparatorComponent={Separator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...props}
      data={isFocused ? props.data : props.data?.slice(0, MAX_COVERED_ROW_COUNT)}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
