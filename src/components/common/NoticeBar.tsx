import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { FLOATING_SHADOW, FORM_MAX_WIDTH, RADII, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SlideInView } from './SlideInView';

/** Shows the notice store's text above every screen, clear of the keyboard and the bottom buttons. */
export function NoticeBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const text = useAppStore('notices', state => state.text);
  const dismissNotice = useAppStore('notices', state => state.dismissNotice);
  if (!text) {
    return null;
  }
  return (
    <View pointerEvents="box-none" style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <SlideInView role="alert" aria-live="assertive" style={styles.bar}>
        <AppText variant="label" style={styles.text}>
          {text}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={dismissNotice} />
      </SlideInView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: SPACING.md, right: SPACING.md, alignItems: 'center' },
  bar: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
}));
