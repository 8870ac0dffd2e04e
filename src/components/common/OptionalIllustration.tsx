import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import type { IconName } from './Icon';
import { RIDGE_ASPECT_RATIO, RidgeIllustration } from './RidgeIllustration';

/** Takes a column's free height, and is empty when the drawing does not fit in it. */
export function OptionalIllustration({ icon }: { icon: IconName }): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <View onLayout={event => setSize(event.nativeEvent.layout)} style={styles.frame}>
      {height >= width / RIDGE_ASPECT_RATIO + SPACING.sm && (
        <View style={styles.overlay}>
          <RidgeIllustration icon={icon} width={width} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  // Out of the flow, so that the drawing does not change the measured height.
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
