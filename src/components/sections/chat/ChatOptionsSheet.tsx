import { useTranslation } from 'react-i18next'
import { ChatOptionRows } from './ChatOptionRows'
import { SheetOppositeChat } from './SheetOppositeChat'

type Props = { onClose: () => void }

export function ChatOptionsSheet({ onClose }: Props) {
  const { t } = useTranslation()
  return (
    <SheetOppositeChat title={t('chat.options.title')} onClose={onClose}>
      <ChatOptionRows variant="sheet" />
    </SheetOppositeChat>
  )
}
