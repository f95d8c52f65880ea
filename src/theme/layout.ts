export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;

export const radius = { control: 8, card: 12, sheet: 16, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const PRESSED_OPACITY = 0.6;
