import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CardFocusReporter } from '@/components/features/catalog/CardFocusReporter'
import { getCardLabel } from '@/components/features/catalog/cardText'
import { Artwork } from '@/components/primitives/Artwork'
import { Focusable } from '@/components/primitives/Focusable'
import type { LiveItem } from '@/lib/catalogItem'
import { openItem } from '@/navigation/actions'
import { useServices } from '@/services/services'
import { createStyles, useScale } from '@/tokens/styles'
import { colors, spacing } from '@/tokens/theme'

const THUMBNAIL_SIZE = { width: 64, height: 36 }

export const THUMBNAIL_STRIDE = THUMBNAIL_SIZE.width + spacing.sm

/** The position in the strip that the focused thumbnail scrolls to. */
export const CENTER_INDEX = 2

type Props = {
  stream: LiveItem
  listIndex: number
  isSelected: boolean
  onLongPress: (stream: LiveItem) => void
}

export const SpotlightThumbnail = memo(function SpotlightThumbnail({
  stream,
  listIndex,
  isSelected,
  onLongPress,
}: Props) {
  useTranslation()
  const { ScrollSnapItem } = useServices().remote
  const styles = useStyles()
  return (
    <ScrollSnapItem offset={CENTER_INDEX * THUMBNAIL_STRIDE * useScale()} style={styles.cell}>
      <Focusable
        variant="bare"
        label={getCardLabel(stream)}
        isSelected={isSelected}
        listIndex={listIndex}
        focusPriority={isSelected ? 'default' : undefined}
        onPress={() => openItem(stream)}
        onLongPress={() => onLongPress(stream)}
        style={!isSelected && styles.dimmed}
      >
        <CardFocusReporter item={stream} />
        <Artwork {...THUMBNAIL_SIZE} url={stream.thumbnailUrl} fallbackIcon="video" isVolatile />
        <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
      </Focusable>
    </ScrollSnapItem>
  )
})

const useStyles = createStyles({
  cell: { marginRight: spacing.sm },
  dimmed: { opacity: 0.5 },
  underline: { height: 2, marginTop: 5 },
  selectedUnderline: { backgroundColor: colors.accent },
})
