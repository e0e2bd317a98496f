import { useState } from 'react'
import { View } from 'react-native'
import { useBackKey, useRemoteKeys } from '@/hooks/useRemote'
import { createStyles } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'
import { FocusGroup } from './FocusGroup'
import { Icon } from './Icon'
import { OptionRow, type OptionRowProps } from './OptionRow'
import { Text } from './Text'
import { TouchTarget } from './TouchTarget'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

type Props<Value> = Omit<OptionRowProps, 'onFocus' | 'onBlur'> & {
  options: readonly Value[]
  value: Value
  formatValue?: (value: Value) => string
  onChange: (value: Value) => void
  /** For a pane that Left leaves: OK starts and ends editing. Otherwise arrows act at once. */
  requiresEditMode?: boolean
}

export function StepperRow<Value extends string | number>({
  options,
  value,
  formatValue = String,
  onChange,
  requiresEditMode = false,
  ...rowProps
}: Props<Value>) {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const [isEditing, setIsEditing] = useState(false)
  const capturesArrows = isEditing || !requiresEditMode

  const getOption = (step: number) => options[options.indexOf(value) + step]

  function applyStep(step: number) {
    const option = getOption(step)
    if (option !== undefined) onChange(option)
  }

  useRemoteKeys(({ key, phase }) => {
    if (!isFocused || !capturesArrows || phase === 'holdEnd') return
    if (key === 'left') applyStep(-1)
    if (key === 'right') applyStep(1)
  })
  useBackKey(isEditing ? () => setIsEditing(false) : undefined)

  const renderArrow = (direction: 'left' | 'right', step: number) => (
    <TouchTarget
      testID={`step-${direction}`}
      onPress={() => applyStep(step)}
      style={[styles.arrow, getOption(step) === undefined && styles.disabled]}
    >
      <Icon name={`chevron-${direction}`} tone={isEditing ? 'accent' : 'primary'} />
    </TouchTarget>
  )

  return (
    <FocusGroup trap={capturesArrows ? ['left', 'right'] : []}>
      <OptionRow
        {...rowProps}
        role="slider"
        aria-valuetext={formatValue(value)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          applyStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onPress={() => setIsEditing(requiresEditMode && !isEditing)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false)
          setIsEditing(false)
        }}
      >
        <View style={[styles.stepper, isEditing && styles.editing]}>
          {renderArrow('left', -1)}
          <Text variant="figure" align="center" style={styles.value}>
            {formatValue(value)}
          </Text>
          {renderArrow('right', 1)}
        </View>
      </OptionRow>
    </FocusGroup>
  )
}

const useStyles = createStyles({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -8,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: 'transparent',
  },
  editing: { borderColor: colors.accent },
  arrow: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
  value: { minWidth: 44 },
})
