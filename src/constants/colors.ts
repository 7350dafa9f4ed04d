export const COLORS = {
  background: '#22074A',
  tabBar: '#1A0535',
  dialog: '#1E0B3F',
  input: '#12042B',
  backdrop: 'rgba(8, 1, 22, 0.74)',
  insetSurface: 'rgba(15, 3, 38, 0.55)',
  label: 'rgba(18, 4, 43, 0.92)',
  card: 'rgba(255, 255, 255, 0.07)',
  control: 'rgba(255, 255, 255, 0.1)',
  track: 'rgba(255, 255, 255, 0.2)',
  border: 'rgba(230, 190, 255, 0.18)',
  borderStrong: 'rgba(230, 190, 255, 0.5)',

  textPrimary: '#FFFFFF',
  textSecondary: '#D5B9F0',
  textMuted: '#B69BD6',
  textHighlight: '#E6BEFF',

  primary: '#7B2FF0',
  primaryBright: '#C95CF0',
  accent: '#FFD24A',
  record: '#FF4D6D',
  destructive: '#D6274B',
  errorSurface: '#5A1030',
  toast: '#F4E8FF',
  transparent: 'transparent',
};

export const GRADIENTS = {
  screen: ['#22074A', '#3C0A78', '#5A1096'],
  sheet: ['#2A0A5C', '#430B82'],
  /** From the low end of the string to the high end. */
  panel: ['#0F0326', '#2A0853'],
  string: ['#8B5CFF', '#FF7AE0'],
  primary: ['#7B2FF0', '#BE34C4'],
  rule: ['rgba(201, 92, 240, 0.9)', 'rgba(201, 92, 240, 0)'],
  sheetTopFade: ['#2A0A5C', 'rgba(42, 10, 92, 0)'],
  sheetBottomFade: ['rgba(67, 11, 130, 0)', '#430B82'],
};

/** `boxShadow` values. */
export const GLOWS = {
  primary: '0 0 18px rgba(190, 52, 196, 0.55)',
  record: '0 0 18px rgba(255, 77, 109, 0.7)',
  dialog: '0 0 40px rgba(190, 52, 196, 0.35)',
  floating: '0 6px 20px rgba(8, 1, 22, 0.5)',
};

export const SLOT_COLORS = ['#FFD24A', '#3FE6FF', '#FF7AC6', '#7DFFB0'];
