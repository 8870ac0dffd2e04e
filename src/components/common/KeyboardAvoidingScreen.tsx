import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

interface Props extends ViewProps {
  /** The children's padding for the home bar, which the keyboard may cover. */
  bottomInset?: number;
}

/** `KeyboardAvoidingView` measures within its parent, so it needs the screen's offset under an SOS banner. */
export function KeyboardAvoidingScreen({ bottomInset = 0, ...viewProps }: Props): ReactElement {
  const { y } = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={y - bottomInset}
      {...viewProps}
    />
  );
}
