/** One family per weight: Android ignores `fontWeight` on a font that is loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Alexandria_400Regular',
  semiBold: 'Alexandria_600SemiBold',
  bold: 'Alexandria_700Bold',
};

const { regular, semiBold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  tabTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  header: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: semiBold, fontSize: 11, lineHeight: 15 },
  section: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
};

/** A field's value stays on one line, so it grows less than text that can wrap. */
export const MAX_FIELD_FONT_SCALE = 1.6;

export const GUTTER = 18;
export const MIN_TOUCH_SIZE = 44;
export const RADII = { tile: 12, field: 14, card: 16, sheet: 24, pill: 999 };
export const TAB_BAR_HEIGHT = 58;
export const TAB_BAR_MARGIN = 12;
export const ADD_BUTTON_SIZE = 60;

/** Printed bin labels are the same in both themes. */
export const LABEL_COLORS = { paper: '#FFFFFF', ink: '#000000', cuttingLine: '#D0D0D0' };

const SHARED_COLORS = {
  primary: '#F2C31B',
  onPrimary: '#1E1E1E',
  danger: '#B92B2E',
  onDanger: '#FFFFFF',
  textSelection: 'rgba(242, 195, 27, 0.35)',
};

const GLOW_SHADOW = '0 6px 18px rgba(242, 195, 27, 0.35)';

export const lightTheme = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    background: '#FFFFFF',
    backgroundTransparent: 'rgba(255, 255, 255, 0)',
    surface: '#FFFFFF',
    surfaceVariant: '#F4F4F4',
    outline: '#8A8A8A',
    outlineVariant: '#E4E4E4',
    onSurface: '#1E1E1E',
    onSurfaceVariant: '#565656',
    caption: '#6B6B6B',
    primaryContainer: '#FFF4C2',
    link: '#7A5B00',
    errorContainer: '#FDECEC',
    error: '#B92B2E',
    successContainer: '#E4F6EA',
    success: '#17703A',
    inverseSurface: '#1E1E1E',
    inverseOnSurface: '#FFFFFF',
    inverseLink: '#F2C31B',
    activeTab: '#1E1E1E',
    scrim: 'rgba(20, 20, 22, 0.55)',
  },
  categoryColors: {
    orange: { icon: '#B4540A', tint: '#F6EAE2' },
    blue: { icon: '#1D5FD1', tint: '#E4ECF9' },
    purple: { icon: '#6D3BD1', tint: '#EDE7F9' },
    red: { icon: '#C62F5B', tint: '#F8E6EB' },
    teal: { icon: '#0B7A6B', tint: '#E2EFED' },
    slate: { icon: '#52606D', tint: '#EAECED' },
    magenta: { icon: '#A3329E', tint: '#F4E6F3' },
  },
  shadows: {
    card: '0 4px 14px rgba(20, 20, 32, 0.05)',
    floating: '0 8px 26px rgba(20, 20, 32, 0.16)',
    glow: GLOW_SHADOW,
  },
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    background: '#0A0A0A',
    backgroundTransparent: 'rgba(10, 10, 10, 0)',
    surface: '#181818',
    surfaceVariant: '#242424',
    outline: '#7A7A7A',
    outlineVariant: '#303030',
    onSurface: '#FFFFFF',
    onSurfaceVariant: '#C8C8C8',
    caption: '#9C9C9C',
    primaryContainer: '#3A2E0A',
    link: '#F2C31B',
    errorContainer: '#3A1718',
    error: '#FF8587',
    successContainer: '#12301C',
    success: '#5BD983',
    inverseSurface: '#383838',
    inverseOnSurface: '#FFFFFF',
    inverseLink: '#F2C31B',
    activeTab: '#F2C31B',
    scrim: 'rgba(0, 0, 0, 0.66)',
  },
  categoryColors: {
    orange: { icon: '#E8B083', tint: '#3A1F0A' },
    blue: { icon: '#8FB4F2', tint: '#0F2242' },
    purple: { icon: '#B69DEE', tint: '#261842' },
    red: { icon: '#E896AE', tint: '#3F1421' },
    teal: { icon: '#7FC4BA', tint: '#0A2925' },
    slate: { icon: '#A9B1B8', tint: '#1E2226' },
    magenta: { icon: '#D698D2', tint: '#351533' },
  },
  shadows: {
    card: '0 4px 14px rgba(0, 0, 0, 0.4)',
    floating: '0 8px 26px rgba(0, 0, 0, 0.55)',
    glow: GLOW_SHADOW,
  },
};
