import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLandscapePhone, useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { AppText } from './AppText';
import { KeyboardAvoidingScreen } from './KeyboardAvoidingScreen';
import { NoticeSlot } from './NoticeSlot';
import { Column, Row } from './Stack';

/** A longer title, such as a group's name, would be cut off at the large size. */
const MAX_LARGE_TITLE_LENGTH = 16;

interface Props {
  title: string;
  subtitle?: ReactNode;
  action?: ReactNode;
  /** Scrolls and pads the children. Leave it off when they hold a list of their own. */
  isScrollable?: boolean;
  /** Turn it off when the children place a `NoticeSlot` above a footer of their own. */
  hasNoticeSlot?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  subtitle,
  action,
  isScrollable,
  hasNoticeSlot = true,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortLayout = useIsShortLayout();
  const isLandscapePhone = useIsLandscapePhone();
  const edgeStyle = useIsWideLayout()
    ? [styles.besideRail, { paddingBottom: insets.bottom }]
    : { paddingLeft: insets.left, paddingRight: insets.right };
  const largeVariant = isShortLayout ? 'heading' : 'title';
  const smallVariant = isShortLayout ? 'button' : 'subheading';
  return (
    <KeyboardAvoidingScreen style={styles.screen}>
      <View style={[styles.screen, { paddingTop: insets.top }, edgeStyle]}>
        <Row style={[styles.header, isShortLayout && styles.shortHeader]}>
          <Column isFlexible>
            <AppText
              role="heading"
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? smallVariant : largeVariant}
              numberOfLines={isLandscapePhone ? 1 : 2}
              maxFontSizeMultiplier={1.15}
            >
              {title}
            </AppText>
            {subtitle}
          </Column>
          {action}
        </Row>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {hasNoticeSlot && <NoticeSlot />}
      </View>
    </KeyboardAvoidingScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.md,
  },
  shortHeader: { marginVertical: SPACING.sm },
  besideRail: { borderLeftWidth: 1, borderColor: colors.divider },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    gap: SPACING.lg,
  },
}));
