import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createLibraryEntries } from '../../dev/samples/sampleLibrary';
import PhoneStorage from '../support/PhoneStorage';
import {
  pressControl,
  recordLoop,
  renderApp,
  waitUntilTouchable,
} from '../support/renderApp';
import { createRecording, createStorageWithLoops } from '../support/savedLoops';

jest.useFakeTimers();

const EMPTY_MESSAGE = 'No saved loops yet — record one on the Play tab.';
const RETRY_MESSAGE = "Couldn't read saved loops — tap to retry";

async function openLoopsTab(storage = createStorageWithLoops('Intro', 'Riff')) {
  const { audioEngine } = await renderApp({ storage });
  await pressControl('Loops');
  return { audioEngine, storage };
}

function getRow(index: number) {
  return screen.getAllByTestId('loop-row')[index];
}

async function fireRowEvent(index: number, eventName: string, event?: object) {
  await act(async () => fireEvent(getRow(index), eventName, event));
}

function listNames() {
  return screen
    .queryAllByTestId('loop-row')
    .map(row => within(row).getAllByText(/./)[0].props.children);
}

async function chooseFromMenu(loopName: string, action: string) {
  await pressControl(`Options for ${loopName}`);
  await pressControl(action);
}

async function renameLoop(loopName: string, newName: string) {
  await chooseFromMenu(loopName, 'Rename');
  fireEvent.changeText(screen.getByTestId('loop-name-input'), newName);
  await pressControl('Save');
}

describe('the list', () => {
  test('a fresh install shows the empty state', async () => {
    await openLoopsTab(new PhoneStorage());
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(listNames()).toEqual([]);
  });

  test('a pending read shows progress instead of the empty state', async () => {
    const storage = new PhoneStorage();
    storage.waitForTurn = async () =>
      storage.calls.at(-1)?.keys[0] === 'loops' && new Promise(() => {});
    await openLoopsTab(storage);
    expect(screen.getByLabelText('Loading saved loops')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  });

  test('a row shows the name, length, voice and date', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 12));
    await openLoopsTab();
    expect(getRow(0)).toHaveTextContent(/^Intro1\.0 s · Buzzy.*10.*2027$/);
  });

  test('1,000 loops are counted but not all mounted', async () => {
    await openLoopsTab(new PhoneStorage(createLibraryEntries(1000)));
    expect(screen.getByText('1000 saved')).toBeOnTheScreen();
    expect(listNames().length).toBeLessThanOrEqual(30);
  });

  test('the banner retries a failed read', async () => {
    const storage = createStorageWithLoops('Intro');
    storage.failMethod('getItem');
    await openLoopsTab(storage);
    storage.failMethod(null);
    await pressControl(RETRY_MESSAGE);
    expect(listNames()).toEqual(['Intro']);
    expect(screen.queryByText(RETRY_MESSAGE)).toBeNull();
  });

  test.each(['{{name}}', '{{voice}}', '$t(save)', '<b>&', "$& $'"])(
    'the name %s is shown and spoken as typed',
    async name => {
      await openLoopsTab(createStorageWithLoops(name));
      expect(listNames()).toEqual([name]);
      expect(getRow(0).props.accessibilityLabel).toContain(`${name}, 1.0`);
      await chooseFromMenu(name, 'Delete');
      expect(screen.getByText(`Delete “${name}”?`)).toBeOnTheScreen();
    },
  );
});

describe('loading', () => {
  test('a tap opens Play with the loop playing', async () => {
    const { audioEngine } = await openLoopsTab();
    await fireRowEvent(1, 'press');
    expect(audioEngine.recording).toMatchObject(createRecording(61));
    expect(screen.getByLabelText('Pause loop')).toBeOnTheScreen();
  });

  test('only the loaded loop is marked', async () => {
    await openLoopsTab();
    await fireRowEvent(1, 'press');
    await pressControl('Loops');
    expect(getRow(0)).not.toHaveTextContent(/Loaded/);
    expect(getRow(1)).toHaveTextContent(/Loaded/);
  });

  test('a failed read says so and stays on the list', async () => {
    const { storage } = await openLoopsTab();
    storage.failMethod('getItem');
    await fireRowEvent(0, 'press');
    expect(screen.getByText("Couldn't load loop")).toBeOnTheScreen();
    expect(listNames()).toEqual(['Intro', 'Riff']);
  });

  test.each([
    ['Cancel', 'keeps', 70],
    ['Delete', 'replaces', 60],
  ])('%s in the confirmation %s an unsaved loop', async (label, _, midi) => {
    const storage = createStorageWithLoops('Intro');
    const { audioEngine } = await renderApp({ storage });
    await recordLoop(1000, 70);
    await pressControl('Loops');
    await fireRowEvent(0, 'press');
    await pressControl(label);
    expect(audioEngine.recording?.events[0].midi).toBe(midi);
  });
});

describe('the menu and actions', () => {
  test('a long press offers Rename and Delete', async () => {
    await openLoopsTab();
    await fireRowEvent(0, 'longPress');
    expect(screen.getByLabelText('Rename')).toBeEnabled();
    expect(screen.getByLabelText('Delete')).toBeEnabled();
  });

  test('a tap outside the menu closes it', async () => {
    await openLoopsTab();
    await pressControl('Options for Riff');
    const backdrop = screen.getByTestId('dialog-backdrop');
    await waitUntilTouchable(backdrop);
    fireEvent.press(backdrop);
    expect(screen.queryByLabelText('Rename')).toBeNull();
  });

  test.each([
    ['Rename', 'Rename loop'],
    ['Delete', 'Delete “Riff”?'],
  ])('the screen-reader action %s opens "%s"', async (actionLabel, title) => {
    await openLoopsTab();
    const { name: actionName } = getRow(1).props.accessibilityActions.find(
      ({ label }: { label: string }) => label === actionLabel,
    );
    await fireRowEvent(1, 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  test('the list shows the new name', async () => {
    await openLoopsTab();
    await renameLoop('Riff', 'Verse');
    expect(listNames()).toEqual(['Intro', 'Verse']);
  });

  test('a failed write says so and keeps the old name', async () => {
    const { storage } = await openLoopsTab();
    storage.failMethod('setMany');
    await renameLoop('Riff', 'Verse');
    expect(screen.getByText("Couldn't rename loop")).toBeOnTheScreen();
    expect(listNames()).toEqual(['Intro', 'Riff']);
  });

  test('the attempt after a failed write offers the typed name', async () => {
    const { storage } = await openLoopsTab();
    storage.failMethod('setMany');
    await renameLoop('Riff', 'Verse');
    await chooseFromMenu('Riff', 'Rename');
    expect(screen.getByTestId('loop-name-input')).toHaveDisplayValue('Verse');
  });
});

describe('deleting', () => {
  test.each([
    ['Delete', ['Riff']],
    ['Cancel', ['Intro', 'Riff']],
  ])('%s in the confirmation leaves %j', async (label, expectedNames) => {
    await openLoopsTab();
    await chooseFromMenu('Intro', 'Delete');
    await pressControl(label);
    expect(listNames()).toEqual(expectedNames);
  });

  test('a failed write says so and keeps the loop', async () => {
    const { storage } = await openLoopsTab();
    storage.failMethod('setMany');
    await chooseFromMenu('Intro', 'Delete');
    await pressControl('Delete');
    expect(screen.getByText("Couldn't delete loop")).toBeOnTheScreen();
    expect(listNames()).toEqual(['Intro', 'Riff']);
  });
});
