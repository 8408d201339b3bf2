export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { small: 10, control: 14, card: 20, panel: 28, pill: 999 };

export const sizes = {
  control: 52,
  thumbnail: 56,
  touchTarget: 44,
  icon: 20,
  smallIcon: 14,
  tabBar: 60,
};

/** The limit of text scaling for body text. */
export const MAX_FONT_SCALE = 2;

/** The limit of text scaling for labels whose container cannot grow, such as the tab bar. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
