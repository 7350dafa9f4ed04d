import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressControl, recordLoop, renderApp } from '../support/renderApp';
import {
  createStorageWithLoops,
  getNames,
  readLoopsAfterRestart,
} from '../support/savedLoops';

jest.useFakeTimers();

async function openSaveDialog(...savedNames: string[]) {
  const storage = createStorageWithLoops(...savedNames);
  await renderApp({ storage });
  await recordLoop();
  await pressControl('Save loop');
  return storage;
}

function getNameInput() {
  return screen.getByTestId('loop-name-input');
}

async function submitFromKeyboard() {
  await act(async () => fireEvent(getNameInput(), 'submitEditing'));
}

test('the dialog suggests the first free name', async () => {
  await openSaveDialog('loop 1', 'Loop 3');
  expect(getNameInput()).toHaveDisplayValue('Loop 2');
});

test('a saved loop is listed as the loaded loop', async () => {
  await openSaveDialog();
  fireEvent.changeText(getNameInput(), '  Riff ');
  await pressControl('Save');
  await pressControl('Loops');
  expect(screen.getByTestId('loop-row')).toHaveAccessibleName(
    /^Riff, loaded, 1\.0 seconds, Buzzy/,
  );
});

test("the keyboard's Done key saves", async () => {
  const storage = await openSaveDialog();
  await submitFromKeyboard();
  expect(getNames(await readLoopsAfterRestart(storage))).toEqual(['Loop 1']);
});

test('Cancel saves nothing', async () => {
  const storage = await openSaveDialog();
  await pressControl('Cancel');
  expect(await readLoopsAfterRestart(storage)).toEqual([]);
});

test('the counter counts an emoji once', async () => {
  await openSaveDialog();
  fireEvent.changeText(getNameInput(), 'Riff 🎸');
  expect(screen.getByText('6/40')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter a name'],
  ['a'.repeat(41), 'Use 40 characters or fewer'],
])('the name "%s" disables Save with "%s"', async (text, message) => {
  await openSaveDialog();
  fireEvent.changeText(getNameInput(), text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('the Done key keeps the dialog open for an invalid name', async () => {
  await openSaveDialog();
  fireEvent.changeText(getNameInput(), '');
  await submitFromKeyboard();
  expect(getNameInput()).toBeOnTheScreen();
});

test('a duplicate shows the name that it will get', async () => {
  await openSaveDialog('Riff');
  fireEvent.changeText(getNameInput(), 'riff');
  expect(
    screen.getByText('Name in use. Saves as “riff (2)”.'),
  ).toBeOnTheScreen();
});

test('a rotation keeps the input mounted with its text', async () => {
  await openSaveDialog();
  const input = getNameInput();
  fireEvent.changeText(input, 'Riff');
  const window = Dimensions.get('window');
  const rotated = { ...window, width: window.height, height: window.width };
  await act(async () => Dimensions.set({ window: rotated }));
  const isSameInput = getNameInput() === input;
  await act(async () => Dimensions.set({ window }));
  expect(isSameInput).toBe(true);
  expect(input).toHaveDisplayValue('Riff');
});

describe('when storage is full', () => {
  async function failToSave(name: string) {
    const storage = await openSaveDialog();
    storage.failMethod('setMany');
    fireEvent.changeText(getNameInput(), name);
    await pressControl('Save');
  }

  test('the dialog closes and a toast reports the failure', async () => {
    await failToSave('Riff');
    expect(screen.queryByTestId('loop-name-input')).toBeNull();
    expect(screen.getByText("Couldn't save loop")).toBeOnTheScreen();
  });

  test('the next attempt offers the typed name', async () => {
    await failToSave('Riff');
    await pressControl('Save loop');
    expect(getNameInput()).toHaveDisplayValue('Riff');
  });
});
