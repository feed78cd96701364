// Sizes in CSS pixels. The style sheet and the page estimate both read them, so that they cannot disagree.

/** A4 inside its margins is 697 × 1026. A page of the full height can be followed by a blank one. */
export const PAGE = { width: 696, height: 1000, runningHeaderHeight: 34, footerHeight: 32 } as const;

export const BODY_TEXT = { fontSize: 12, lineHeight: 18 } as const;
export const SUBHEADING_TEXT = { fontSize: 15, lineHeight: 24 } as const;
export const TITLE_TEXT = { fontSize: 26, lineHeight: 38 } as const;

export const HEADER = { titleWidth: 370, issuerWidth: 310, logoSize: 36, logoGap: 10, rangeGap: 8 } as const;

export const KEY_FIGURE = { height: 72, gap: 10, padding: 14, fontSize: 20 } as const;

export const TABLE = { titleHeight: 28, headingHeight: 34, cellPaddingX: 8, cellPaddingY: 6 } as const;

/** The space under the header, the key figures, the notes and each table. */
export const SECTION_GAP = 18;
