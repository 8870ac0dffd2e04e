import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsLandscapePhone } from '../../hooks/useIsShortLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { ModalFrame } from './ModalFrame';
import { SlideInView } from './SlideInView';

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  buttons: ReactNode;
  /** See ModalFrame. */
  isInline?: boolean;
  onClose(): void;
}

/** Open while mounted. */
export function Dialog({
  title,
  message,
  children,
  buttons,
  isInline,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  // In landscape the keyboard leaves no height for buttons below the content.
  const hasSideButtons = useIsLandscapePhone();
  return (
    <ModalFrame label={title} justifyContent="center" isInline={isInline} onClose={onClose}>
      <SlideInView style={[styles.dialog, hasSideButtons && styles.wideDialog]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={hasSideButtons && styles.scrollerBesideButtons}
          contentContainerStyle={[styles.content, hasSideButtons && styles.contentBesideButtons]}
        >
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {message && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={hasSideButtons ? styles.sideButtons : styles.bottomButtons}>{buttons}</View>
      </SlideInView>
    </ModalFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    flexShrink: 1,
    marginBottom: SPACING.lg,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { padding: SPACING.xl, paddingBottom: SPACING.sm, gap: SPACING.md },
  bottomButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingTop: SPACING.md,
  },
  wideDialog: { flexDirection: 'row', maxWidth: 600 },
  scrollerBesideButtons: { flex: 1 },
  contentBesideButtons: { paddingBottom: SPACING.xl },
  sideButtons: {
    width: 200,
    alignSelf: 'flex-end',
    gap: SPACING.sm,
    paddingRight: SPACING.xl,
    paddingVertical: SPACING.xl,
  },
}));
