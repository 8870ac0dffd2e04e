import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDragResponder } from '../../hooks/useDragResponder';
import { createThemedStyles } from '../../hooks/useTheme';
import { FLOATING_SHADOW, RADII, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { moveCorner, type Corner, type PixelRectangle } from '../../utils/pixelRectangle';
import { HandleTarget } from '../map/HandleTarget';

interface Props {
  corner: Corner;
  rectangle: PixelRectangle;
  limits: PixelRectangle;
  onChange(rectangle: PixelRectangle): void;
}

/** Screen readers use the size buttons instead. */
export function CornerHandle({ corner, rectangle, limits, onChange }: Props): ReactElement {
  const styles = useStyles();
  const responderProps = useDragResponder(
    () => (deltaX, deltaY) => onChange(moveCorner(rectangle, corner, deltaX, deltaY, limits)),
  );
  return (
    <HandleTarget
      {...responderProps}
      testID={`handle-${corner.yEdge}-${corner.xEdge}`}
      style={[styles.target, { left: rectangle[corner.xEdge], top: rectangle[corner.yEdge] }]}
    >
      <View style={styles.handle} />
    </HandleTarget>
  );
}

const useStyles = createThemedStyles(({ colors, mapColors }) => ({
  target: { position: 'absolute', margin: -TOUCH_TARGET_SIZE / 2 },
  handle: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: mapColors.band,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
}));
