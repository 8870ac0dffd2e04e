import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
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
export function ActionRow({ icon, isWarning, action, ...rowProps }: Props): ReactElement {
  useAnnouncement(isWarning ? `${rowProps.title}. ${rowProps.subtitle}` : null);
  return (
    <Row style={[styles.row, action && styles.rowWithAction]}>
      <Column isFlexible style={action && styles.textBesideAction}>
        <ListRow
          {...rowProps}
          leading={<Icon name={icon} color={isWarning ? 'error' : 'primaryStrong'} />}
        />
      </Column>
      {action && <Button variant="outlined" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  // Takes back part of the list row's right padding.
  textBesideAction: { marginRight: -SPACING.sm },
  rowWithAction: { paddingRight: SPACING.md },
});
