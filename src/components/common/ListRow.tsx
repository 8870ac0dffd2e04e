import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface Props extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Subtitles wrap in full unless this limits them. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** With `onPress`, it must hold no control of its own: a screen reader could not reach it. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" color="onSurfaceVariant" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
