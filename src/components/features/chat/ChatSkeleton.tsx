import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LINE_PADDING_X } from '@/lib/chat/lineLayout'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'

const LINE_WIDTHS = ['55%', '85%', '70%', '40%', '90%', '60%'] as const

export function ChatSkeleton() {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View accessible role="progressbar" aria-label={t('chat.loading')} style={styles.lines}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
    </View>
  )
}

const useStyles = createStyles({
  lines: { gap: 14, paddingHorizontal: LINE_PADDING_X, paddingVertical: spacing.sm },
  line: { height: 12, borderRadius: radius.sm, backgroundColor: colors.chatNotice },
})
