import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../domain/buddies/member';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';

interface Props {
  name: string;
  state: 'current' | 'stale' | 'hidden' | 'sos';
}

export function BuddyAvatar({ name, state }: Props): ReactElement {
  const { colors } = useTheme();
  if (state === 'sos') {
    return <IconBadge icon="alarm-light" color="onSos" fill="sos" />;
  }
  if (state === 'hidden') {
    return <IconBadge icon="eye-off-outline" color="surface" fill="onSurfaceVariant" />;
  }
  const isCurrent = state === 'current';
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isCurrent
          ? { backgroundColor: colors.safety }
          : { backgroundColor: colors.surfaceVariant, borderWidth: 2, borderColor: colors.outline },
      ]}
    >
      <AppText
        variant="labelStrong"
        color={isCurrent ? 'onSafety' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.15}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
