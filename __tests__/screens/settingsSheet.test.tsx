import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import App from '../../App';
import { readSettings } from '../../src/db/settingsRepository';
import { createFakeServices } from '../support/fakeServices';
import {
  advanceTime,
  emitAppState,
  pressControl,
  renderApp,
} from '../support/renderApp';

jest.useFakeTimers();

async function openSettings() {
  const app = await renderApp();
  await pressControl('Settings');
  await advanceTime(300);
  return app;
}

async function readStoredSettings(storage) {
  await advanceTime(400);
  return readSettings(storage);
}

async function moveSlider(label, value) {
  const slider = screen
    .UNSAFE_getAllByType(Slider)
    .find(({ props }) => props.accessibilityLabel === label);
  await act(async () => fireEvent(slider, 'valueChange', value));
}

async function dragHandle(translationY) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag-gesture'), [
      { translationY },
      { translationY },
    ]),
  );
}

test('tapping a voice selects it and plays its audition', async () => {
  const { audioEngine } = await openSettings();
  await pressControl('Glass');
  expect(audioEngine).toMatchObject({
    voiceId: 'glass',
    auditionedVoiceIds: ['glass'],
    sentMessages: [],
  });
});

test.each([
  [['3 octaves'], { rangeOctaves: 3 }],
  [['Lowest note down'], { lowestMidi: 47 }],
  [['Tick on notes'], { hapticsEnabled: false }],
  [['Stay in tune'], { snapEnabled: true }],
  [
    ['Minor pentatonic', 'Root note down'],
    { snapScale: 'minorPent', snapRoot: 11 },
  ],
])('pressing %j stores %j', async (labels, expectedSettings) => {
  const { storage } = await openSettings();
  for (const label of labels) {
    await pressControl(label);
  }
  expect(await readStoredSettings(storage)).toMatchObject(expectedSettings);
});

test.each([
  ['Vibrato depth', 50, { vibratoDepthCents: 50 }],
  ['Vibrato rate', Math.fround(6.3), { vibratoRateHz: 6.3 }],
  ['Loop volume', Math.fround(0.2), { loopVolume: 0.2 }],
])('moving %s to %d stores %j', async (label, value, expectedSettings) => {
  const { storage } = await openSettings();
  await moveSlider(label, value);
  expect(await readStoredSettings(storage)).toMatchObject(expectedSettings);
});

test('leaving the app writes a pending slider value', async () => {
  const { storage } = await openSettings();
  await moveSlider('Vibrato depth', 20);
  await moveSlider('Vibrato depth', 21);
  await emitAppState('inactive');
  expect((await readSettings(storage)).vibratoDepthCents).toBe(21);
});

test('Root is disabled for the chromatic scale', async () => {
  await openSettings();
  expect(screen.getByLabelText('Root note up')).toBeDisabled();
});

test('a held stepper repeats up to its limit', async () => {
  const { storage } = await openSettings();
  fireEvent(screen.getByLabelText('Lowest note down'), 'longPress');
  for (let repeatCount = 0; repeatCount < 15; repeatCount++) {
    await advanceTime(110);
  }
  expect((await readStoredSettings(storage)).lowestMidi).toBe(36);
});

test('a stepper stops repeating when it is released', async () => {
  const { storage } = await openSettings();
  fireEvent(screen.getByLabelText('Lowest note up'), 'longPress');
  await advanceTime(110);
  fireEvent(screen.getByLabelText('Lowest note up'), 'pressOut');
  expect((await readStoredSettings(storage)).lowestMidi).toBe(49);
});

test.each([
  ['its button', () => pressControl('Close settings')],
  [
    'the backdrop',
    () =>
      act(async () =>
        fireGestureHandler(getByGestureTestId('sheet-backdrop-gesture')),
      ),
  ],
  ['a long drag', () => dragHandle(150)],
])('the sheet closes by %s', async (_, closeSheet) => {
  await openSettings();
  await closeSheet();
  await advanceTime(400);
  expect(screen.queryByLabelText('Close settings')).toBeNull();
});

test('the sheet stays open after a short drag', async () => {
  await openSettings();
  await dragHandle(30);
  await advanceTime(400);
  expect(screen.getByLabelText('Close settings')).toBeOnTheScreen();
});

test('the first frame with content has the stored settings', async () => {
  const services = createFakeServices();
  let finishRead;
  jest
    .spyOn(services.storage, 'getItem')
    .mockImplementation(async key =>
      key === 'settings'
        ? new Promise(resolve => (finishRead = resolve))
        : null,
    );
  render(<App services={services} />);
  await advanceTime(100);
  expect(screen.queryByText('Glowstring')).toBeNull();

  await act(async () => finishRead('{"voiceId":"glass","lowestMidi":45}'));
  expect(screen.getByText('Glass · A2–A4')).toBeOnTheScreen();
});
