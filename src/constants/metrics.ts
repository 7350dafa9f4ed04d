export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = { tile: 12, card: 18, panel: 24, sheet: 28, round: 999 };

export const TOUCH_TARGET_SIZE = 44;

/** Limits the system text scale for text inside a control of fixed size. */
export const FIXED_CONTROL_MAX_FONT_SCALE = 1.2;

export const TRANSITION_DURATION_MS = 220;

export const DOUBLE_TAP_INTERVAL_MS = 250;
