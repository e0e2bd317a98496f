import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FollowButton } from '@/components/features/follows/FollowButton'
import { Avatar } from '@/components/primitives/Avatar'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Text } from '@/components/primitives/Text'
import { formatAge, formatUptime, formatViewerCount } from '@/i18n/format'
import type { MediaItem } from '@/lib/catalogItem'
import { joinDetails } from '@/lib/format'
import { openChannel, openGame } from '@/navigation/actions'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

type Props = { item: MediaItem }

export function OverlayHeader({ item }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { channelId, displayName, login } = item
  const details =
    item.kind === 'live'
      ? [formatViewerCount(item.viewerCount), formatUptime(item.startedAt)]
      : [t(`player.kinds.${item.kind === 'vod' ? item.type : 'clip'}`), formatAge(item.createdAt)]
  return (
    <FocusGroup trap={['left', 'right']} style={styles.header}>
      <Avatar url={item.avatarUrl} size={40} />
      <View style={styles.text}>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {item.title || displayName}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {joinDetails(displayName, ...details)}
        </Text>
      </View>
      <FollowButton subject={{ kind: 'channel', id: channelId, name: displayName, login }} />
      <Button label={t('player.channel')} icon="user" onPress={() => openChannel(channelId)} />
      {item.kind !== 'vod' && item.gameName !== '' && (
        <Button label={item.gameName} icon="grid" onPress={() => openGame(item.gameId)} />
      )}
    </FocusGroup>
  )
}

const useStyles = createStyles({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, marginLeft: spacing.xs, marginRight: spacing.lg },
})
