import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WIND_DIRECTIONS, type WindDirection } from '../../domain/point';
import { getWindBearingDeg } from '../../domain/wind';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { toRadians } from '../../utils/geodesy';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** The smallest radius at which eight touch targets do not overlap. */
const RADIUS = 63;
const PADDING = 2;
const DIAMETER = 2 * (RADIUS + PADDING) + TOUCH_TARGET_SIZE;

interface Props {
  value: WindDirection | null;
  onChange(direction: WindDirection): void;
}

export function WindDial({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('wind.dial')} style={styles.dial}>
      <Icon
        name={value ? 'arrow-down-thick' : 'weather-windy'}
        size={44}
        color="primaryStrong"
        rotationDeg={value ? getWindBearingDeg(value) : 0}
      />
      {WIND_DIRECTIONS.map(direction => {
        const angle = toRadians(getWindBearingDeg(direction));
        const position = {
          left: PADDING + RADIUS * (1 + Math.sin(angle)),
          top: PADDING + RADIUS * (1 - Math.cos(angle)),
        };
        return (
          <Touchable
            key={direction}
            role="radio"
            aria-label={t(`wind.directions.${direction}`)}
            aria-checked={direction === value}
            onPress={() => onChange(direction)}
            style={[styles.direction, position, direction === value && styles.selected]}
          >
            <AppText
              variant="labelStrong"
              maxFontSizeMultiplier={1.3}
              color={direction === value ? 'onPrimary' : 'onSurface'}
            >
              {direction}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dial: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  direction: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
