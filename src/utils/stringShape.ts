import { getPositionAlongString } from '../music/pitchMapping';
import type { Tuning } from '../types/settings.type';
import type { Finger, StringPosition } from '../types/string.type';
import { clamp } from './numbers';
import { REST_ACROSS } from './panelGeometry';

/** The position at which a finger was released. */
export interface Release extends StringPosition {
  /** The part of the displacement that remains: 1 at the release, 0 at rest. */
  displacement: number;
}

/** The dot is at the sounding pitch, so with Snap on it is not under the finger. */
export function getDotPosition(finger: Finger, tuning: Tuning): StringPosition {
  'worklet';
  return {
    along: clamp(getPositionAlongString(finger.outputMidi, tuning), 0, 1),
    across: finger.across,
  };
}

/** Returns the corners of the string from its low end to its high end. */
export function getStringVertices(
  dots: StringPosition[],
  releases: Release[],
): StringPosition[] {
  'worklet';
  const vertices = [
    { along: 0, across: REST_ACROSS },
    ...[...dots].sort((first, second) => first.along - second.along),
    { along: 1, across: REST_ACROSS },
  ];
  for (const { along, across, displacement } of releases) {
    const index = vertices.findIndex(vertex => vertex.along > along);
    if (index > 0) {
      const lower = vertices[index - 1];
      const upper = vertices[index];
      const fraction = (along - lower.along) / (upper.along - lower.along);
      const restAcross =
        lower.across + fraction * (upper.across - lower.across);
      vertices.splice(index, 0, {
        along,
        across: restAcross + displacement * (across - restAcross),
      });
    }
  }
  return vertices;
}
