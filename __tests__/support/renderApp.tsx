import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, StyleSheet, View } from 'react-native';
import App from '../../App';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/constants/metrics';
import type { AppServices } from '../../src/services/AppServices';
import { createFakeServices } from './fakeServices';
import { TouchSimulator } from './touches';

/** A vertical string of 600 dp: 25 dp per semitone at the default range. */
const PANEL_SIZE = { width: 300, height: 648 };

/** The touch that plays `midi` at the default range, at gain 0.7. */
export function createTouchAt(midi: number, id = 0) {
  return { id, x: 150, y: 624 - (midi - 48) * 25 };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Under Jest, `scheduleOnUI` and animated styles wait for an animation frame. */
export async function advanceFrame() {
  await advanceTime(50);
}

export async function resizePanel(size = PANEL_SIZE) {
  await act(async () =>
    fireEvent(
      screen.getByTestId('string-surface', { includeHiddenElements: true }),
      'layout',
      {
        nativeEvent: { layout: size },
      },
    ),
  );
  await advanceFrame();
}

/** Renders the whole app, under fake timers. To restart it, pass the previous `storage`. */
export async function renderApp(overrides: Partial<AppServices> = {}) {
  const services = {
    ...createFakeServices(),
    GradientView: View,
    ...overrides,
  };
  jest.mocked(AppState.addEventListener).mockClear();
  const { unmount } = render(<App services={services} />);
  await advanceTime(0);
  await resizePanel();
  return { ...services, string: new TouchSimulator('string-gesture'), unmount };
}

export async function emitAppState(appState: string) {
  await act(async () => {
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener(appState));
  });
}

/** New content ignores touches for one double-tap interval. */
export async function waitUntilTouchable(element) {
  for (let ancestor = element; ancestor; ancestor = ancestor.parent) {
    if (
      StyleSheet.flatten(ancestor.props.style)?.pointerEvents === 'box-only'
    ) {
      return advanceTime(DOUBLE_TAP_INTERVAL_MS);
    }
  }
}

/** Presses the enabled control with this accessibility label. */
export async function pressControl(label: string) {
  await waitUntilTouchable(screen.getByLabelText(label));
  const control = screen.getByLabelText(label);
  expect(control).toBeEnabled();
  await act(async () => fireEvent.press(control));
}

/** Record and Stop are one button, which has its own gesture. */
export async function pressRecordButton() {
  const button = new TouchSimulator('record-gesture');
  await button.press({ id: 0, x: 22, y: 22 });
  await button.lift(0);
}

/** Records one note and leaves the loop playing and dirty. */
export async function recordLoop(lengthMs = 1000, midi = 60) {
  const string = new TouchSimulator('string-gesture');
  await pressRecordButton();
  await string.press(createTouchAt(midi));
  await advanceTime(lengthMs / 2);
  await string.lift(0);
  await advanceTime(lengthMs / 2);
  await pressRecordButton();
}
