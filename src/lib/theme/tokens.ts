export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { chip: 8, field: 10, button: 12, card: 16, panel: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 52;
export const BANNER_HEIGHT = 52;

/** Limits text in bars that never scroll away, which would otherwise fill a small screen. */
export const BAR_MAX_FONT_SCALE = 1.25;

/** PostScript names, which are also the file names in assets/fonts. */
export const fontFamilies = {
  regular: 'IBMPlexSansJP-Regular',
  semibold: 'IBMPlexSansJP-SemiBold',
};

/** IBM Plex Sans JP draws its glyphs this far above the center of the line. */
export const GLYPH_OFFSET_EM = 0.06;

export const typeScale = {
  readout: { fontSize: 28, lineHeight: 34 },
  title: { fontSize: 22, lineHeight: 30 },
  value: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16 },
};

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof typeScale;
