import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Sheet } from '@/components/primitives/Sheet'
import { useSettings } from '@/stores/settingsStore'

type Props = { title: string; onClose: () => void; children: ReactNode }

/** A sheet of settings that leaves the chat panel in view, so that each change shows at once. */
export function SheetOppositeChat(props: Props) {
  const { t } = useTranslation()
  const chatSide = useSettings((settings) => settings.chatSide)
  return (
    <Sheet
      {...props}
      side={chatSide === 'left' ? 'right' : 'left'}
      hints={[
        { keys: ['left', 'right'], label: t('common.change') },
        { keys: 'back', label: t('common.done') },
      ]}
    />
  )
}
