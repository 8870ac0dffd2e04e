import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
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
  return (
    <ModalFrame label={title} justifyContent="center" isInline={isInline} onClose={onClose}>
      <SlideInView style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {message && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
          <Row style={styles.buttons}>{buttons}</Row>
        </ScrollView>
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
  content: { padding: SPACING.xl, gap: SPACING.md },
  buttons: { flexWrap: 'wrap', marginTop: SPACING.sm },
}));
