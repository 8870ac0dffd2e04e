import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

interface Props<Value extends string> extends SegmentedControlProps<Value> {
  icon: IconName;
  /** A sentence on what the current value does. */
  description: string;
}

export function ChoiceRow<Value extends string>({
  icon,
  description,
  ...controlProps
}: Props<Value>): ReactElement {
  return (
    <View>
      <ListRow
        title={controlProps.label}
        subtitle={description}
        leading={<Icon name={icon} color="primaryStrong" />}
      />
      <View style={styles.control}>
        <SegmentedControl {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
