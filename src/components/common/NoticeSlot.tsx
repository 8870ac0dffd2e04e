import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFocusedNotice } from '../../hooks/useFocusedNotice';
import { FORM_MAX_WIDTH, SPACING } from '../../styles/theme';
import { NoticeBar } from './NoticeBar';

/** Goes below a screen's scrolling content, whose viewport shrinks, so no control is moved or covered. */
export function NoticeSlot({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const text = useFocusedNotice();
  return text ? (
    <View pointerEvents="none" style={[styles.slot, style]}>
      <NoticeBar text={text} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  slot: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
