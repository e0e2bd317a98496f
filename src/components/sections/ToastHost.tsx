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

/** Shows the queued toasts one at a time. A toast never takes focus. */
export function ToastHost() {
  const styles = useStyles()
  const animation = useMotion(fadeIn)
  const toast = useToastStore((state) => state.queue[0])
  const isLowered = useToastStore((state) => state.isLowered)
  const isInset = useToastStore((state) => state.isInset)
  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <FocusTransparentView style={styles.corner}>
      <Animated.View
        key={toast.title}
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.toast, isLowered && styles.lowered, isInset && styles.inset, animation]}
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
  corner: {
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
  lowered: { marginTop: layout.buttonHeight + spacing.lg },
  inset: { marginRight: 160 },
  text: { flex: 1 },
})
