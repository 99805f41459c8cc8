/** Roll widths in millimetres. */
export const PAPER_WIDTHS = [58, 80] as const;
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

/** The printable area at 203 dpi, where a character of the default font is 12 dots wide. */
export const PRINT_AREAS: Record<PaperWidth, { columnCount: number; widthDots: number }> = {
  58: { columnCount: 32, widthDots: 384 },
  80: { columnCount: 48, widthDots: 576 },
};
