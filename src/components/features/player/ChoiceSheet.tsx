import { Icon } from '@/components/primitives/Icon'
import { OptionRow } from '@/components/primitives/OptionRow'
import { Sheet } from '@/components/primitives/Sheet'

type Props<Value> = {
  title: string
  subtitle?: string
  options: readonly Value[]
  value: Value
  formatValue: (value: Value) => string
  onChange: (value: Value) => void
  onClose: () => void
}

/** A list of options, of which one applies. Choosing closes it. */
export function ChoiceSheet<Value extends string | number>({
  options,
  value,
  formatValue,
  onChange,
  ...sheetProps
}: Props<Value>) {
  return (
    <Sheet {...sheetProps}>
      {options.map((option) => (
        <OptionRow
          key={option}
          role="radio"
          label={formatValue(option)}
          aria-checked={option === value}
          focusPriority={option === value ? 'default' : undefined}
          onPress={() => {
            onChange(option)
            sheetProps.onClose()
          }}
        >
          {option === value && <Icon name="check" tone="accent" />}
        </OptionRow>
      ))}
    </Sheet>
  )
}
