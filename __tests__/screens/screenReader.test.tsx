import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceFrame,
  advanceTime,
  pressRecordButton,
  renderApp,
} from '../support/renderApp';

jest.useFakeTimers();

const getNoteControl = () =>
  screen.getByRole('adjustable', { name: 'Play note by note' });

async function performAction(actionName) {
  await act(async () =>
    fireEvent(getNoteControl(), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
  await advanceFrame();
}

test('on iOS, VoiceOver passes touches through to the string', async () => {
  await renderApp();
  expect(screen.getByLabelText('String')).toHaveProp(
    'accessibilityRole',
    'allowsDirectInteraction',
  );
});

test('an increment names the next note', async () => {
  await renderApp();
  await performAction('increment');
  expect(getNoteControl()).toHaveAccessibilityValue({ text: 'C sharp 3' });
});

test('an increment sounds the next note and releases it', async () => {
  const { audioEngine } = await renderApp();
  await performAction('increment');
  await advanceTime(700);
  expect(audioEngine.sentMessages).toMatchObject([
    { type: 'on', midi: 49 },
    { type: 'off' },
  ]);
});

test('a decrement at the low end repeats the lowest note', async () => {
  const { audioEngine } = await renderApp();
  await performAction('decrement');
  expect(audioEngine.sentMessages).toMatchObject([{ type: 'on', midi: 48 }]);
});

test('a toast is announced', async () => {
  await renderApp();
  await pressRecordButton();
  await pressRecordButton();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Loop too short',
  );
});
