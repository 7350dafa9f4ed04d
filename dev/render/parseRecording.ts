import * as v from 'valibot';
import type { Recording } from '../../src/types/loop.type';
import { MESSAGE_TYPES, VOICE_IDS } from '../../src/types/voice.type';

/** Checks the shape only. The engine checks the values when it loads the loop. */
const recordingJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    lengthMs: v.number(),
    voiceId: v.picklist(VOICE_IDS),
    events: v.array(
      v.object({
        tMs: v.number(),
        slot: v.number(),
        type: v.picklist(MESSAGE_TYPES),
        midi: v.number(),
        gain: v.number(),
      }),
    ),
  }),
);

/** Parses a Loop record. Throws an error that names the invalid field. */
export function parseRecording(json: string): Recording {
  const result = v.safeParse(recordingJsonSchema, json);
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`${v.getDotPath(issue) ?? 'loop file'}: ${issue.message}`);
  }
  return result.output;
}
