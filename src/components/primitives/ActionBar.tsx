import { View } from 'react-native'
import type { FocusPriority } from '@/lib/FocusTracker'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'
import { Button, type Action } from './Button'
import { FocusGroup } from './FocusGroup'

type Props = {
  actions: Action[]
  /** Applies to the first action. */
  focusPriority?: FocusPriority
  isCentered?: boolean
  isCompact?: boolean
}

export function ActionBar({
  actions,
  focusPriority = 'default',
  isCentered = false,
  isCompact = false,
}: Props) {
  const styles = useStyles()
  return (
    <FocusGroup style={[styles.bar, isCentered && styles.centered, isCompact && styles.compact]}>
      {actions.map((action, index) => (
        <View key={action.label} style={styles.action}>
          <Button
            {...action}
            isCompact={isCompact}
            focusPriority={index === 0 ? focusPriority : undefined}
          />
        </View>
      ))}
    </FocusGroup>
  )
}

const useStyles = createStyles({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.lg },
  // The group keeps the full width, because tvOS moves focus only along a straight line.
  centered: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    // In the Player, Up and Down open layers, so a second line would be unreachable.
    flexWrap: 'nowrap',
  },
  compact: { gap: spacing.xs },
  action: { flexShrink: 1 },
})
