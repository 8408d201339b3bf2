const light = {
  background: '#F5F7F3',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEFE8',
  surfaceRaised: '#FFFFFF',
  border: '#DCE2D9',
  text: '#101A15',
  textSecondary: '#56645C',
  primary: '#0B5D43',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF1E3',
  hero: '#0B3B2C',
  accent: '#C9F26B',
  danger: '#B8281E',
  onDanger: '#FFFFFF',
  dangerContainer: '#FDE7E4',
  warning: '#7A4B00',
  warningContainer: '#FDF0D2',
};

const dark = {
  background: '#0A100D',
  surface: '#141C18',
  surfaceMuted: '#1E2923',
  surfaceRaised: '#2A3730',
  border: '#2A3730',
  text: '#EEF4EF',
  textSecondary: '#9BABA1',
  primary: '#C9F26B',
  onPrimary: '#101A15',
  primaryContainer: '#233420',
  hero: '#123528',
  accent: '#C9F26B',
  danger: '#FF9088',
  onDanger: '#101A15',
  dangerContainer: '#3A1A17',
  warning: '#F6CB70',
  warningContainer: '#33280F',
};

/** The colors of content on a `hero` background, in both color schemes. */
const hero = {
  ...dark,
  surface: '#285344',
  surfaceMuted: '#285344',
  border: '#3D6557',
  text: '#FFFFFF',
  textSecondary: '#B4CDC1',
};

export const palettes = { light, dark, hero };

export const TILE_COLORS = [
  { background: '#FDE3CF', text: '#8A3C08' },
  { background: '#DCE8FD', text: '#1D459B' },
  { background: '#F3DFF7', text: '#74278A' },
  { background: '#DFF1E3', text: '#0B5D43' },
  { background: '#FDF0D2', text: '#7A4B00' },
  { background: '#FCDFE3', text: '#9C1F38' },
];

/** The palette keys of each status tone. */
export const TONES = {
  neutral: { background: 'surfaceMuted', text: 'textSecondary' },
  success: { background: 'primaryContainer', text: 'primary' },
  warning: { background: 'warningContainer', text: 'warning' },
  danger: { background: 'dangerContainer', text: 'danger' },
};
