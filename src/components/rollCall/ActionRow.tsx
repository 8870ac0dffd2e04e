import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Column, Row } from '../common/Stack';

const TEXT_MIN_WIDTH = 224;
const ACTION_MARGIN = 10;

interface Props {
  icon: IconName;
  isWarning: boolean;
  title: string;
  subtitle: string;
  onPress?(): void;
  action?: { label: string; onPress(): void };
}

/** A row that opens a sheet, with one button beside it, or below it when large text needs the width. */
export function ActionRow({ icon, isWarning, action, ...rowProps }: Props): ReactElement {
  useAnnouncement(isWarning ? `${rowProps.title}. ${rowProps.subtitle}` : null);
  return (
    <Row style={styles.row}>
      <Column style={[styles.text, action && styles.textBesideAction]}>
        <ListRow
          {...rowProps}
          leading={<Icon name={icon} color={isWarning ? 'error' : 'primaryStrong'} />}
        />
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button variant="outlined" {...action} />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: 0, paddingVertical: ACTION_MARGIN },
  // The large `flexGrow` leaves the button at its own width unless it has a line to itself.
  text: {
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: TEXT_MIN_WIDTH,
    marginVertical: -ACTION_MARGIN,
  },
  // Overlaps the list row's right padding with the button's left margin.
  textBesideAction: { marginRight: -SPACING.xl },
  action: { flexGrow: 1, marginHorizontal: SPACING.lg },
});
