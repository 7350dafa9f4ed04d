export const SETTINGS_KEY = 'settings';
