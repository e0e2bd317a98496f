import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import type { ChatFeed } from '@/chat/ChatFeed'
import { ChatHeader } from '@/components/features/chat/ChatHeader'
import { ChatNote } from '@/components/features/chat/ChatNote'
import { ChatPlaceholder } from '@/components/features/chat/ChatPlaceholder'
import { ChatSkeleton } from '@/components/features/chat/ChatSkeleton'
import { useEmotes } from '@/hooks/useEmotes'
import type { MediaItem } from '@/lib/catalogItem'
import type { Viewer } from '@/lib/chat/messageParts'
import { ChatMessageList } from './ChatMessageList'

type Props = {
  item: MediaItem
  feed: ChatFeed
  viewer: Viewer | null
  isReading: boolean
  onReadingEnd: () => void
}

export function ChatFeedView({ item, ...listProps }: Props) {
  const { feed, isReading } = listProps
  const { t } = useTranslation()
  const emotes = useEmotes(item.channelId)
  const status = useStore(feed.store, (state) => state.status)
  const roomState = useStore(feed.store, (state) => state.roomState)
  const isEmpty = useStore(feed.store, (state) => state.entries.length === 0 && !state.wasCleared)
  // A panel that opens for reading has no messages yet, and a paused feed would add none.
  useEffect(() => feed.setPaused(isReading && !isEmpty), [feed, isReading, isEmpty])

  const kind = item.kind === 'live' ? 'live' : 'replay'
  return (
    <>
      <ChatHeader title={t(`chat.${isReading ? 'reading' : kind}.title`)} roomState={roomState} />
      <ChatMessageList {...listProps} emotes={emotes}>
        {isEmpty && status === 'connecting' && <ChatSkeleton />}
        {isEmpty && status === 'connected' && (
          <ChatPlaceholder
            icon="message-square"
            title={t(`chat.${kind}.emptyTitle`)}
            body={t(`chat.${kind}.emptyBody`)}
          />
        )}
        {status === 'reconnecting' && (
          <ChatNote icon="refresh-cw" text={t('chat.reconnecting')} tone="warning" />
        )}
        {status === 'closed' && <ChatNote icon="slash" text={t(`chat.${kind}.closed`)} />}
      </ChatMessageList>
    </>
  )
}
