import { View } from 'react-native'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { layout, spacing, typography } from '@/tokens/theme'

const TOP_PADDING = spacing.xs

export const ROW_HEADING_HEIGHT = TOP_PADDING + typography.heading.lineHeight

type Props = { title: string; caption?: string }

export function RowHeading({ title, caption }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.heading}>
      <Text variant="heading" role="heading" numberOfLines={1}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="label" tone="subtle">
          {caption}
        </Text>
      )}
    </View>
  )
}

const useStyles = createStyles({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingTop: TOP_PADDING,
    paddingLeft: layout.focusInset,
  },
})
