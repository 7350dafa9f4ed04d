import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import OfflineAudioEngine from '../../dev/wasm/OfflineAudioEngine';
import LoopRepository from '../../src/db/LoopRepository';
import PhoneStorage from '../support/PhoneStorage';
import {
  advanceTime,
  pressRecordButton,
  renderApp,
  waitUntilTouchable,
} from '../support/renderApp';
import { measurePeak } from '../support/signalAnalysis';

/** Longer than an audition and the longest release together. */
const SETTLING_TIME_MS = 2500;
const SILENCE_PEAK = 1e-4;
const HIDDEN = { includeHiddenElements: true };

/** The real screens on the WebAssembly engine, with the invariants that must hold. */
export default class StressSession {
  readonly storage = new PhoneStorage();
  private savedLoopIds = [];
  private wasDeleteConfirmed = false;

  async launchApp() {
    this.app?.unmount();
    this.engine = new OfflineAudioEngine();
    const heldSlots = new Set();
    this.heldSlots = heldSlots;
    const { send } = this.engine;
    this.engine.send = message => {
      // A slot takes `on` only while it is free, and `move` or `off` only while held.
      expect(heldSlots.has(message.slot)).toBe(message.type !== 'on');
      heldSlots[message.type === 'off' ? 'delete' : 'add'](message.slot);
      send(message);
    };
    this.app = await renderApp({
      audioEngine: this.engine,
      storage: this.storage,
    });
  }

  /** The queries for the topmost layer, which is all that a player can reach. */
  getTopLayer() {
    const modal = screen.UNSAFE_queryByType(Modal);
    return modal === null ? screen : within(modal);
  }

  async pressReachableControl(choice) {
    const controls = this.getTopLayer().queryAllByRole(/button|radio|switch/, {
      disabled: false,
    });
    const control = controls[choice % controls.length];
    if (control === undefined) {
      // A dialog is closing.
      return;
    }
    const label = control.props.accessibilityLabel;
    await waitUntilTouchable(control);
    this.wasDeleteConfirmed ||=
      label === 'Delete' && screen.queryByText(/^Delete “/) !== null;
    if (label === 'Record' || label === 'Stop') {
      await pressRecordButton();
    } else {
      await act(async () => fireEvent.press(control));
    }
  }

  /** Advances the timers and the audio together, and returns the output's peak. */
  async renderAudio(durationMs) {
    await advanceTime(durationMs);
    const samples = this.engine.renderFrames(
      Math.round((durationMs / 1000) * this.engine.sampleRateHz),
    );
    const peak = measurePeak({ samples });
    expect(peak).toBeLessThan(1);
    return peak;
  }

  getLooperStatus() {
    const label = screen.getByTestId('loop-progress', HIDDEN).props
      .accessibilityLabel;
    return label.match(/^(No loop|Recording|Loop playing|Loop paused)/)[1];
  }

  checkLooperControls() {
    const status = this.getLooperStatus();
    const hasControl = label => screen.queryByLabelText(label, HIDDEN) !== null;
    expect(hasControl('Stop')).toBe(status === 'Recording');
    expect(hasControl('Pause loop')).toBe(status === 'Loop playing');
    expect(
      screen.getByLabelText('Clear loop', HIDDEN).props.accessibilityState
        .disabled,
    ).toBe(!status.startsWith('Loop'));
  }

  checkNoLoopIsLost() {
    const loopIds = JSON.parse(this.storage.values.get('loops') ?? '[]').map(
      ({ id }) => id,
    );
    const removedIds = this.savedLoopIds.filter(id => !loopIds.includes(id));
    expect(removedIds.length).toBeLessThanOrEqual(
      this.wasDeleteConfirmed ? 1 : 0,
    );
    this.savedLoopIds = loopIds;
    this.wasDeleteConfirmed = false;
  }

  async checkNoNoteIsStuck() {
    for (const touchId of this.app.string.touchIds) {
      await this.app.string.lift(touchId);
    }
    await this.renderAudio(SETTLING_TIME_MS);
    expect([...this.heldSlots]).toEqual([]);
    const peak = await this.renderAudio(50);
    if (this.getLooperStatus() !== 'Loop playing') {
      expect(peak).toBeLessThan(SILENCE_PEAK);
    }
  }

  async checkEveryLoopLoads() {
    this.storage.failMethod(null);
    const repository = new LoopRepository(this.storage);
    const summaries = await repository.listLoops();
    expect(summaries.map(({ id }) => id)).toEqual(this.savedLoopIds);
    for (const summary of summaries) {
      this.engine.loadLoop(await repository.readLoop(summary));
    }
  }
}
