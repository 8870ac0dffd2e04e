import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { FLOATING_SHADOW, RADII } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { SOS_TARGET_SIZE } from './SosHoldButton';

export function SosMapButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return useAppStore('groups', state => state.activeGroupId !== null) ? (
    <Touchable onPress={() => navigation.navigate('Sos')} style={styles.button}>
      <AppText variant="button" color="onSafety" maxFontSizeMultiplier={1.15}>
        {t('sos.title')}
      </AppText>
    </Touchable>
  ) : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SOS_TARGET_SIZE,
    height: SOS_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.safety,
    boxShadow: FLOATING_SHADOW,
  },
}));
