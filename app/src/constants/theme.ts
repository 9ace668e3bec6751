import { BRAND_COLORS } from '@bekal/core/brand/mark';

export type Tone = 'good' | 'waiting' | 'info' | 'bad' | 'purple' | 'neutral';

const { navy, green } = BRAND_COLORS;

/** Colours on a hero, which is dark in both appearances. */
const HERO_COLORS = {
  onHero: '#FFFFFF',
  heroLabel: '#A8B5CC',
  heroOverlay: 'rgba(255, 255, 255, 0.14)',
  heroPattern: 'rgba(255, 255, 255, 0.05)',
  accent: green,
  onAccent: '#070D1B',
  brand: navy,
  brandPattern: '#16285A',
  backdrop: '#070D1B',
  bandA: green,
  bandB: '#34D399',
  bandC: '#FBBF24',
  bandD: '#FB923C',
  bandE: '#F87171',
};

const LIGHT_PALETTE = {
  ...HERO_COLORS,
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#7C8BA1',
  text: '#0F172A',
  secondaryText: '#475569',
  placeholder: '#64748B',
  hero: navy as string,
  primary: navy as string,
  onPrimary: '#FFFFFF',
  chartSecondary: navy as string,
  good: '#15803D',
  goodTint: '#DCFCE7',
  waiting: '#B45309',
  waitingTint: '#FEF3C7',
  info: '#1E40AF',
  infoTint: '#DBEAFE',
  bad: '#B91C1C',
  badTint: '#FEE2E2',
  purple: '#7E22CE',
  purpleTint: '#EDE9FE',
  neutral: '#475569',
  neutralTint: '#F1F5F9',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  ...HERO_COLORS,
  page: '#070D1B',
  card: '#0F1A34',
  inset: '#182647',
  border: '#1E2C4F',
  inputBorder: '#64748B',
  text: '#F8FAFC',
  secondaryText: '#94A3B8',
  placeholder: '#7C8BA1',
  hero: '#16285A',
  primary: green,
  onPrimary: '#070D1B',
  chartSecondary: '#60A5FA',
  good: '#34D399',
  goodTint: '#052E16',
  waiting: '#FBBF24',
  waitingTint: '#451A03',
  info: '#60A5FA',
  infoTint: '#172554',
  bad: '#F87171',
  badTint: '#450A0A',
  purple: '#C084FC',
  purpleTint: '#3B0764',
  neutral: '#94A3B8',
  neutralTint: '#182647',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  heavy: 'PlusJakartaSans-ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  amount: { fontFamily: FONT_FAMILIES.heavy, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILIES.heavy, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: FONT_FAMILIES.heavy, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 17 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SPACING = { tiny: 4, small: 8, medium: 12, card: 16, large: 20 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADII = { hero: 24, card: 20, control: 14, full: 999 } as const;

export const SIZES = { button: 52, input: 48, touchTarget: 44, contentWidth: 560 } as const;
