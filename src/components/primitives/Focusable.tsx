import { createContext, use, useImperativeHandle, type ReactNode, type Ref } from 'react'
import { Pressable, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native'
import { useFocusTarget } from '@/hooks/useFocusTarget'
import type { FocusPriority } from '@/lib/FocusTracker'
import { createStyles } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'
import { FocusGroupIdContext } from './FocusGroup'
import { SurfaceContext } from './surface'

const OPPOSITE_SURFACES = { dark: 'inverse', inverse: 'dark' } as const
const NO_PARALLAX = { enabled: false }

const HasFocusContext = createContext(false)

/** Returns whether the enclosing `Focusable` has focus. */
export function useHasFocus(): boolean {
  return use(HasFocusContext)
}

export type FocusHandle = { requestFocus: () => void }

/** The props that a control built on `Focusable` passes through. */
export type FocusProps = {
  ref?: Ref<FocusHandle>
  focusPriority?: FocusPriority
  /** The index in the enclosing `FocusGroup`. If this view unmounts, the nearest one takes focus. */
  listIndex?: number
  onFocus?: () => void
  onBlur?: () => void
}

type Props = FocusProps &
  AccessibilityProps & {
    label: string
    /** `bare` leaves the highlight to the children. The others invert their surface on focus. */
    variant?: 'bare' | 'ghost' | 'outline' | 'raised'
    isSelected?: boolean
    onPress?: () => void
    onLongPress?: () => void
    style?: StyleProp<ViewStyle>
    children?: ReactNode
  }

/** The base of every control: arrows focus it, OK presses it, and a tap does both. */
export function Focusable({
  ref,
  label,
  role = 'button',
  variant = 'ghost',
  isSelected,
  focusPriority,
  listIndex,
  onFocus,
  onBlur,
  onPress,
  onLongPress,
  accessibilityActions = [],
  onAccessibilityAction,
  style,
  children,
  ...accessibilityProps
}: Props) {
  const styles = useStyles()
  const surface = use(SurfaceContext)
  const groupId = use(FocusGroupIdContext)
  const { viewRef, isFocused, recordFocusChange, requestFocus } = useFocusTarget({
    priority: focusPriority,
    groupId,
    listIndex,
  })
  useImperativeHandle(ref, () => ({ requestFocus }))

  function focusAndRun(action: (() => void) | undefined) {
    requestFocus()
    action?.()
  }

  const hasSurface = variant !== 'bare'
  const innerSurface = hasSurface && isFocused ? OPPOSITE_SURFACES[surface] : surface
  return (
    <Pressable
      aria-selected={isSelected}
      {...accessibilityProps}
      ref={viewRef}
      role={role}
      aria-label={label}
      tvParallaxProperties={NO_PARALLAX}
      // TalkBack activates by click, which Pressable ignores on a TV.
      accessibilityActions={[{ name: 'activate' }, ...accessibilityActions]}
      onAccessibilityAction={(event) =>
        event.nativeEvent.actionName === 'activate'
          ? focusAndRun(onPress)
          : onAccessibilityAction?.(event)
      }
      onPress={() => focusAndRun(onPress)}
      onLongPress={onLongPress && (() => focusAndRun(onLongPress))}
      onFocus={() => {
        recordFocusChange(true)
        onFocus?.()
      }}
      onBlur={() => {
        recordFocusChange(false)
        onBlur?.()
      }}
      style={[
        hasSurface && styles[variant],
        variant === 'outline' && surface === 'inverse' && styles.inverseOutline,
        style,
        hasSurface && isSelected && styles.selected,
        hasSurface && isFocused && styles[innerSurface],
      ]}
    >
      <HasFocusContext value={isFocused}>
        <SurfaceContext value={innerSurface}>{children}</SurfaceContext>
      </HasFocusContext>
    </Pressable>
  )
}

const useStyles = createStyles({
  ghost: { borderRadius: radius.sm },
  raised: { borderRadius: radius.sm, backgroundColor: colors.raised },
  outline: { borderRadius: radius.sm, borderWidth: 1, borderColor: colors.outline },
  inverseOutline: { borderColor: colors.inverseOutline },
  selected: { backgroundColor: colors.panel },
  inverse: { backgroundColor: colors.inverse, borderColor: colors.inverse },
  dark: { backgroundColor: colors.canvas, borderColor: colors.canvas },
})
