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

interface RowProps extends Props {
  /** Moves a child that does not fit to the next line. */
  isWrapping?: boolean;
}

export function Row({ gap = 'sm', isWrapping, style, ...columnProps }: RowProps): ReactElement {
  return (
    <Column {...columnProps} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
