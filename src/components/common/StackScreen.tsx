import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasSideFooter } from '../../hooks/useHasSideFooter';
import { createThemedStyles } from '../../hooks/useTheme';
import { FORM_MAX_WIDTH, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { KeyboardAvoidingScreen } from './KeyboardAvoidingScreen';
import { NoticeSlot } from './NoticeSlot';
import { OptionalIllustration } from './OptionalIllustration';
import { Row } from './Stack';

const SIDE_FOOTER_WIDTH = 256;

interface Props {
  title: string;
  /** Takes the place of the title, which remains the header's accessibility label. */
  headerContent?: ReactNode;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  action?: ReactNode;
  /** Buttons that stay in view above the keyboard. */
  footer?: ReactNode;
  /** For the drawing above a side footer's buttons. */
  icon?: IconName;
  /** Replaces the drawing above a side footer's buttons. */
  sideContent?: ReactNode;
  /** Turn it off when the children hold a list of their own. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen above the tabs that is not a map. */
export function StackScreen({
  title,
  headerContent,
  isModal,
  action,
  footer,
  icon = 'terrain',
  sideContent = <OptionalIllustration icon={icon} />,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const hasSideFooter = useHasSideFooter() && !!footer;
  const hasBottomFooter = !!footer && !hasSideFooter;
  // The native `SafeAreaView` would ignore the insets that `SosBannerLayout` provides.
  const { top, right, bottom, left } = useSafeAreaInsets();
  const contentInset = hasBottomFooter ? 0 : bottom;
  return (
    <KeyboardAvoidingScreen bottomInset={footer ? bottom : 0} style={styles.screen}>
      <View
        style={[
          styles.fill,
          hasSideFooter && styles.columns,
          { paddingTop: top, paddingRight: hasSideFooter ? 0 : right, paddingLeft: left },
        ]}
      >
        <View style={styles.fill}>
          <Row gap="xs" style={[styles.column, styles.header]}>
            <IconButton
              icon={isModal ? 'close' : 'arrow-left'}
              label={t(isModal ? 'common.close' : 'common.back')}
              onPress={navigation.goBack}
            />
            {headerContent ? (
              <View role="group" aria-label={title} style={styles.headerContent}>
                {headerContent}
              </View>
            ) : (
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.fill}
              >
                {title}
              </AppText>
            )}
            {action}
          </Row>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.column,
                styles.content,
                { paddingBottom: SPACING.lg + contentInset },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.column, styles.list, { paddingBottom: contentInset }]}>
              {children}
            </View>
          )}
          <NoticeSlot style={{ marginBottom: contentInset }} />
        </View>
        {footer && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={[
              styles.footer,
              hasSideFooter
                ? [styles.sideFooter, { width: SIDE_FOOTER_WIDTH + right }]
                : styles.bottomFooter,
            ]}
            contentContainerStyle={[
              styles.column,
              styles.footerContent,
              { paddingBottom: SPACING.md + bottom },
              hasSideFooter && { paddingRight: SPACING.lg + right },
            ]}
          >
            {hasSideFooter && sideContent}
            {footer}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' },
  header: { padding: SPACING.xs },
  headerContent: { flex: 1, paddingRight: SPACING.md },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.lg },
  list: { flex: 1, paddingTop: SPACING.xs },
  footer: { flexGrow: 0, flexShrink: 0, borderColor: colors.divider },
  bottomFooter: { borderTopWidth: 1 },
  sideFooter: { borderLeftWidth: 1, backgroundColor: colors.surface },
  footerContent: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    gap: SPACING.sm,
  },
}));
