import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Column, Row } from '../common/Stack';

interface Props {
  icon: IconName;
  isWarning: boolean;
  title: string;
  subtitle: string;
  onPress?(): void;
  action?: { label: string; onPress(): void };
}

/** A row that opens a sheet, with one button beside it. */
export function ActionCard({ icon, isWarning, action, ...rowProps }: Props): ReactElement {
  return (
    <Card aria-live="polite">
      <Row style={[styles.row, action && styles.rowWithAction]}>
        <Column isFlexible>
          <ListRow
            {...rowProps}
            leading={<Icon name={icon} color={isWarning ? 'error' : 'primaryStrong'} />}
          />
        </Column>
        {action && <Button variant="outlined" {...action} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  rowWithAction: { paddingRight: SPACING.md },
});
