import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WIND_DIRECTIONS, type WindDirection } from '../../domain/point';
import { getWindBearingDeg } from '../../domain/wind';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { toRadians } from '../../utils/geodesy';
import { Icon } from '../common/Icon';
import { WindDirectionButton } from './WindDirectionButton';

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
          <WindDirectionButton
            key={direction}
            direction={direction}
            isSelected={direction === value}
            onSelect={onChange}
            style={[styles.direction, position]}
          />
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
  direction: { position: 'absolute' },
}));
