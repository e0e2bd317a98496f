import { SettingsList } from '@/components/features/settings/SettingsList'
import { ChatOptionRows } from '../chat/ChatOptionRows'
import { ChatPreview } from '../chat/ChatPreview'

export function ChatSettings() {
  return (
    <>
      <ChatPreview />
      <SettingsList>
        <ChatOptionRows variant="settings" />
      </SettingsList>
    </>
  )
}
