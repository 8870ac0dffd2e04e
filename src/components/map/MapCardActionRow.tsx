import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { Row } from '../common/Stack';

interface Props {
  /** A flexible button. */
  mainButton: ReactNode;
  /** Icon buttons. */
  children: ReactNode;
}

/** The icon buttons wrap as a group, so that the main button's label never breaks. */
export function MapCardActionRow({ mainButton, children }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      {mainButton}
      <Row gap="xs">{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xs },
});
