import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Icon } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useBackKey } from '@/hooks/useRemote'
import { useRepeatingArrows } from '@/hooks/useRepeatingArrows'
import { LINE_PADDING_X } from '@/lib/chat/lineLayout'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'

const REPEAT_INTERVAL_MS = 200
const SCROLL_DIRECTIONS = ['up', 'down'] as const

export type ScrollDirection = (typeof SCROLL_DIRECTIONS)[number]

type Props = { onScroll: (direction: ScrollDirection) => void; onClose: () => void }

/** The footer of a paused chat. It holds focus, so that Up and Down only scroll. */
export function ChatReader({ onScroll, onClose }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()

  useBackKey(onClose)
  useRepeatingArrows(SCROLL_DIRECTIONS, REPEAT_INTERVAL_MS, onScroll)

  return (
    <FocusGroup trap={['up', 'down', 'left', 'right']} style={styles.footer}>
      <View style={styles.hint}>
        {SCROLL_DIRECTIONS.map((direction) => (
          <TouchTarget
            key={direction}
            testID={`scroll-${direction}`}
            onPress={() => onScroll(direction)}
            style={styles.arrow}
          >
            <Icon name={`chevron-${direction}`} />
          </TouchTarget>
        ))}
        <Text variant="caption" tone="muted">
          {t('chat.reading.scroll')}
        </Text>
      </View>
      <Button
        label={t('chat.reading.resume')}
        icon="play"
        focusPriority="immediate"
        onPress={onClose}
      />
    </FocusGroup>
  )
}

const useStyles = createStyles({
  footer: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: LINE_PADDING_X,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  arrow: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.outline,
  },
})
