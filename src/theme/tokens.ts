export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, screenEdge: 20 } as const;

export const radii = { field: 14, button: 18, card: 24, sheet: 28, pill: 999 } as const;

export const sizes = { control: 52, chip: 34, touchTarget: 48, iconTile: 40 } as const;

/** Milliseconds. */
export const durations = { short: 120, medium: 220, long: 320 } as const;

/** Centres content on a tablet, and insets it from the screen edge. */
export const contentColumn = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  paddingHorizontal: spacing.screenEdge,
} as const;

/** In a narrower window, layouts give up decoration to keep their content on one row. */
export const MIN_REGULAR_WINDOW_WIDTH = 360;

/** The limit of system text scaling inside fixed grids: the tab bar, segments, keypads and the calendar. */
export const GRID_FONT_SCALE_LIMIT = 1.3;
