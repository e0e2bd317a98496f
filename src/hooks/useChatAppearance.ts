import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { EMOTE_HEIGHT_EM, LINE_PADDING_X, LINE_PADDING_Y } from '@/lib/chat/lineLayout'
import { useSettings } from '@/stores/settingsStore'
import { useScale } from '@/tokens/styles'
import { colors, fonts, textColors } from '@/tokens/theme'

/** Below this panel opacity, in percent, text needs a shadow to stand out from the video. */
const MIN_OPACITY_WITHOUT_SHADOW = 60

export type ChatAppearance = {
  styles: ReturnType<typeof createLineStyles>
  /** In frame units. */
  fontSize: number
  showTimestamps: boolean
  animateEmotes: boolean
}

// A message is one text with inline images. It has no lineHeight, under which Android lets an
// inline view overflow. A cell stands on the baseline, and its image extends below it, where a native
// Text clips by default.
function createLineStyles(fontSize: number, scale: number, hasShadow: boolean) {
  const em = fontSize * scale
  // A wider blur spreads the shadow too thin to outline small text on bright video.
  const shadow = hasShadow
    ? {
        textShadowColor: colors.videoBackground,
        textShadowOffset: { width: scale, height: scale },
        textShadowRadius: scale,
      }
    : {}
  const font = { fontFamily: fonts.regular, textAlign: 'left', ...shadow } as const
  const secondaryColor = textColors.dark[hasShadow ? 'primary' : 'muted']
  return StyleSheet.create({
    shadow,
    padding: { paddingHorizontal: LINE_PADDING_X * scale, paddingVertical: LINE_PADDING_Y * scale },
    text: { ...font, fontSize: em, color: textColors.dark.primary, overflow: 'visible' },
    caption: { ...font, flex: 1, fontSize: 0.86 * em, color: secondaryColor },
    captionRow: { flexDirection: 'row', gap: 0.45 * em, paddingVertical: 0.2 * em },
    timestamp: { fontSize: 0.86 * em, color: secondaryColor },
    badgeCell: { width: em, height: 0.87 * em },
    badge: { position: 'absolute', width: em, height: em, borderRadius: 0.15 * em },
    emoteCell: { height: 1.15 * em },
    emote: { position: 'absolute', width: '100%', height: EMOTE_HEIGHT_EM * em },
  })
}

/** Returns the look of chat lines under the viewer's settings. It changes only with them. */
export function useChatAppearance(fixedFontSize?: number): ChatAppearance {
  const scale = useScale()
  const fontSize = useSettings((settings) => fixedFontSize ?? settings.chatFontSize)
  const hasShadow = useSettings((settings) => settings.chatOpacity < MIN_OPACITY_WITHOUT_SHADOW)
  const showTimestamps = useSettings((settings) => settings.showTimestamps)
  const animateEmotes = useSettings((settings) => settings.animateEmotes)
  return useMemo(
    () => ({
      styles: createLineStyles(fontSize, scale, hasShadow),
      fontSize,
      showTimestamps,
      animateEmotes,
    }),
    [fontSize, scale, hasShadow, showTimestamps, animateEmotes],
  )
}
