// The geometry of the mark in a 100 × 100 view box. The app, the PDFs and the launcher icons all draw it from here.

/** The star is this square, and the same square turned 45° about the centre. */
export const LOGO_SQUARE = { x: 22, y: 22, width: 56, height: 56, rx: 6 } as const;

export const LOGO_ROTATION = 'rotate(45 50 50)';

export const LOGO_EQUALS_SIGN = { d: 'M38 43h24M38 57h24', strokeWidth: 7 } as const;
