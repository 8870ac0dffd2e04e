import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../styles/theme';

/** A full-size touch target around a small draggable handle. */
export function HandleTarget({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.target, style]} />;
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
