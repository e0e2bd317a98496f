import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HideButton } from '@/components/features/catalog/HideButton'
import { LiveTag } from '@/components/features/catalog/LiveTag'
import { FollowButton } from '@/components/features/follows/FollowButton'
import { NotificationButton } from '@/components/features/follows/NotificationButton'
import { createBackAction } from '@/components/features/status/commonActions'
import { Button, type Action } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Text } from '@/components/primitives/Text'
import { SubjectArt } from '@/components/sections/subject/SubjectArt'
import type { ChannelOverview } from '@/hooks/useChannelOverview'
import { formatAge, formatCount } from '@/i18n/format'
import { joinDetails } from '@/lib/format'
import { getChannelSubject } from '@/lib/subjects'
import { openItem } from '@/navigation/actions'
import { createStyles } from '@/tokens/styles'
import { spacing, typography } from '@/tokens/theme'

type Props = { overview: ChannelOverview }

export function ChannelHeader({ overview }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { channel, description, followerCount, live, broadcasts } = overview
  const subject = getChannelSubject(channel)
  const stream = live?.[0]
  const latestBroadcast = broadcasts?.firstPage.items[0]

  function getMainAction(): Action {
    const item = stream ?? latestBroadcast
    if (!item) return createBackAction()
    const label = t(stream ? 'catalog.channel.watchLive' : 'catalog.channel.watchLatest')
    return { label, icon: 'play', onPress: () => openItem(item) }
  }

  const details = joinDetails(
    followerCount !== null &&
      t('catalog.channel.followers', { count: followerCount, value: formatCount(followerCount) }),
    stream?.gameName,
    live?.length === 0 &&
      latestBroadcast &&
      t('catalog.channel.lastLive', { age: formatAge(latestBroadcast.createdAt) }),
  )
  return (
    <>
      <SubjectArt kind="channel" url={channel.avatarUrl} />
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <Text variant="display" role="heading" numberOfLines={1} style={styles.name}>
            {channel.displayName}
          </Text>
          {live && <LiveTag isLive={stream !== undefined} />}
        </View>
        <Text variant="figure" tone="muted" numberOfLines={1} style={styles.details}>
          {details}
        </Text>
        <Text numberOfLines={2} style={styles.description}>
          {description}
        </Text>
        <FocusGroup trap={['left', 'right']} style={styles.buttons}>
          <Button {...getMainAction()} focusPriority="default" />
          <FollowButton subject={subject} />
          <NotificationButton subject={subject} />
          <HideButton subject={subject} />
        </FocusGroup>
      </View>
    </>
  )
}

const useStyles = createStyles({
  text: { flex: 1, gap: 6 },
  nameLine: { maxWidth: 660, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
  details: { height: typography.figure.lineHeight },
  description: { width: 440, height: typography.body.lineHeight * 2 },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
})
