import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII } from '../../styles/theme';

/** A bordered surface with no padding of its own. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
}));
