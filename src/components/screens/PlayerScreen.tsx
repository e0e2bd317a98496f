import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { OfflineLayer } from '@/components/features/status/OfflineLayer'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { PlayerOverlay } from '@/components/sections/player/PlayerOverlay'
import { PlayerPanel } from '@/components/sections/player/PlayerPanel'
import { PlayerStage } from '@/components/sections/player/PlayerStage'
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible'
import { usePlayer } from '@/hooks/usePlayer'
import { usePlayerLayout } from '@/hooks/usePlayerLayout'
import { useSleepTimer } from '@/hooks/useSleepTimer'
import { goBack } from '@/navigation/actions'
import type { ScreenProps } from '@/navigation/routes'
import { findPlayback } from '@/playback/syncPlaybacks'
import { colors, fill } from '@/tokens/theme'

export function PlayerScreen({ route }: ScreenProps<'Player'>) {
  const { t } = useTranslation()
  const sleepTimer = useSleepTimer()
  const player = usePlayer(route.params, !useIsScreenVisible() || sleepTimer.hasExpired)
  const layout = usePlayerLayout(player)
  const focused = findPlayback(player.playbacks, player.session.focusedSlotIndex)

  if (sleepTimer.hasExpired) {
    return (
      <StatusMessage
        icon="moon"
        title={t('player.sleep.expiredTitle')}
        body={t('player.sleep.expiredBody')}
        actions={[
          { label: t('player.keepWatching'), icon: 'play', onPress: sleepTimer.clearExpiry },
          { label: t('player.leave'), icon: 'arrow-left', onPress: goBack },
        ]}
      />
    )
  }
  if (!focused) return null
  return (
    <View style={styles.screen}>
      <PlayerStage player={player} focused={focused} layout={layout} />
      <PlayerOverlay player={player} focused={focused} />
      <PlayerPanel player={player} focused={focused} layout={layout} />
      <OfflineLayer
        isTranslucent
        body={t(`player.offline.${focused.item.kind === 'live' ? 'live' : 'video'}`)}
      />
    </View>
  )
}

const styles = StyleSheet.create({ screen: { ...fill, backgroundColor: colors.videoBackground } })
