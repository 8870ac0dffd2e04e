import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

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
      <Row role={role} aria-label={label} style={styles.chips}>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap', rowGap: 0 } });
