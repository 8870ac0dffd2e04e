import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLandscapePhone } from '../../hooks/useIsShortLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { FORM_MAX_WIDTH, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardAvoidingScreen } from './KeyboardAvoidingScreen';
import { Row } from './Stack';

interface Props {
  title: string;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  action?: ReactNode;
  /** Buttons that stay in view above the keyboard. */
  footer?: ReactNode;
  /** Keeps the footer in view on a phone in landscape too, where it otherwise scrolls. */
  isFooterPinned?: boolean;
  /** Turn it off when the children hold a list of their own. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen above the tabs that is not a map. */
export function StackScreen({
  title,
  isModal,
  action,
  footer,
  isFooterPinned,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isFooterScrolled = useIsLandscapePhone() && isScrollable && !isFooterPinned;
  // The native `SafeAreaView` would ignore the insets that `SosBannerLayout` provides.
  const { top, right, bottom, left } = useSafeAreaInsets();
  const edgePadding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingScreen style={styles.screen}>
      <View style={[styles.screen, edgePadding]}>
        <Row gap="xs" style={[styles.column, styles.header]}>
          <IconButton
            icon={isModal ? 'close' : 'arrow-left'}
            label={t(isModal ? 'common.close' : 'common.back')}
            onPress={navigation.goBack}
          />
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.fill}
          >
            {title}
          </AppText>
          {action}
        </Row>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
            {isFooterScrolled && footer}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && !isFooterScrolled && (
          <View style={[styles.column, styles.footer]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' },
  header: { padding: SPACING.xs },
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.lg },
  footer: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
  },
}));
