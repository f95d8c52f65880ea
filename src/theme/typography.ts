export const fontSize = {
  xs: 12,
  sm: 14,
  md: 16,
  lg: 18,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  /** Only for the time that work has run. */
  timer: 40,
} as const;

/** Android picks a weight by the font's name, so each weight is a family of its own. */
export const fontFamily = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** How far large system text may enlarge type. Headings and fixed places take the tight limit. */
export const textScale = { roomy: 2, tight: 1.3 } as const;
