import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../styles/theme';

interface Props {
  label: string;
  justifyContent: 'center' | 'flex-end';
  /**
   * Covers its parent with no native modal, which iOS fails to present while another is open or
   * closing. For a dialog that the app opens by itself, at the root.
   */
  isInline?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The scrim under a dialog or sheet. A press on it, Android Back and VoiceOver's escape close. */
export function ModalFrame({
  label,
  justifyContent,
  isInline,
  onClose,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAndroidBack(isInline ? onClose : undefined);
  const content = (
    <>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        onAccessibilityEscape={onClose}
        style={[styles.content, { justifyContent, paddingTop: insets.top + SPACING.sm }]}
      >
        {children}
      </KeyboardAvoidingView>
    </>
  );
  if (isInline) {
    return (
      <View role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
        {content}
      </View>
    );
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, alignItems: 'center' } });
