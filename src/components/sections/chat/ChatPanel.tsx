import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChatHeader } from '@/components/features/chat/ChatHeader'
import { ChatPlaceholder } from '@/components/features/chat/ChatPlaceholder'
import { useProfileAccount } from '@/hooks/useActiveAccount'
import { useChatFeed } from '@/hooks/useChatFeed'
import type { MediaItem } from '@/lib/catalogItem'
import type { PlaybackController } from '@/playback/types'
import { createStyles } from '@/tokens/styles'
import { ChatFeedView } from './ChatFeedView'

type Props = {
  item: MediaItem
  controller: PlaybackController
  /** Pauses the chat and gives it focus, so that the viewer can scroll back. */
  isReading: boolean
  onReadingEnd: () => void
}

/** The live or replayed chat of `item`, in step with `controller`. It fills its parent. */
export function ChatPanel({ item, controller, isReading, onReadingEnd }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const viewer = useProfileAccount()
  const feed = useChatFeed(item, controller, viewer?.id)
  useEffect(() => {
    if (isReading && !feed) onReadingEnd()
  }, [isReading, feed, onReadingEnd])

  return (
    <View role="region" aria-label={t('chat.live.title')} style={styles.panel}>
      {feed ? (
        <ChatFeedView
          item={item}
          feed={feed}
          viewer={viewer}
          isReading={isReading}
          onReadingEnd={onReadingEnd}
        />
      ) : (
        <>
          <ChatHeader title={t('chat.replay.title')} roomState={null} />
          <ChatPlaceholder
            icon="film"
            title={t('chat.noReplay.title')}
            body={t('chat.noReplay.body')}
          />
        </>
      )}
    </View>
  )
}

const useStyles = createStyles({ panel: { flex: 1, paddingBottom: 20 } })
