import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  emitAppState,
  pressRecordButton,
  resizePanel,
  createTouchAt,
  waitUntilTouchable,
} from '../support/renderApp';

const selectValue = (values, choice) => values[choice % values.length];

/** Some of these touches are outside the panel. */
function createTouch(id, choice) {
  return { id, x: (choice % 331) - 10, y: (choice % 673) - 10 };
}

function isReachable(session, label) {
  return session.getTopLayer().queryByLabelText(label) !== null;
}

async function pressIfReachable(session, label) {
  const [control] = session
    .getTopLayer()
    .queryAllByRole('button', { name: label, disabled: false });
  if (control !== undefined) {
    await waitUntilTouchable(control);
    await act(async () => fireEvent.press(control));
  }
}

/** `perform` receives the session and a random natural number. */
export const ACTIONS = {
  pressFinger: {
    weight: 16,
    perform: async (session, choice) => {
      if (isReachable(session, 'String')) {
        await session.app.string.press(createTouch(choice % 5, choice));
      }
    },
  },
  moveFingers: {
    weight: 14,
    perform: ({ app }, choice) =>
      app.string.move(
        ...app.string.touchIds.map(id => createTouch(id, choice + 97 * id)),
      ),
  },
  liftFinger: {
    weight: 14,
    perform: ({ app }, choice) =>
      app.string.lift(selectValue(app.string.touchIds, choice) ?? 0),
  },
  cancelTouches: { weight: 1, perform: ({ app }) => app.string.cancel() },
  pressControl: {
    weight: 18,
    perform: (session, choice) => session.pressReachableControl(choice),
  },
  pressRecord: {
    weight: 3,
    perform: session =>
      isReachable(session, /^(Record|Stop)$/) && pressRecordButton(),
  },
  recordPhrase: {
    weight: 5,
    perform: async (session, choice) => {
      if (
        isReachable(session, 'Record') &&
        session.getLooperStatus() === 'No loop'
      ) {
        await pressRecordButton();
        await session.app.string.press(createTouchAt(48 + (choice % 24)));
        await session.renderAudio(250 + (choice % 500));
        await pressRecordButton();
      }
    },
  },
  editSavedLoop: {
    weight: 3,
    perform: async (session, choice) => {
      await pressIfReachable(session, 'Loops');
      await pressIfReachable(
        session,
        selectValue([/ seconds, /, /^Options for /], choice),
      );
    },
  },
  saveLoop: {
    weight: 6,
    perform: async (session, choice) => {
      await pressIfReachable(session, 'Save loop');
      const input = screen.queryByTestId('loop-name-input');
      if (input !== null) {
        fireEvent.changeText(
          input,
          selectValue(
            ['Riff', ' riff ', '', '🎸'.repeat(40), '{{name}}'],
            choice,
          ),
        );
        await pressIfReachable(session, 'Save');
      }
    },
  },
  moveSlider: {
    weight: 2,
    perform: async (_, choice) => {
      const slider = selectValue(screen.UNSAFE_queryAllByType(Slider), choice);
      if (slider !== undefined) {
        const { minimumValue, maximumValue } = slider.props;
        fireEvent(
          slider,
          'valueChange',
          choice % 2 ? minimumValue : maximumValue,
        );
      }
    },
  },
  returnToPlay: {
    weight: 5,
    perform: session => pressIfReachable(session, /^(Close settings|Play)$/),
  },
  advanceAudio: {
    weight: 12,
    perform: (session, choice) => session.renderAudio(choice % 700),
  },
  checkSilence: { weight: 2, perform: session => session.checkNoNoteIsStuck() },
  rotateDevice: {
    weight: 1,
    perform: async (_, choice) => {
      const [width, height] = selectValue(
        [
          [390, 844],
          [844, 390],
        ],
        choice,
      );
      act(() =>
        Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }),
      );
      await resizePanel({ width: width - 24, height: height - 150 });
    },
  },
  interruptAudio: {
    weight: 1,
    perform: ({ engine }, choice) =>
      act(async () =>
        engine.emitInterruption(
          selectValue(['audioFocusLoss', 'headphonesRemoved'], choice),
        ),
      ),
  },
  leaveAndReturn: {
    weight: 1,
    perform: async (session, choice) => {
      await emitAppState(selectValue(['inactive', 'background'], choice));
      await session.renderAudio(100);
      await emitAppState('active');
    },
  },
  changeRoute: {
    weight: 1,
    perform: ({ engine }, choice) => {
      engine.sampleRateHz = selectValue([16_000, 44_100, 48_000], choice);
      return act(async () =>
        engine.emitRouteChange({ isBluetooth: choice % 2 === 0 }),
      );
    },
  },
  failOutput: {
    weight: 1,
    perform: ({ engine }, choice) => {
      engine.shouldFailOnStart = choice % 4 === 0;
      return act(async () => engine.emitOutputFailure());
    },
  },
  failStorage: {
    weight: 2,
    perform: ({ storage }, choice) =>
      storage.failMethod(
        selectValue(
          [
            'getItem',
            'setItem',
            'setMany',
            'removeItem',
            null,
            null,
            null,
            null,
          ],
          choice,
        ),
      ),
  },
  restartApp: { weight: 1, perform: session => session.launchApp() },
};
