import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import {
  createTestPhone,
  flushPromises,
  type TestPhone,
  type TestPhoneOptions,
} from './createTestPhone';

const ANIMATION_DURATION_MS = 500;
const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs `action` and lets the promises and renders that it causes finish. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  await act(async () => jest.advanceTimersByTime(ANIMATION_DURATION_MS));
}

export async function renderApp(phone: TestPhone) {
  // The UI libraries' animations use global timers; the app's own code uses the injected clock.
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
  render(<App services={phone.services} initialMetrics={PHONE_METRICS} />);
  await runAndSettle(flushPromises);
}

export async function launchApp(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  await renderApp(phone);
  return phone;
}

export async function relaunchApp(phone: TestPhone, downtimeMs?: number) {
  screen.unmount();
  await phone.restartApp(downtimeMs);
  await renderApp(phone);
}

export async function pressByRole(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** Swipes the row named `name` open, and presses the button that this uncovers. */
export async function swipeToDelete(name: string) {
  await runAndSettle(() => fireEvent(screen.getByText(name), 'swipeableWillOpen'));
  await pressButton(`Delete ${name}`);
}

export function openTab(name: string) {
  return pressByRole('tab', name);
}

export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
}

/** Presses the button of the open dialog, whatever the screen behind it holds. */
export async function pressDialogButton(name: string) {
  const buttons = await screen.findAllByLabelText(name);
  await runAndSettle(() => fireEvent.press(buttons.at(-1)!));
}
