import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ChoiceSheet } from '@/components/features/player/ChoiceSheet'
import { formatSpeed } from '@/components/features/player/optionText'
import type { PlayerSectionProps } from './props'

const SPEEDS = [0.25, 0.5, 0.75, 1, 1.25, 1.5, 1.75, 2]

export function SpeedSheet({ player, focused: { item, controller } }: PlayerSectionProps) {
  const { t } = useTranslation()
  return (
    <ChoiceSheet
      title={t('player.controls.speed')}
      subtitle={item.kind === 'live' ? t('player.liveSpeed') : undefined}
      options={SPEEDS}
      value={useStore(controller.store, (state) => state.speed)}
      formatValue={formatSpeed}
      onChange={controller.setSpeed}
      onClose={player.closePanel}
    />
  )
}
