import { useEffect } from 'react'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { Avatar } from '@/components/primitives/Avatar'
import { FocusTransparentView } from '@/components/primitives/FocusTransparentView'
import { Icon } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { useMotion } from '@/hooks/useMotion'
import { dismissToast, useToastStore } from '@/stores/toastStore'
import { createStyles } from '@/tokens/styles'
import { colors, fadeIn, layout, radius, spacing } from '@/tokens/theme'

const TOAST_DURATION_MS = 5000
/** Fits the longest translation of a screen's corner button, and a gap. */
const CORNER_BUTTON_WIDTH = 160

/** Shows the queued toasts one at a time. A toast never takes focus. */
export function ToastHost() {
  const styles = useStyles()
  const animation = useMotion(fadeIn)
  const toast = useToastStore((state) => state.queue[0])
  const placement = useToastStore((state) => state.placement)
  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <FocusTransparentView style={styles.host}>
      <Animated.View
        key={toast.title}
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.toast, styles[placement], animation]}
      >
        {toast.imageUrl ? (
          <Avatar url={toast.imageUrl} size={36} />
        ) : (
          <Icon name={toast.icon ?? 'info'} size={20} />
        )}
        <View style={styles.text}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {toast.title}
          </Text>
          {toast.body ? (
            <Text variant="caption" tone="muted" numberOfLines={3}>
              {toast.body}
            </Text>
          ) : null}
        </View>
      </Animated.View>
    </FocusTransparentView>
  )
}

const useStyles = createStyles({
  host: {
    position: 'absolute',
    top: layout.overscanY,
    right: layout.overscanX,
    pointerEvents: 'none',
  },
  toast: {
    width: 330,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  corner: {},
  belowRow: { marginTop: layout.buttonHeight + spacing.lg },
  besideButton: { marginRight: CORNER_BUTTON_WIDTH },
  text: { flex: 1 },
})
