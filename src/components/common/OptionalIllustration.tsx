import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import type { IconName } from './Icon';
import { RIDGE_ASPECT_RATIO, RidgeIllustration } from './RidgeIllustration';

const MIN_WIDTH = 160;

/** Fits the drawing in a column's free height, and is empty when it would be under `MIN_WIDTH`. */
export function OptionalIllustration({ icon }: { icon: IconName }): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const fittedWidth = Math.min(width, (height - SPACING.sm) * RIDGE_ASPECT_RATIO);
  return (
    <View onLayout={event => setSize(event.nativeEvent.layout)} style={styles.frame}>
      {fittedWidth >= MIN_WIDTH && (
        <View style={styles.overlay}>
          <RidgeIllustration icon={icon} width={fittedWidth} />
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
