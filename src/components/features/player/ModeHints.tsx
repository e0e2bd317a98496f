import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FocusTransparentView } from '@/components/primitives/FocusTransparentView'
import { KeyHints, type KeyHint } from '@/components/primitives/KeyHints'
import { useToastPlacement } from '@/hooks/useToastPlacement'
import { scaleRect, type Rect } from '@/lib/player/layout'
import { isSingleStreamMode } from '@/lib/player/session'
import type { PlayerMode } from '@/lib/settings'
import { markModeHinted, usePlayerPreferences } from '@/stores/playerPreferencesStore'
import { createStyles, useScale } from '@/tokens/styles'
import { colors, layout, radius, spacing } from '@/tokens/theme'

const VISIBLE_DURATION_MS = 8000

type Props = { mode: PlayerMode; isSeekable: boolean; area: Rect }

/** Names the keys of a mode the first time that it opens. */
export function ModeHints({ mode, isSeekable, area }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const scale = useScale()
  const isHinted = usePlayerPreferences(({ hintedModes }) => hintedModes.includes(mode))
  useEffect(() => {
    if (isHinted) return
    const timer = setTimeout(() => markModeHinted(mode), VISIBLE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [mode, isHinted])

  // The seek indicator and the labels of several streams take the bottom edge.
  const isAtTop = isSeekable || !isSingleStreamMode(mode)
  useToastPlacement('belowRow', isAtTop && !isHinted)

  function listHints(): KeyHint[] {
    const controls: KeyHint = { keys: 'ok', label: t('player.hints.controls') }
    const picker: KeyHint = { keys: ['up'], label: t('player.otherStreams') }
    const more: KeyHint = { keys: 'holdOk', label: t('player.controls.more') }
    const leave: KeyHint = { keys: 'back', label: t('player.leave') }
    if (mode === 'multi') {
      const sound: KeyHint = {
        keys: ['left', 'up', 'down', 'right'],
        label: t('player.hints.sound'),
      }
      return [sound, controls, more, leave]
    }
    if (mode === 'pip') {
      const swap: KeyHint = { keys: ['left', 'right'], label: t('player.actions.swap') }
      return [swap, controls, picker, { keys: 'back', label: t('player.actions.closeSmall') }]
    }
    const seek: KeyHint = { keys: ['left', 'right'], label: t('player.hints.seek') }
    return isSeekable ? [controls, seek, picker, leave] : [controls, picker, leave]
  }

  if (isHinted) return null
  return (
    <FocusTransparentView style={[styles.area, isAtTop && styles.top, scaleRect(area, scale)]}>
      <View style={styles.line}>
        <KeyHints hints={listHints()} />
      </View>
    </FocusTransparentView>
  )
}

const useStyles = createStyles({
  area: {
    position: 'absolute',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingHorizontal: layout.overscanX - spacing.sm,
    paddingVertical: layout.overscanY - spacing.xs,
    pointerEvents: 'none',
  },
  top: { alignItems: 'center', justifyContent: 'flex-start' },
  line: {
    maxWidth: '100%',
    padding: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.scrim,
  },
})
