import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../styles/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space in its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({ gap = 'sm', style, ...columnProps }: Props): ReactElement {
  return <Column {...columnProps} gap={gap} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
