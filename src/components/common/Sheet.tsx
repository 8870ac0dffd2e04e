import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../hooks/useTheme';
import { FORM_MAX_WIDTH, RADII, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { SlideInView } from './SlideInView';
import { Row } from './Stack';

interface Props {
  title: string;
  onClose(): void;
  /** Pads the content; rows bring their own padding. */
  isPadded?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet, open while mounted. */
export function Sheet({ title, onClose, isPadded, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame label={title} justifyContent="flex-end" onClose={onClose}>
      <SlideInView style={styles.sheet}>
        <Row style={styles.header}>
          <AppText role="heading" variant="subheading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            isPadded && styles.paddedContent,
            { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          {children}
        </ScrollView>
      </SlideInView>
    </ModalFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingTop: SPACING.sm },
  title: { flex: 1 },
  paddedContent: { paddingHorizontal: SPACING.lg, gap: SPACING.lg },
}));
