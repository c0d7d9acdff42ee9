export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;
export const RADIUS = { card: 8, sheet: 24, pill: 999 } as const;

/** Depth comes from a bottom border that is one point thicker than the other sides. */
export const RAISED_BORDER = { borderWidth: 1, borderBottomWidth: 2 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const WIDE_LAYOUT_MIN_WIDTH = 744;
