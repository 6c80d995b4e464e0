const sharedColors = {
  header: '#1E3A5F',
  headerControl: '#3B5474',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D3DCE8',
  accent: '#FF9F1C',
  onAccent: '#172C43',
  star: '#D97D00',
  switchOn: '#1E8250',
  shadow: 'rgba(13, 27, 43, 0.18)',
  scrim: 'rgba(13, 27, 43, 0.72)',
  scrimLight: 'rgba(13, 27, 43, 0.4)',
  scrimClear: 'rgba(13, 27, 43, 0)',
  transparent: 'transparent',
  avatars: ['#FFDFAE', '#CBEBE5', '#DBE4F8', '#F9D9D3', '#E6DBF5', '#DDEBC4'],
};

export const LIGHT_COLORS = {
  ...sharedColors,
  background: '#FAF7F2',
  card: '#FFFFFF',
  subtle: '#EDF2F6',
  tile: '#FAF7F2',
  floating: '#FFFFFF',
  floatingSelected: '#EDF2F6',
  text: '#172C43',
  secondary: '#566376',
  link: '#076F80',
  primary: '#1E3A5F',
  onPrimary: '#FFFFFF',
  warning: '#9A4A00',
  warningFill: '#FFF0DB',
  error: '#B42318',
  errorFill: '#FDECEA',
  success: '#17663F',
  successFill: '#E2F3E9',
  divider: '#E4E4DF',
  inputBorder: '#7B8794',
  sea: '#CFE9EE',
  seaShallow: '#E4F4F3',
  land: '#7DBB7A',
  landHigh: '#3F8A5C',
  shore: '#F6E4B8',
};

export const DARK_COLORS = {
  ...sharedColors,
  background: '#0D1B2B',
  card: '#16283D',
  subtle: '#213851',
  tile: '#1B3048',
  floating: '#213851',
  floatingSelected: '#2F4B6B',
  text: '#EEF3F8',
  secondary: '#A9B8C9',
  link: '#6FD3E0',
  primary: '#D5E3F3',
  onPrimary: '#172C43',
  warning: '#FFC27A',
  warningFill: '#40301A',
  error: '#FFA59C',
  errorFill: '#452325',
  success: '#8ADBAE',
  successFill: '#173A2B',
  divider: '#2A4260',
  inputBorder: '#7C8FA5',
  star: '#FF9F1C',
  shadow: 'rgba(0, 0, 0, 0.5)',
  sea: '#143850',
  seaShallow: '#1B4A62',
  land: '#3C7A58',
  landHigh: '#245740',
  shore: '#9C9068',
};

/** The text and fill color names of each tone that a badge or a notice can have. */
export const TONES = {
  neutral: { color: 'text', fill: 'subtle' },
  warning: { color: 'warning', fill: 'warningFill' },
  error: { color: 'error', fill: 'errorFill' },
  success: { color: 'success', fill: 'successFill' },
};

export const FONTS = {
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontSize: 46, lineHeight: 54, fontFamily: FONTS.bold },
  title: { fontSize: 29, lineHeight: 36, fontFamily: FONTS.bold },
  header: { fontSize: 26, lineHeight: 32, fontFamily: FONTS.bold },
  section: { fontSize: 21, lineHeight: 28, fontFamily: FONTS.bold },
  rowTitle: { fontSize: 17, lineHeight: 22, fontFamily: FONTS.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONTS.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  badge: { fontSize: 12, lineHeight: 18, fontFamily: FONTS.semibold },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const RADII = { control: 14, card: 20, sheet: 28, pill: 999 };
export const MIN_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 68;
/** Text in fixed bars stops growing here, so that the content between them keeps its room. */
export const BAR_FONT_SCALE = 1.3;
export const MOTION_DURATION_MS = 200;
