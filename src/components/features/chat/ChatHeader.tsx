import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ChatRoomState } from '@/api/schema.gen'
import { Text } from '@/components/primitives/Text'
import { useChatAppearance } from '@/hooks/useChatAppearance'
import { LINE_PADDING_X } from '@/lib/chat/lineLayout'
import { listRoomModes } from '@/lib/chat/roomModes'
import { joinDetails } from '@/lib/format'
import { createStyles } from '@/tokens/styles'
import { colors, layout, spacing } from '@/tokens/theme'

type Props = { title: string; roomState: ChatRoomState | null }

export function ChatHeader({ title, roomState }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { shadow } = useChatAppearance().styles
  const modes = roomState ? listRoomModes(roomState) : []
  return (
    <View style={styles.header}>
      <Text variant="label" role="heading" style={shadow}>
        {title}
      </Text>
      <Text variant="label" tone="muted" style={[styles.modes, shadow]}>
        {joinDetails(...modes.map((mode) => t(`chat.modes.${mode}`)))}
      </Text>
    </View>
  )
}

const useStyles = createStyles({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingTop: layout.overscanY,
    paddingBottom: spacing.md,
    paddingHorizontal: LINE_PADDING_X,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  modes: { flexShrink: 1 },
})
