import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsLandscapePhone } from '../../hooks/useIsShortLayout';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { RidgeIllustration } from './RidgeIllustration';
import { Column } from './Stack';

interface Props {
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

/** Fills its parent. */
export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {!isLandscapePhone && <RidgeIllustration icon={icon} />}
      <Column gap="sm" style={styles.text}>
        {title && (
          <AppText role="heading" variant="subheading" isCentered>
            {title}
          </AppText>
        )}
        <AppText color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  text: { maxWidth: 320 },
  action: { minWidth: 232 },
});
