import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CARD_GAP } from '@/components/features/catalog/CatalogCard'
import { RowHeading } from '@/components/features/catalog/RowHeading'
import { WideStreamCard } from '@/components/features/catalog/WideStreamCard'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { CardMenu } from '@/components/sections/catalog/CardMenu'
import type { LiveItem } from '@/lib/catalogItem'
import { openItem } from '@/navigation/actions'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'

type Props = { stream: LiveItem }

export function ChannelLiveRow({ stream }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  return (
    <>
      <RowHeading title={t('common.live')} />
      <FocusGroup trap={['right']} style={styles.row}>
        <WideStreamCard
          stream={stream}
          onPress={() => openItem(stream)}
          onLongPress={() => setIsMenuOpen(true)}
        />
      </FocusGroup>
      {isMenuOpen && <CardMenu item={stream} onClose={() => setIsMenuOpen(false)} />}
    </>
  )
}

const useStyles = createStyles({ row: { padding: layout.focusInset, paddingBottom: CARD_GAP } })
