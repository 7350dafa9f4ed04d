import {
  MAX_LOOP_LENGTH_MS,
  MIN_LOOP_LENGTH_MS,
  MIN_RECORDED_MOVE_INTERVAL_MS,
} from '../constants/limits';
import type { LoopEvent, Recording } from '../types/loop.type';
import type { VoiceId, VoiceMessage } from '../types/voice.type';
import { roundToDecimals } from '../utils/numbers';

const RECORDED_DECIMAL_COUNT = 3;

/** Collects one recording. `startTimeMs` is the time of its first event. */
export default class LoopRecorder {
  private readonly events: LoopEvent[] = [];
  private readonly lastEventBySlot = new Map<number, LoopEvent>();

  constructor(
    readonly startTimeMs: number,
    private readonly voiceId: VoiceId,
  ) {}

  addMessage(message: VoiceMessage, timeMs: number): void {
    // A touch can precede a start time that was read on the JS thread.
    const elapsedMs = Math.max(timeMs - this.startTimeMs, 0);
    const event: LoopEvent = {
      tMs: Math.round(elapsedMs),
      slot: message.slot,
      type: message.type,
      midi: roundToDecimals(message.midi, RECORDED_DECIMAL_COUNT),
      gain: roundToDecimals(message.gain, RECORDED_DECIMAL_COUNT),
    };
    const previous = this.lastEventBySlot.get(event.slot);
    if (
      event.type === 'move' &&
      previous?.type === 'move' &&
      event.tMs - previous.tMs < MIN_RECORDED_MOVE_INTERVAL_MS
    ) {
      // Merging, instead of dropping the move, keeps the last position.
      previous.midi = event.midi;
      previous.gain = event.gain;
      return;
    }
    this.events.push(event);
    this.lastEventBySlot.set(event.slot, event);
  }

  /** Trims the events at the end and ends held notes there. Null if too short. */
  createRecording(stopTimeMs: number): Recording | null {
    const lengthMs = Math.min(
      Math.round(stopTimeMs - this.startTimeMs),
      MAX_LOOP_LENGTH_MS,
    );
    if (lengthMs < MIN_LOOP_LENGTH_MS) {
      return null;
    }
    // Playback waits for this, so it searches from the end instead of filtering.
    const events = this.events.slice();
    while (events[events.length - 1].tMs >= lengthMs) {
      events.pop();
    }
    const newestFirst = events.slice().reverse();
    for (const slot of this.lastEventBySlot.keys()) {
      const finalEvent = newestFirst.find(event => event.slot === slot);
      if (finalEvent !== undefined && finalEvent.type !== 'off') {
        events.push({ ...finalEvent, tMs: lengthMs, type: 'off' });
      }
    }
    return { lengthMs, voiceId: this.voiceId, events };
  }
}
