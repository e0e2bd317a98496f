import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/primitives/Avatar'
import { Text } from '@/components/primitives/Text'
import { useProfileAccount } from '@/hooks/useActiveAccount'
import { joinDetails } from '@/lib/format'
import { createStyles } from '@/tokens/styles'
import { colors, layout, radius } from '@/tokens/theme'

type Props = { isExpanded: boolean }

/** The open account, at the bottom of the side menu. */
export function AccountBadge({ isExpanded }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const account = useProfileAccount()
  if (!account) return null

  const { displayName: name, avatarUrl, isExpired } = account
  const label = isExpired
    ? joinDetails(name, t('accounts.expired.title'))
    : t('accounts.signedInAs', { name })
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      <View>
        <Avatar url={avatarUrl} size={28} />
        {isExpired && <View style={styles.warningDot} />}
      </View>
      {isExpanded && (
        <View style={styles.text}>
          <Text variant="bodyMedium" numberOfLines={1}>
            {name}
          </Text>
          {isExpired && (
            <Text variant="caption" tone="warning" numberOfLines={1}>
              {t('accounts.expired.title')}
            </Text>
          )}
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles({
  badge: {
    position: 'absolute',
    left: 28,
    bottom: layout.overscanY,
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    pointerEvents: 'none',
  },
  warningDot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.canvas,
    backgroundColor: colors.warning,
  },
  text: { width: 140 },
})
