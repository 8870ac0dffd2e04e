import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusedNotice } from '../../hooks/useFocusedNotice';
import { SPACING } from '../../styles/theme';
import { NoticeBar } from './NoticeBar';

/** Goes below a screen's scrolling content, whose viewport shrinks, so no control is moved or covered. */
export function NoticeSlot({ bottomInset = 0 }: { bottomInset?: number }): ReactElement | null {
  const text = useFocusedNotice();
  return text ? (
    <View pointerEvents="none" style={[styles.slot, { marginBottom: bottomInset }]}>
      <NoticeBar text={text} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
