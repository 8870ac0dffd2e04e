import { render, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import { KeyboardAvoidingScreen } from './KeyboardAvoidingScreen';

test("the keyboard offset is the frame's distance from the top of the window", () => {
  render(
    <SafeAreaFrameContext value={{ x: 0, y: 120, width: 390, height: 724 }}>
      <KeyboardAvoidingScreen />
    </SafeAreaFrameContext>,
  );

  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(120);
});

test('the keyboard covers the padding for the home bar', () => {
  render(
    <SafeAreaFrameContext value={{ x: 0, y: 0, width: 390, height: 844 }}>
      <KeyboardAvoidingScreen bottomInset={34} />
    </SafeAreaFrameContext>,
  );

  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(-34);
});
