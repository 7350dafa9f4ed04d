export const SLOTS = [0, 1, 2, 3];
export const SLOT_COUNT = SLOTS.length;

export const MIN_LOOP_LENGTH_MS = 250;
export const MAX_LOOP_LENGTH_MS = 60_000;

/** The recorder keeps at most one `move` per slot in this interval. */
export const MIN_RECORDED_MOVE_INTERVAL_MS = 8;

/** Counted in code points. */
export const MAX_LOOP_NAME_LENGTH = 40;
export const MAX_SAVED_LOOP_COUNT = 1000;
