import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Text } from '@/components/primitives/Text'
import { formatNumber } from '@/i18n/format'
import type { NetworkHealth } from '@/lib/playback/networkHealth'
import type { PlaybackController } from '@/playback/types'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'

const UNKNOWN_VALUE = '–'

type Props = { controller: PlaybackController }

export function Readouts({ controller }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const state = useStore(controller.store)
  const { track, droppedFrameCount, networkHealth } = state

  const formatSeconds = (seconds: number | null) =>
    seconds === null ? null : t('player.readouts.seconds', { value: formatNumber(seconds, 1) })
  const formatBitrate = (bitrate: number) =>
    t('player.readouts.megabits', { value: formatNumber(bitrate / 1_000_000, 1) })

  return (
    <View style={styles.row}>
      {controller.content.kind === 'live' && (
        <>
          <Readout
            label={t('player.readouts.latency')}
            value={formatSeconds(state.edgeLatencySec)}
          />
          <Readout
            label={t('player.readouts.broadcasterLatency')}
            value={formatSeconds(state.broadcasterLatencySec)}
          />
        </>
      )}
      <Readout
        label={t('player.readouts.resolution')}
        value={track && `${track.width}×${track.height}`}
      />
      <Readout
        label={t('player.readouts.bitrate')}
        value={track?.bitrate ? formatBitrate(track.bitrate) : null}
      />
      <Readout
        label={t('player.readouts.droppedFrames')}
        value={droppedFrameCount === null ? null : formatNumber(droppedFrameCount)}
      />
      <Readout label={t('player.readouts.buffer')} value={formatSeconds(state.bufferSec)} />
      <Readout
        label={t('player.readouts.network')}
        value={networkHealth && t(`player.networkHealth.${networkHealth}`)}
        health={networkHealth}
      />
    </View>
  )
}

type ReadoutProps = { label: string; value: string | null; health?: NetworkHealth | null }

function Readout({ label, value, health }: ReadoutProps) {
  const styles = useStyles()
  const text = value ?? UNKNOWN_VALUE
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`} style={styles.readout}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View style={styles.value}>
        {health && <View style={[styles.dot, styles[health]]} />}
        <Text variant="figure">{text}</Text>
      </View>
    </View>
  )
}

const useStyles = createStyles({
  row: { flexDirection: 'row', gap: spacing.xl },
  // Wide enough for any value, so that a change moves nothing.
  readout: { minWidth: 66, gap: 2 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.full },
  good: { backgroundColor: colors.good },
  fair: { backgroundColor: colors.warning },
  poor: { backgroundColor: colors.accent },
})
