import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <RidgeIllustration icon={icon} />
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
      {action && <Button {...action} />}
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
  text: { maxWidth: 300 },
});
