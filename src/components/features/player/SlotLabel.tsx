import { View } from 'react-native'
import { useStore } from 'zustand'
import { Icon } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import type { SlotPlayback } from '@/playback/syncPlaybacks'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'

type Props = { playback: SlotPlayback; isHighlighted: boolean }

/** Names one of several streams, with its sound and resolution. */
export function SlotLabel({ playback: { item, controller }, isHighlighted }: Props) {
  const styles = useStyles()
  const isMuted = useStore(controller.store, (state) => state.muted)
  const height = useStore(controller.store, (state) => state.track?.height)
  return (
    <View style={[styles.label, isHighlighted && styles.highlighted]}>
      <Icon name={isMuted ? 'volume-x' : 'volume-2'} size={14} />
      <Text variant="bodyMedium" numberOfLines={1} style={styles.name}>
        {item.displayName}
      </Text>
      {height !== undefined && (
        <Text variant="figure" tone={isHighlighted ? 'primary' : 'muted'}>
          {height}p
        </Text>
      )}
    </View>
  )
}

const useStyles = createStyles({
  label: {
    height: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.scrim,
  },
  highlighted: { backgroundColor: colors.accent },
  name: { flexShrink: 1 },
})
