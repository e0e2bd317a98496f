import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import type { ChatNoticeKind } from '@/api/schema.gen'
import type { IconName } from '@/components/primitives/Icon'
import type { ChatAppearance } from '@/hooks/useChatAppearance'
import type { ChannelEmotes } from '@/hooks/useEmotes'
import { i18n } from '@/i18n'
import { formatTimeOfDay } from '@/i18n/format'
import type { ChatEntry } from '@/lib/chat/ChatLog'
import { resolveBadges } from '@/lib/chat/emotes'
import { mentionsViewer, type Viewer } from '@/lib/chat/messageParts'
import { getNameColor } from '@/lib/chat/nameColor'
import { formatDuration } from '@/lib/format'
import { colors, fonts, textColors } from '@/tokens/theme'
import { ChatCaption } from './ChatCaption'
import { InlineBadge } from './InlineBadge'
import { MessageParts } from './MessageParts'

const NOTICE_ICONS: Record<ChatNoticeKind, IconName> = {
  subscription: 'star',
  raid: 'users',
  announcement: 'volume-2',
  other: 'info',
}

type Props = {
  entry: ChatEntry
  emotes: Pick<ChannelEmotes, 'badges' | 'parseMessage'>
  appearance: ChatAppearance
  viewer: Viewer | null
}

function formatTimestamp({ offsetSec, sentAt }: ChatEntry): string {
  return offsetSec === null ? formatTimeOfDay(sentAt) : formatDuration(offsetSec)
}

/** Dozens mount each second, so a line subscribes to nothing and takes its styles as a prop. */
export const ChatLine = memo(function ChatLine({ entry, emotes, appearance, viewer }: Props) {
  const { notice, replyParent } = entry
  const nameStyle = { color: getNameColor(entry) }
  return (
    <View
      testID="chat-line"
      style={[
        appearance.styles.padding,
        notice && styles.notice,
        mentionsViewer(entry, viewer) && styles.mention,
      ]}
    >
      {notice && (
        <ChatCaption
          icon={NOTICE_ICONS[notice.kind]}
          text={notice.text || i18n.t('chat.announcement')}
          appearance={appearance}
        />
      )}
      {replyParent && (
        <ChatCaption
          icon="corner-up-left"
          text={`${replyParent.userName}: ${replyParent.text}`}
          numberOfLines={1}
          appearance={appearance}
        />
      )}
      {(!notice || entry.text !== '') && (
        <Text allowFontScaling={false} style={appearance.styles.text}>
          {appearance.showTimestamps && (
            <Text style={appearance.styles.timestamp}>{`${formatTimestamp(entry)} `}</Text>
          )}
          {resolveBadges(entry, emotes.badges).map((badge, index) => (
            <InlineBadge key={index} {...badge} appearance={appearance} />
          ))}
          <Text style={[styles.name, nameStyle]}>
            {entry.login ? `${entry.userName} (${entry.login})` : entry.userName}
          </Text>{' '}
          {entry.isDeleted ? (
            <Text style={styles.deleted}>{i18n.t('chat.deleted')}</Text>
          ) : (
            <Text style={entry.isAction && nameStyle}>
              <MessageParts parts={emotes.parseMessage(entry)} appearance={appearance} />
            </Text>
          )}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  notice: { backgroundColor: colors.chatNotice },
  mention: { backgroundColor: colors.chatMention },
  name: { fontFamily: fonts.medium },
  deleted: { color: textColors.dark.subtle },
})
