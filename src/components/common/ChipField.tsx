import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Column } from './Stack';

interface Props {
  role: 'group' | 'radiogroup';
  label: string;
  children: ReactNode;
}

/** A labelled form field whose choices are chips. */
export function ChipField({ role, label, children }: Props): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="labelStrong" color="onSurfaceVariant">
        {label}
      </AppText>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
