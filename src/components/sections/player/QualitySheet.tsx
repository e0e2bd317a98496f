import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { ChoiceSheet } from '@/components/features/player/ChoiceSheet'
import { formatQuality } from '@/components/features/player/optionText'
import { getEffectiveQuality, listAllowedQualities } from '@/lib/player/quality'
import type { PlayerSectionProps } from './props'

export function QualitySheet({ player, focused: { controller } }: PlayerSectionProps) {
  const { t } = useTranslation()
  const qualities = useStore(controller.store, useShallow(listAllowedQualities))
  const maxHeight = useStore(controller.store, (state) => state.maxHeight)
  const lowLatency = useStore(controller.store, (state) => state.lowLatency)
  const autoNote = t(lowLatency ? 'player.qualityPinned' : 'player.qualityAuto')
  return (
    <ChoiceSheet
      title={t('settings.quality.label')}
      subtitle={maxHeight ? t('player.qualityCapped', { maxHeight }) : autoNote}
      options={['auto', ...qualities.map(({ name }) => name)]}
      value={useStore(controller.store, getEffectiveQuality)}
      formatValue={formatQuality}
      onChange={(quality) => player.chooseSource(controller, { quality })}
      onClose={player.closePanel}
    />
  )
}
