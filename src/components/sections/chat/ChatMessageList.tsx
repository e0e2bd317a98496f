import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type LayoutChangeEvent } from 'react-native'
import { useStore } from 'zustand'
import type { ChatFeed } from '@/chat/ChatFeed'
import { ChatLine } from '@/components/features/chat/ChatLine'
import { ChatNote } from '@/components/features/chat/ChatNote'
import { useChatAppearance } from '@/hooks/useChatAppearance'
import type { ChannelEmotes } from '@/hooks/useEmotes'
import { selectVisibleEntries } from '@/lib/chat/lineLayout'
import type { Viewer } from '@/lib/chat/messageParts'
import { useSettings } from '@/stores/settingsStore'
import { createStyles, useScale } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'
import { ChatReader, type ScrollDirection } from './ChatReader'

const INITIAL_SIZE = { width: layout.sheetWidth, height: layout.frameHeight }
/** One key press scrolls by this share of the mounted lines. */
const SCROLL_STEP_RATIO = 0.25
/** Heights are low estimates, so the oldest line is surely in view once the rest fits this share. */
const SCROLL_END_RATIO = 0.65

type Props = {
  feed: ChatFeed
  emotes: ChannelEmotes
  viewer: Viewer | null
  isReading: boolean
  onReadingEnd: () => void
  /** Shown after the last message. */
  children: ReactNode
}

/** The only component that renders for each batch. It mounts just the lines that fit. */
export function ChatMessageList({
  feed,
  emotes,
  viewer,
  isReading,
  onReadingEnd,
  children,
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const scale = useScale()
  const appearance = useChatAppearance()
  const lineLimit = useSettings((settings) => settings.chatLineLimit)
  const hidesDeleted = useSettings((settings) => settings.hideDeletedMessages)
  const allEntries = useStore(feed.store, (state) => state.entries)
  const wasCleared = useStore(feed.store, (state) => state.wasCleared)
  const [size, setSize] = useState(INITIAL_SIZE)
  /** The number of messages below the bottom edge. */
  const [scrollOffset, setScrollOffset] = useState(0)
  if (!isReading && scrollOffset !== 0) setScrollOffset(0)

  const keptEntries = allEntries
    .slice(-lineLimit)
    .filter((entry) => !(hidesDeleted && entry.isDeleted))
  const entries = keptEntries.slice(0, Math.max(1, keptEntries.length - scrollOffset))
  const selectEntries = (height: number) =>
    selectVisibleEntries(entries, emotes.parseMessage, {
      ...size,
      height,
      fontSize: appearance.fontSize,
    })
  const visibleEntries = selectEntries(size.height)
  const showsOldest = visibleEntries.length === entries.length

  function scrollList(direction: ScrollDirection) {
    const step = Math.ceil(visibleEntries.length * SCROLL_STEP_RATIO)
    const olderCount = entries.length - selectEntries(size.height * SCROLL_END_RATIO).length
    const offset =
      direction === 'up' ? scrollOffset + Math.min(step, olderCount) : scrollOffset - step
    setScrollOffset(Math.max(0, offset))
  }

  function recordSize({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout
    setSize({ width: width / scale, height: height / scale })
  }

  return (
    <>
      <View testID="chat-messages" onLayout={recordSize} style={styles.list}>
        {wasCleared && showsOldest && allEntries.length < lineLimit && (
          <ChatNote icon="trash-2" text={t('chat.cleared')} />
        )}
        {visibleEntries.map((entry) => (
          <ChatLine
            key={entry.id}
            entry={entry}
            emotes={emotes}
            appearance={appearance}
            viewer={viewer}
          />
        ))}
        {children}
      </View>
      {isReading && <ChatReader onScroll={scrollList} onClose={onReadingEnd} />}
    </>
  )
}

const useStyles = createStyles({
  list: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', paddingBottom: spacing.xs },
})
