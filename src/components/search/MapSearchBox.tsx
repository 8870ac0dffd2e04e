import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPanel } from '../../hooks/useOpenPanel';
import { createThemedStyles } from '../../hooks/useTheme';
import { FLOATING_SHADOW, RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MAP_CONTROL_SIZE } from '../map/MapControlButton';

/** The narrowest box that holds the full label at 130% text. */
const FULL_LABEL_MIN_WIDTH = 210;

export function MapSearchBox(): ReactElement {
  const { t } = useTranslation();
  const openPanel = useOpenPanel();
  const styles = useStyles();
  const [width, setWidth] = useState(Infinity);
  return (
    <Touchable
      aria-label={t('search.box')}
      onPress={() => openPanel('Search')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.box}
    >
      <Icon name="magnify" color="onSurfaceVariant" />
      <AppText color="onSurfaceVariant" numberOfLines={1} style={styles.label}>
        {t(width < FULL_LABEL_MIN_WIDTH ? 'search.title' : 'search.box')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    height: MAP_CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flex: 1 },
}));
