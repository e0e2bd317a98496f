import { useTranslation } from 'react-i18next'
import { Sheet } from '@/components/primitives/Sheet'
import { useSettings } from '@/stores/settingsStore'
import { ChatOptionRows } from './ChatOptionRows'

type Props = { onClose: () => void }

/** Opens opposite the chat panel, which shows each change at once. */
export function ChatOptionsSheet({ onClose }: Props) {
  const { t } = useTranslation()
  const chatSide = useSettings((settings) => settings.chatSide)
  return (
    <Sheet
      title={t('chat.options.title')}
      side={chatSide === 'left' ? 'right' : 'left'}
      hints={[
        { keys: ['left', 'right'], label: t('common.change') },
        { keys: 'back', label: t('common.done') },
      ]}
      onClose={onClose}
    >
      <ChatOptionRows variant="sheet" />
    </Sheet>
  )
}
