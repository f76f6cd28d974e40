export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 8, card: 12, sheet: 16, pill: 999 } as const;
export const ICON = { small: 16, regular: 20, large: 48 } as const;
export const WIDTH = { dialog: 460, sheet: 600, column: 720, wide: 1040 } as const;
/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

export const TYPE = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  heading: { fontSize: 20, lineHeight: 28 },
  title: { fontSize: 24, lineHeight: 32 },
} as const;
