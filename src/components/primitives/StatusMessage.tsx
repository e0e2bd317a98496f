import { use } from 'react'
import { View } from 'react-native'
import type { FocusPriority } from '@/lib/FocusTracker'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'
import { ActionBar } from './ActionBar'
import type { Action } from './Button'
import { Icon, type IconName } from './Icon'
import { SurfaceContext } from './surface'
import { Text } from './Text'

type Props = {
  icon: IconName
  title: string
  body: string
  actions?: Action[]
  focusPriority?: FocusPriority
  hasCompactActions?: boolean
}

/** The empty, error, offline or rate-limited state of a screen or region. */
export function StatusMessage({
  icon,
  title,
  body,
  actions,
  focusPriority,
  hasCompactActions,
}: Props) {
  const styles = useStyles()
  return (
    <View style={styles.message} aria-live="polite">
      <View style={[styles.iconBox, styles[use(SurfaceContext)]]}>
        <Icon name={icon} size={24} />
      </View>
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      <Text tone="muted" align="center" style={styles.body}>
        {body}
      </Text>
      {actions && (
        <ActionBar
          actions={actions}
          focusPriority={focusPriority}
          isCentered
          isCompact={hasCompactActions}
        />
      )}
    </View>
  )
}

const useStyles = createStyles({
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  iconBox: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  dark: { borderColor: colors.outline },
  inverse: { borderColor: colors.inverseOutline },
  body: { maxWidth: 376 },
})
