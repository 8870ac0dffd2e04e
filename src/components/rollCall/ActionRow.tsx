import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const TEXT_MIN_WIDTH = 216;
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
    <View style={styles.row}>
      <View style={styles.text}>
        <ListRow
          {...rowProps}
          leading={<Icon name={icon} color={isWarning ? 'error' : 'primaryStrong'} />}
        />
      </View>
      {action && (
        <View style={styles.action}>
          <Button variant="outlined" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: ACTION_MARGIN,
  },
  // The list row has padding of its own, so it extends over this row's.
  text: {
    // Leaves the button at its own width unless it has a line to itself.
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: TEXT_MIN_WIDTH,
    marginLeft: -SPACING.lg,
    marginVertical: -ACTION_MARGIN,
  },
  action: { flexGrow: 1, marginRight: SPACING.lg },
});
