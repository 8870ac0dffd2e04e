import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** `KeyboardAvoidingView` measures within its parent, so it needs the screen's offset under an SOS banner. */
export function KeyboardAvoidingScreen(props: ViewProps): ReactElement {
  const { y } = useSafeAreaFrame();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={y} {...props} />;
}
