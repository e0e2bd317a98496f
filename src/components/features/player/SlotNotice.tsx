import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { colors, fill, spacing } from '@/tokens/theme'

type Props = {
  icon?: IconName
  label?: string
  title?: string
  body?: string
  children?: ReactNode
}

/** Fills a slot that has no video with a message that fits a quarter of the screen. */
export function SlotNotice({ icon, label, title, body, children }: Props) {
  const styles = useStyles()
  return (
    <View aria-live="polite" style={styles.notice}>
      {icon && <Icon name={icon} size={24} />}
      {label !== undefined && (
        <Text variant="label" tone="subtle" numberOfLines={1}>
          {label}
        </Text>
      )}
      {title !== undefined && (
        <Text variant="heading" align="center" numberOfLines={2}>
          {title}
        </Text>
      )}
      {body !== undefined && (
        <Text variant="caption" tone="muted" align="center" numberOfLines={2}>
          {body}
        </Text>
      )}
      {children}
    </View>
  )
}

const useStyles = createStyles({
  notice: {
    ...fill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.raised,
  },
})
