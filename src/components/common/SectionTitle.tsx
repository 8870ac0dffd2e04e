import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';

/** The heading above a section or a list of cards. */
export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="labelStrong" color="onSurfaceVariant" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: SPACING.xs } });
