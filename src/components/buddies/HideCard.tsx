import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useSharingStatus } from '../../hooks/useSharingStatus';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII } from '../../styles/theme';
import { SwitchRow } from '../common/SwitchRow';

export function HideCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isHidden, setHidden } = useAppStore('sharing', state => state);
  const status = useSharingStatus();
  return (
    <View style={styles.hideCard}>
      <SwitchRow
        icon="eye-off-outline"
        iconColor="safetyStrong"
        title={t('sharing.hide')}
        subtitle={t(`sharing.states.${status}`)}
        value={isHidden}
        onChange={setHidden}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hideCard: { borderRadius: RADII.card, backgroundColor: colors.safetyContainer },
}));
