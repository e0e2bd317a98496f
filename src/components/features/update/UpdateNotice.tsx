import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AccentDot } from '@/components/primitives/AccentDot'
import { Text } from '@/components/primitives/Text'
import { useAvailableVersion } from '@/hooks/useAvailableVersion'
import { createStyles } from '@/tokens/styles'
import { colors, layout, radius, spacing } from '@/tokens/theme'

/** The line below Home's clock, which stays until the app is updated. */
export function UpdateNotice() {
  const { t } = useTranslation()
  const styles = useStyles()
  const version = useAvailableVersion()
  if (version === null) return null
  return (
    <View style={styles.notice}>
      <AccentDot />
      <Text variant="caption">{t('settings.update.available', { version })}</Text>
    </View>
  )
}

const useStyles = createStyles({
  notice: {
    position: 'absolute',
    top: 49,
    right: layout.overscanX - spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.sm,
    // Keeps the text readable over a bright preview.
    backgroundColor: colors.scrim,
  },
})
