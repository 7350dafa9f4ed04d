import {
  MAX_LOOP_LENGTH_MS,
  MIN_RECORDED_MOVE_INTERVAL_MS,
  SLOTS,
} from '../../src/constants/limits';
import LoopRecorder from '../../src/music/LoopRecorder';
import type { Recording } from '../../src/types/loop.type';
import type { VoiceId, VoiceMessage } from '../../src/types/voice.type';
import { clamp } from '../../src/utils/numbers';

/**
 * One line per slot and one token per step: a MIDI note starts, `~` before a
 * note slides to it, `-` holds and `.` rests. Each line ends with a rest.
 */
export interface Phrase {
  name: string;
  voiceId: VoiceId;
  stepMs: number;
  lines: string[];
}

interface TimedMessage extends VoiceMessage {
  timeMs: number;
}

const GAIN = 0.8;
const MOVE_INTERVAL_MS = 16;

function createLineMessages(
  line: string,
  slot: number,
  stepMs: number,
): TimedMessage[] {
  const messages: TimedMessage[] = [];
  line.split(' ').forEach((token, stepIndex) => {
    const startMs = stepIndex * stepMs;
    const previous = messages.at(-1);
    const isSounding = previous !== undefined && previous.type !== 'off';
    if (token === '-') {
      return;
    }
    if (isSounding && token.startsWith('~')) {
      const interval = Number(token.slice(1)) - previous.midi;
      for (let offsetMs = 0; offsetMs < stepMs; offsetMs += MOVE_INTERVAL_MS) {
        const progress = clamp((offsetMs + MOVE_INTERVAL_MS) / stepMs, 0, 1);
        const easedProgress = (1 - Math.cos(Math.PI * progress)) / 2;
        const midi = previous.midi + interval * easedProgress;
        const timeMs = startMs + offsetMs;
        messages.push({ ...previous, type: 'move', midi, timeMs });
      }
      return;
    }
    if (isSounding) {
      messages.push({ ...previous, type: 'off', timeMs: startMs });
    }
    if (token !== '.') {
      const midi = Number(token);
      messages.push({ slot, type: 'on', midi, gain: GAIN, timeMs: startMs });
    }
  });
  return messages;
}

function recordMessages(
  messages: TimedMessage[],
  voiceId: VoiceId,
  lengthMs: number,
): Recording {
  const recorder = new LoopRecorder(0, voiceId);
  messages
    .sort((first, second) => first.timeMs - second.timeMs)
    .forEach(message => recorder.addMessage(message, message.timeMs));
  const recording = recorder.createRecording(lengthMs);
  if (recording === null) {
    throw new Error(`lengthMs ${lengthMs} is too short for a loop`);
  }
  return recording;
}

export function recordPhrase({ voiceId, stepMs, lines }: Phrase): Recording {
  return recordMessages(
    lines.flatMap((line, slot) => createLineMessages(line, slot, stepMs)),
    voiceId,
    lines[0].split(' ').length * stepMs,
  );
}

/** The largest recording: four fingers that move at the maximum rate for 60 s. */
export function createDenseRecording(): Recording {
  const stepCount = MAX_LOOP_LENGTH_MS / MIN_RECORDED_MOVE_INTERVAL_MS;
  const messages = SLOTS.flatMap(slot =>
    Array.from({ length: stepCount }, (_, stepIndex): TimedMessage => ({
      slot,
      type: stepIndex === 0 ? 'on' : 'move',
      midi: 54 + 5 * slot + 4 * Math.sin(stepIndex / 400 + slot),
      gain: 0.7 + 0.29 * Math.sin(stepIndex / 90),
      timeMs: stepIndex * MIN_RECORDED_MOVE_INTERVAL_MS,
    })),
  );
  return recordMessages(messages, 'buzzy', MAX_LOOP_LENGTH_MS);
}
