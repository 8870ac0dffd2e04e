import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Column } from './Stack';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="md" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primaryStrong} />
      <AppText variant="label" color="onSurfaceVariant" isCentered>
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
