import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useBackKey } from '@/hooks/useRemote'
import { useRepeatingArrows } from '@/hooks/useRepeatingArrows'
import { createStyles, useScale } from '@/tokens/styles'
import { colors, radius, spacing, typography } from '@/tokens/theme'
import type { FocusHandle } from './Focusable'
import { FocusGroup } from './FocusGroup'
import { Icon } from './Icon'
import { OptionRow, type OptionRowProps } from './OptionRow'
import { Text } from './Text'
import { TouchTarget } from './TouchTarget'

const ARROWS = ['left', 'right'] as const
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const REPEAT_INTERVAL_MS = 150
/** The figure font is monospaced, with an advance of 0.6 em. */
const CHARACTER_WIDTH = typography.figure.fontSize * 0.6

type Arrow = (typeof ARROWS)[number]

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
  const { t } = useTranslation()
  const styles = useStyles()
  const scale = useScale()
  const groupRef = useRef<FocusHandle>(null)
  const [isFocused, setIsFocused] = useState(false)
  const [isEditing, setIsEditing] = useState(false)
  const capturedArrows = isEditing || !requiresEditMode ? ARROWS : []
  const okHint = { keys: 'ok', label: t(isEditing ? 'common.done' : 'common.change') } as const
  // The longest option sets the width, so that an arrow stays under the finger that taps it.
  const valueWidth =
    Math.max(...options.map((option) => formatValue(option).length)) * CHARACTER_WIDTH

  const getOption = (arrow: Arrow) => options[options.indexOf(value) + (arrow === 'left' ? -1 : 1)]

  function applyArrow(arrow: Arrow) {
    const option = getOption(arrow)
    if (option !== undefined) onChange(option)
  }

  useRepeatingArrows(isFocused ? capturedArrows : [], REPEAT_INTERVAL_MS, applyArrow)
  useBackKey(isEditing ? () => setIsEditing(false) : undefined)

  const renderArrow = (arrow: Arrow) => (
    <TouchTarget
      testID={`step-${arrow}`}
      hitSlop={spacing.md}
      onPress={() => {
        groupRef.current?.requestFocus()
        applyArrow(arrow)
      }}
      style={[styles.arrow, getOption(arrow) === undefined && styles.disabled]}
    >
      <Icon name={`chevron-${arrow}`} tone={isEditing ? 'accent' : 'primary'} />
    </TouchTarget>
  )

  return (
    <FocusGroup ref={groupRef} trap={capturedArrows}>
      <OptionRow
        {...rowProps}
        role="slider"
        aria-valuetext={formatValue(value)}
        keyHint={requiresEditMode && isFocused ? okHint : undefined}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          applyArrow(nativeEvent.actionName === 'increment' ? 'right' : 'left')
        }
        onPress={() => setIsEditing(requiresEditMode && !isEditing)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false)
          setIsEditing(false)
        }}
      >
        <View style={[styles.stepper, isEditing && styles.editing]}>
          {renderArrow('left')}
          <Text variant="figure" align="center" style={{ minWidth: valueWidth * scale }}>
            {formatValue(value)}
          </Text>
          {renderArrow('right')}
        </View>
      </OptionRow>
    </FocusGroup>
  )
}

const useStyles = createStyles({
  stepper: {
    minWidth: 106,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -8,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: 'transparent',
  },
  editing: { borderColor: colors.accent },
  arrow: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
})
