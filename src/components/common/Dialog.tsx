import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useIsLandscapePhone } from '../../hooks/useIsShortLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { ModalFrame } from './ModalFrame';
import { SlideInView } from './SlideInView';
import { Row } from './Stack';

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
  // In landscape the keyboard leaves no room for buttons that stay in view.
  const areButtonsScrolled = useIsLandscapePhone();
  const buttonRow = (
    <Row style={[styles.buttons, !areButtonsScrolled && styles.pinnedButtons]}>{buttons}</Row>
  );
  return (
    <ModalFrame label={title} justifyContent="center" isInline={isInline} onClose={onClose}>
      <SlideInView style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {message && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
          {areButtonsScrolled && buttonRow}
        </ScrollView>
        {!areButtonsScrolled && buttonRow}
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
  buttons: { flexWrap: 'wrap', paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  pinnedButtons: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
}));
