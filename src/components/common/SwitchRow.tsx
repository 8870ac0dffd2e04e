import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import type { ColorToken } from '../../styles/colors';
import { RADII } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  iconColor?: ColorToken;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that a gloved thumb can hit it. */
export function SwitchRow({
  icon,
  iconColor = 'primaryStrong',
  value,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={<Icon name={icon} color={iconColor} />}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]}>
            {value && <Icon name="check" size={16} color="primaryStrong" />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.primaryStrong,
    backgroundColor: colors.primaryStrong,
  },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  checkedThumb: { backgroundColor: colors.surface },
}));
