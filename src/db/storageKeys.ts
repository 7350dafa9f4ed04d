export const SETTINGS_KEY = 'settings';
export const LOOPS_KEY = 'loops';

export function getLoopEventsKey(loopId: string): string {
  return `loop-events:${loopId}`;
}

export function getLoopsBackupKey(backupId: string): string {
  return `loops-backup:${backupId}`;
}
