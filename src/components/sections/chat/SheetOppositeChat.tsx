import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Sheet } from '@/components/primitives/Sheet'
import { useSettings } from '@/stores/settingsStore'

type Props = {
  title: string
  /** The side to leave in view instead of the chat's. */
  visibleSide?: 'left' | 'right'
  onClose: () => void
  children: ReactNode
}

/** A sheet of settings that leaves the chat panel in view, so that each change shows at once. */
export function SheetOppositeChat({ visibleSide, ...sheetProps }: Props) {
  const { t } = useTranslation()
  const chatSide = useSettings((settings) => settings.chatSide)
  return (
    <Sheet
      {...sheetProps}
      side={(visibleSide ?? chatSide) === 'left' ? 'right' : 'left'}
      hints={[
        { keys: ['left', 'right'], label: t('common.change') },
        { keys: 'back', label: t('common.done') },
      ]}
    />
  )
}
