import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { ChatPlaceholder } from '@/components/features/chat/ChatPlaceholder'
import { OptionRow } from '@/components/primitives/OptionRow'
import { useComposerStore } from '@/stores/composerStore'

type Props = { onPick: (text: string) => void }

export function RecentMessageList({ onPick }: Props) {
  const { t } = useTranslation()
  const messages = useComposerStore((state) => state.recentMessages)
  if (messages.length === 0) {
    return (
      <ChatPlaceholder
        icon="clock"
        title={t('chat.composer.noRecent.title')}
        body={t('chat.composer.noRecent.body')}
      />
    )
  }
  return (
    <ScrollView showsVerticalScrollIndicator={false}>
      {messages.map((text) => (
        <OptionRow key={text} icon="clock" label={text} onPress={() => onPick(text)} />
      ))}
    </ScrollView>
  )
}
