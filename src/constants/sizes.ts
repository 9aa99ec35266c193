export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 8, input: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Cap on system text scaling for large titles and fixed bars, which cannot scroll. */
export const BAR_MAX_FONT_SCALE = 1.35;

/** Cap for the headings of messages and dialogs, which must stay larger than their body text. */
export const HEADING_MAX_FONT_SCALE = 1.6;

/** One family per weight and no `fontWeight`: Android would fall back to the system font. */
export const TYPOGRAPHY = {
  display: { fontFamily: 'Inter_700Bold', fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  amount: { fontFamily: 'Inter_600SemiBold', fontSize: 20, lineHeight: 26 },
  title: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
} as const;
