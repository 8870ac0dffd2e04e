import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII } from '../../styles/theme';
import { clamp } from '../../utils/clamp';

/** `progress` is 0 to 1. */
export function ProgressBar({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primaryStrong },
}));
