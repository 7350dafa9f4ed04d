export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Formats a duration as seconds with one decimal, without a unit. */
export function formatSeconds(durationMs: number): string {
  return (durationMs / 1000).toFixed(1);
}
