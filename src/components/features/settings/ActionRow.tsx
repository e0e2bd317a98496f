import { Icon, type IconName } from '@/components/primitives/Icon'
import { OptionRow } from '@/components/primitives/OptionRow'
import { Text } from '@/components/primitives/Text'

type Props = {
  label: string
  description: string
  icon: IconName
  /** The progress or result of the action, in a few words. */
  status?: string
  isBusy?: boolean
  hasFailed?: boolean
  onPress: () => void
}

/** A Settings row that runs an action. It keeps focus, and ignores presses, while it is busy. */
export function ActionRow({ icon, status, isBusy, hasFailed, onPress, ...rowProps }: Props) {
  return (
    <OptionRow
      {...rowProps}
      aria-busy={isBusy}
      aria-valuetext={status}
      onPress={isBusy ? undefined : onPress}
    >
      <Text variant="figure" tone={hasFailed ? 'warning' : 'primary'} aria-live="polite">
        {status}
      </Text>
      <Icon name={icon} />
    </OptionRow>
  )
}
