// The papers that bills are printed on.
export const PAPERS = ['a4', 'a5', 'roll80', 'roll58'] as const;
export type Paper = (typeof PAPERS)[number];

/** In millimetres. A roll has no length of its own, so it is cut at A4's. */
export const PAPER_SIZES: Record<Paper, { width: number; height: number }> = {
  a4: { width: 210, height: 297 },
  a5: { width: 148, height: 210 },
  roll80: { width: 80, height: 297 },
  roll58: { width: 58, height: 297 },
};
