import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsSharing } from '../../hooks/useSharingStatus';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII } from '../../styles/theme';

/** A dot on the Buddies tab, so that sharing shows on every tab. */
export function SharingIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  return useIsSharing() ? (
    <View role="img" aria-label={t('sharing.indicator')} style={styles.dot} />
  ) : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    top: 2,
    right: 8,
    width: 11,
    height: 11,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.safety,
  },
}));
