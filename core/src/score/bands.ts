export const MIN_SCORE = 300;
export const MAX_SCORE = 850;

/** A loan's grade is the band of the score that its application received. */
export const BANDS = ['A', 'B', 'C', 'D', 'E'] as const;
export type Band = (typeof BANDS)[number];

export const BAND_MIN_SCORES: Record<Band, number> = {
  A: 750,
  B: 670,
  C: 590,
  D: 500,
  E: MIN_SCORE,
};

export function getBand(score: number): Band {
  return BANDS.find((band) => score >= BAND_MIN_SCORES[band]) ?? 'E';
}

export function isHealthyBand(band: Band): boolean {
  return band === 'A' || band === 'B';
}
