import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createRetryAction } from '@/components/features/status/commonActions'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import type { FocusPriority } from '@/lib/FocusTracker'
import { createStyles } from '@/tokens/styles'
import { colors, layout, radius, spacing } from '@/tokens/theme'

type Props = { icon: IconName; text: string; focusPriority?: FocusPriority; onRetry?: () => void }

/** Takes the place of a row's cards, and says why there are none. */
export function RowMessage({ icon, text, focusPriority, onRetry }: Props) {
  useTranslation()
  const styles = useStyles()
  const message = (
    <>
      <Icon name={icon} size={20} tone="muted" />
      <Text tone="muted">{text}</Text>
    </>
  )
  // An empty focus guide would take the focus itself.
  if (!onRetry) return <View style={styles.panel}>{message}</View>
  return (
    <FocusGroup trap={['right']} style={styles.panel}>
      {message}
      <Button {...createRetryAction(onRetry)} focusPriority={focusPriority} />
    </FocusGroup>
  )
}

const useStyles = createStyles({
  panel: {
    height: layout.buttonHeight + spacing.xl * 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    margin: layout.focusInset,
    marginRight: layout.overscanX,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
})
