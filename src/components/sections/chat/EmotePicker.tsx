import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChatSkeleton } from '@/components/features/chat/ChatSkeleton'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { KeyHints } from '@/components/primitives/KeyHints'
import { Layer } from '@/components/primitives/Layer'
import { TabBar } from '@/components/primitives/TabBar'
import { Text } from '@/components/primitives/Text'
import type { ChannelEmotes } from '@/hooks/useEmotes'
import { listEmoji } from '@/lib/chat/emoji'
import { GLOBAL_SCOPE } from '@/lib/chat/emotes'
import { scaleRect, type Rect } from '@/lib/player/layout'
import { cycleSkinTone, useComposerStore } from '@/stores/composerStore'
import { createStyles, useScale } from '@/tokens/styles'
import { colors, spacing } from '@/tokens/theme'
import { EmoteGrid } from './EmoteGrid'
import { RecentMessageList } from './RecentMessageList'

const TAB_IDS = ['recent', 'channel', 'global', 'emoji'] as const

type Props = {
  emotes: ChannelEmotes
  area: Rect
  onPickCode: (code: string) => void
  onPickMessage: (text: string) => void
  onClose: () => void
}

/** Covers the composer's keyboard with the emotes, emoji and recent messages. */
export function EmotePicker({ emotes, area, onPickCode, onPickMessage, onClose }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const scale = useScale()
  const skinTone = useComposerStore((state) => state.skinTone)
  const [tabId, setTabId] = useState<(typeof TAB_IDS)[number]>('channel')
  const [focusedCode, setFocusedCode] = useState('')

  function listCodes(): string[] {
    if (tabId === 'emoji') return listEmoji(skinTone)
    return [...emotes.index.values()]
      .filter(({ scope }) => (scope === GLOBAL_SCOPE) === (tabId === 'global'))
      .map(({ code }) => code)
  }

  function renderTab() {
    if (tabId === 'recent') return <RecentMessageList onPick={onPickMessage} />
    if (tabId !== 'emoji' && emotes.isLoading) return <ChatSkeleton />
    return (
      <EmoteGrid
        codes={listCodes()}
        index={emotes.index}
        width={area.width}
        onPick={onPickCode}
        onFocus={setFocusedCode}
      />
    )
  }

  return (
    <Layer onClose={onClose}>
      <View
        role="dialog"
        aria-label={t('chat.composer.allEmotes')}
        style={[styles.picker, scaleRect(area, scale)]}
      >
        <FocusGroup style={styles.header}>
          <View style={styles.tabs}>
            <TabBar
              tabs={TAB_IDS.map((id) => ({ id, label: t(`chat.composer.tabs.${id}`) }))}
              selectedId={tabId}
              focusPriority="default"
              onSelect={setTabId}
            />
          </View>
          {tabId === 'emoji' && (
            <Button
              variant="ghost"
              label={t('chat.composer.skinTone')}
              icon={<Text variant="heading">{`👋${skinTone}`}</Text>}
              onPress={cycleSkinTone}
            />
          )}
        </FocusGroup>
        <FocusGroup
          key={tabId}
          role="tabpanel"
          trap={['left', 'right']}
          onBlur={() => setFocusedCode('')}
          style={styles.content}
        >
          {renderTab()}
        </FocusGroup>
        <View style={styles.footer}>
          <KeyHints hints={[{ keys: 'back', label: t('chat.composer.keyboard') }]} />
          <Text variant="figure" numberOfLines={1} style={styles.code}>
            {emotes.index.get(focusedCode)?.code}
          </Text>
        </View>
      </View>
    </Layer>
  )
}

const useStyles = createStyles({
  picker: { position: 'absolute', gap: spacing.sm, backgroundColor: colors.canvas },
  header: { height: 36, flexDirection: 'row', gap: spacing.sm },
  tabs: { flexGrow: 1 },
  content: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingBottom: spacing.xl,
  },
  code: { flexShrink: 1 },
})
