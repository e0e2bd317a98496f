const palette = {
  ink950: '#0c0a08',
  ink900: '#14110e',
  ink850: '#1a1612',
  ink800: '#1e1a16',
  ink700: '#2a251f',
  ink500: '#5f574b',
  paper400: '#918978',
  paper300: '#b3ab9a',
  paper100: '#ece6d6',
  crimson700: '#b51f2b',
  crimson500: '#d92e3a',
  crimson300: '#ff6b76',
  green: '#86c08a',
  amber: '#e6a23d',
}

/** Returns a six-digit `hexColor` at `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255)
  return hexColor + alpha.toString(16).padStart(2, '0')
}

export const colors = {
  canvas: palette.ink900,
  raised: palette.ink800,
  panel: palette.ink700,
  videoBackground: palette.ink950,
  scrim: applyOpacity(palette.ink900, 0.86),
  lightScrim: applyOpacity(palette.ink900, 0.55),
  hairline: applyOpacity(palette.paper100, 0.12),
  outline: applyOpacity(palette.paper100, 0.28),
  switchTrack: palette.ink500,
  accent: palette.crimson500,
  good: palette.green,
  warning: palette.amber,
  inverse: palette.paper100,
  inverseOutline: applyOpacity(palette.ink850, 0.28),
  chatNotice: applyOpacity(palette.paper100, 0.07),
  chatMention: applyOpacity(palette.crimson500, 0.22),
}

/** The colours of chatters who have chosen none. */
export const chatNameColors = [
  '#7db8ff',
  '#ffa866',
  '#86d9a0',
  '#d0a2ff',
  '#ff94ad',
  '#f2cf5b',
  '#66d9d0',
  '#bfdc6e',
]

/** Text and icon colours, by the surface that they are drawn on. */
export const textColors = {
  dark: {
    primary: palette.paper100,
    muted: palette.paper300,
    subtle: palette.paper400,
    accent: palette.crimson300,
    warning: palette.amber,
  },
  inverse: {
    primary: palette.ink850,
    muted: palette.ink500,
    subtle: palette.ink500,
    accent: palette.crimson700,
    warning: palette.crimson700,
  },
}

export type Surface = keyof typeof textColors
export type Tone = keyof typeof textColors.dark

export const fonts = {
  regular: 'InterTight_400Regular',
  medium: 'InterTight_500Medium',
  mono: 'IBMPlexMono_500Medium',
  system: 'System',
}

export const typography = {
  display: { fontFamily: fonts.medium, fontSize: 32, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fonts.medium, fontSize: 24, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
} as const

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 }

export const radius = { sm: 4, full: 999 }

/** Every length is in units of the 960x540 frame. `createStyles` scales them to the display. */
export const layout = {
  frameWidth: 960,
  frameHeight: 540,
  overscanX: 40,
  overscanY: 27,
  menuWidth: 72,
  expandedMenuWidth: 220,
  contentLeft: 96,
  contentTop: 78,
  /** The space that a focus ring needs outside its artwork. */
  focusInset: 12,
  buttonHeight: 36,
  sheetWidth: 300,
}

export const motion = { focusMs: 120, layerMs: 250 }

export const fill = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const

export const fadeIn = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: motion.layerMs,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'backwards',
} as const
