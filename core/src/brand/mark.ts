/** The kawung mark, drawn in a 100 × 100 box. The app, the icons and the PDFs all use these paths. */
export const MARK_SIZE = 100;

export const MARK_ACCENT_PATH = 'M50 50A50 50 0 0 1 100 0A50 50 0 0 1 50 50Z';

export const MARK_BASE_PATH = [
  'M50 50A50 50 0 0 1 0 0A50 50 0 0 1 50 50Z',
  'M50 50A50 50 0 0 1 0 100A50 50 0 0 1 50 50Z',
  'M50 50A50 50 0 0 1 100 100A50 50 0 0 1 50 50Z',
].join('');

export const BRAND_COLORS = { navy: '#0D1B3E', green: '#10B981' } as const;
