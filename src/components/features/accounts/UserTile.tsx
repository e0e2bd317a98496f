import type { ReactNode } from 'react'
import { Focusable, useHasFocus, type FocusProps } from '@/components/primitives/Focusable'
import { FocusRing } from '@/components/primitives/FocusRing'
import { Text } from '@/components/primitives/Text'
import { joinDetails } from '@/lib/format'
import { createStyles } from '@/tokens/styles'
import { spacing, type Tone } from '@/tokens/theme'

export const TILE_AVATAR_SIZES = { large: 112, small: 72 }

type TileSize = keyof typeof TILE_AVATAR_SIZES

type Props = FocusProps & {
  name: string
  size: TileSize
  tag?: { label: string; tone: Tone }
  onPress: () => void
  /** The round artwork. */
  children: ReactNode
}

export function UserTile({ name, size, tag, children, ...focusableProps }: Props) {
  const styles = useStyles()
  return (
    <Focusable
      {...focusableProps}
      variant="bare"
      label={joinDetails(name, tag?.label)}
      style={[styles.tile, styles[size]]}
    >
      <FocusRing shape="circle">{children}</FocusRing>
      <TileName name={name} size={size} />
      {tag && (
        <Text variant="label" tone={tag.tone} align="center" numberOfLines={2}>
          {tag.label}
        </Text>
      )}
    </Focusable>
  )
}

function TileName({ name, size }: Pick<Props, 'name' | 'size'>) {
  const styles = useStyles()
  return (
    <Text
      variant={size === 'large' ? 'heading' : 'bodyMedium'}
      tone={useHasFocus() ? 'primary' : 'muted'}
      numberOfLines={1}
      style={styles.name}
    >
      {name}
    </Text>
  )
}

const useStyles = createStyles({
  tile: { alignItems: 'center', paddingTop: spacing.md, paddingHorizontal: spacing.sm },
  large: { width: 164, height: 194 },
  small: { width: 140, height: 152 },
  name: { marginTop: spacing.lg, marginBottom: spacing.xs },
})
