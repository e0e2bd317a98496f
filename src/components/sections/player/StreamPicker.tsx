import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { Gradient } from '@/components/primitives/Gradient'
import { KeyHints, type KeyHint } from '@/components/primitives/KeyHints'
import { Layer } from '@/components/primitives/Layer'
import { TabBar } from '@/components/primitives/TabBar'
import { useActiveAccount } from '@/hooks/useActiveAccount'
import { useFocusTracker } from '@/hooks/useFocusTracker'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useMotion } from '@/hooks/useMotion'
import { getItemKey, isMediaItem, type CatalogItem } from '@/lib/catalogItem'
import { findDefaultSlotIndex } from '@/lib/player/session'
import { createStyles } from '@/tokens/styles'
import { colors, fadeIn, layout, spacing } from '@/tokens/theme'
import {
  FollowedStreams,
  GameStreams,
  LiveStreams,
  RecentItems,
  type PickerHandlers,
} from './PickerLists'
import { PickerSearch } from './PickerSearch'
import type { PlayerSectionProps } from './props'

const TAB_IDS = ['following', 'live', 'sameGame', 'recent', 'search'] as const

type Props = PlayerSectionProps & { slotIndex?: number }

/** Offers other streams over the playing video. Only a search lists those that are open. */
export function StreamPicker({ player, focused: { item }, slotIndex }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const animation = useMotion(fadeIn)
  const screenTracker = useFocusTracker()
  const isSignedIn = useActiveAccount() !== null
  const [tabId, setTabId] = useState<(typeof TAB_IDS)[number]>(isSignedIn ? 'following' : 'live')
  const [openKeys] = useState(() => player.playbacks.map((playback) => getItemKey(playback.item)))

  const { session, openItem, openSmallItem } = player
  const gameId = item.kind === 'vod' ? '' : item.gameId
  const targetIndex = slotIndex ?? findDefaultSlotIndex(session)
  const replacesMain = session.mode !== 'multi' && targetIndex === session.focusedSlotIndex

  const handlers = useMemo<PickerHandlers>(() => {
    function openCard(card: CatalogItem): void {
      if (isMediaItem(card)) openItem(card, slotIndex)
      // In the grid, focus moves to the slot that now has the sound.
      screenTracker.releaseFocus()
    }
    function openSmallCard(card: CatalogItem): void {
      if (isMediaItem(card)) openSmallItem(card)
    }
    return { onItemPress: openCard, onItemLongPress: replacesMain ? openSmallCard : openCard }
  }, [openItem, openSmallItem, slotIndex, replacesMain, screenTracker])

  function listHints(): KeyHint[] {
    const close: KeyHint = { keys: 'back', label: t('common.close') }
    if (replacesMain) {
      const watch: KeyHint = { keys: 'ok', label: t('player.picker.watch') }
      return [watch, { keys: 'holdOk', label: t('player.picker.addBeside') }, close]
    }
    const isAdding = targetIndex === null || !session.slots[targetIndex]
    return [
      { keys: 'ok', label: t(isAdding ? 'player.picker.add' : 'player.actions.replace') },
      close,
    ]
  }

  // The Player shows the offline state, which each list would repeat.
  if (!useIsOnline()) return null
  const tabs = TAB_IDS.filter(
    (id) => (id !== 'following' || isSignedIn) && (id !== 'sameGame' || gameId !== ''),
  ).map((id) => ({ id, label: t(`player.picker.tabs.${id}`) }))
  return (
    <Layer onClose={player.closePanel}>
      <Animated.View
        role="dialog"
        aria-label={t('player.otherStreams')}
        style={[styles.picker, animation]}
      >
        <Gradient from="bottom" style={styles.shade} />
        <View style={styles.inset}>
          <TabBar tabs={tabs} selectedId={tabId} onSelect={setTabId} focusPriority="fallback" />
        </View>
        <View style={[styles.content, tabId !== 'search' && styles.list]}>
          {tabId === 'following' && <FollowedStreams {...handlers} excludedKeys={openKeys} />}
          {tabId === 'live' && <LiveStreams {...handlers} excludedKeys={openKeys} />}
          {tabId === 'sameGame' && (
            <GameStreams {...handlers} excludedKeys={openKeys} gameId={gameId} />
          )}
          {tabId === 'recent' && <RecentItems {...handlers} excludedKeys={openKeys} />}
          {tabId === 'search' && <PickerSearch {...handlers} />}
        </View>
        <View style={styles.inset}>
          <KeyHints hints={listHints()} />
        </View>
      </Animated.View>
    </Layer>
  )
}

const useStyles = createStyles({
  picker: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingBottom: layout.overscanY,
    backgroundColor: colors.canvas,
  },
  shade: { right: 0, bottom: '100%', left: 0, height: 90 },
  inset: { paddingHorizontal: layout.overscanX },
  content: { marginLeft: layout.overscanX - layout.focusInset, paddingTop: spacing.sm },
  list: { height: 200 },
})
