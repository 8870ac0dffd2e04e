import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { Touchable } from '../common/Touchable';

export interface ToolProps {
  /** Closes the Tools sheet. */
  onClose(): void;
}

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** One cell of the Tools sheet. */
export function ToolTile({ icon, label, onPress, isDisabled }: Props): ReactElement {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.tile}>
      <IconBadge icon={icon} />
      <AppText variant="labelStrong" numberOfLines={2} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33.3%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
