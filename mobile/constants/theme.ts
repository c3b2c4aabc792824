export const colors = {
  text: '#0D1B2A',
  textMuted: '#526476',
  textOnDark: '#FFFFFF',
  textOnDarkMuted: '#C8D8E8',
  header: '#0D1B2A',
  hero: '#1E3A5F',
  primary: '#F5A623',
  screen: '#EEF3FA',
  card: '#FFFFFF',
  mutedFill: '#DDE8F5',
  fillOnDark: 'rgba(255, 255, 255, 0.12)',
  cardBorder: '#C8D8E8',
  controlBorder: '#7489A0',
  offline: '#B45309',
  backdrop: 'rgba(0, 0, 0, 0.5)',
} as const;

export const tones = {
  amber: { fill: '#FFF3DC', text: '#8F5600', border: '#F5A623' },
  blue: { fill: '#E4F4FB', text: '#1B6A8F', border: '#4DADD9' },
  purple: { fill: '#EDE9FE', text: '#6C4FBB', border: '#9B7FE6' },
  green: { fill: '#D4EDDA', text: '#166B41', border: '#22A36B' },
  red: { fill: '#FFE6E6', text: '#C0392B', border: '#E53E3E' },
  neutral: { fill: colors.mutedFill, text: colors.textMuted, border: colors.controlBorder },
} as const;

export type Tone = keyof typeof tones;

export const radii = { tag: 8, tile: 10, card: 14, chip: 22, sheet: 24, panel: 32 } as const;

export const spacing = { gutter: 16, card: 14, gap: 12, tight: 8 } as const;

export const sizes = { border: 1.5, touchTarget: 44, button: 48, mainButton: 56 } as const;

export type FontWeight = 400 | 500 | 600 | 700;

export const textVariants = {
  display: { size: 48, weight: 700 },
  figure: { size: 28, weight: 700 },
  headline: { size: 20, weight: 700 },
  title: { size: 17, weight: 700 },
  cardTitle: { size: 16, weight: 700 },
  label: { size: 15, weight: 600 },
  body: { size: 15, weight: 400 },
  meta: { size: 13, weight: 400 },
  tag: { size: 12, weight: 600 },
  caption: { size: 11, weight: 500 },
} as const satisfies Record<string, { size: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;
