import { useCallback, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Icon } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { findLowerQuality } from '@/lib/player/quality'
import type { SlotPlayback } from '@/playback/syncPlaybacks'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'

function findSuggestedQuality({ controller }: SlotPlayback): string | null {
  const state = controller.store.getState()
  return state.notice === 'droppedFrames' ? findLowerQuality(state) : null
}

type Props = { playbacks: readonly SlotPlayback[] }

/** Offers to lower, by one step, the quality of every slot that drops frames. */
export function LowerQualityOffer({ playbacks }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = playbacks.map(({ controller }) => controller.store.subscribe(listener))
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
    },
    [playbacks],
  )
  const isOffered = useSyncExternalStore(subscribe, () => playbacks.some(findSuggestedQuality))

  function lowerQualities(): void {
    for (const playback of playbacks) {
      const quality = findSuggestedQuality(playback)
      if (quality) playback.controller.setOptions({ quality })
    }
  }

  if (!isOffered) return null
  return (
    <FocusGroup trap={['left', 'right']} style={styles.offer}>
      <Icon name="activity" size={20} tone="warning" />
      <Text variant="bodyMedium">{t('player.droppedFrames.title')}</Text>
      <Button label={t('player.droppedFrames.action')} onPress={lowerQualities} />
    </FocusGroup>
  )
}

const useStyles = createStyles({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.md,
    marginBottom: spacing.lg,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
})
