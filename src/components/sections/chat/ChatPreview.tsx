import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChatLine } from '@/components/features/chat/ChatLine'
import { SettingsCard } from '@/components/features/settings/SettingsCard'
import { useChatAppearance } from '@/hooks/useChatAppearance'
import { useEmotes } from '@/hooks/useEmotes'
import type { ChatEntry } from '@/lib/chat/ChatLog'
import { GLOBAL_SCOPE, listSampleCodes } from '@/lib/chat/emotes'
import { LINE_PADDING_X, LINE_PADDING_Y } from '@/lib/chat/lineLayout'
import { useSettings } from '@/stores/settingsStore'
import { createStyles } from '@/tokens/styles'

/** Example lines under the current chat options, with one real emote of each provider. */
export function ChatPreview() {
  const { t } = useTranslation()
  const styles = useStyles()
  const appearance = useChatAppearance()
  const emotes = useEmotes(GLOBAL_SCOPE)
  const hidesDeleted = useSettings((settings) => settings.hideDeletedMessages)
  const [sentAt] = useState(() => new Date().toISOString())

  const createEntry = (userName: string, fields: Partial<ChatEntry>): ChatEntry => ({
    id: userName,
    userId: '',
    userName,
    color: '',
    badges: [],
    text: '',
    emotes: [],
    sentAt,
    offsetSec: null,
    ...fields,
  })
  const reaction = [t('chat.options.samples.reaction'), ...listSampleCodes(emotes.items)].join(' ')
  const entries = [
    createEntry('Robin', { badges: ['moderator/1'], text: t('chat.options.samples.welcome') }),
    createEntry('Alex', { badges: ['vip/1'], text: reaction }),
    ...(hidesDeleted ? [] : [createEntry('Sam', { isDeleted: true })]),
  ]
  return (
    <SettingsCard title={t('chat.options.preview')}>
      <View style={styles.lines}>
        {entries.map((entry) => (
          <ChatLine
            key={entry.id}
            entry={entry}
            emotes={emotes}
            appearance={appearance}
            viewer={null}
          />
        ))}
      </View>
    </SettingsCard>
  )
}

const useStyles = createStyles({
  lines: { marginHorizontal: -LINE_PADDING_X, marginVertical: -LINE_PADDING_Y },
})
