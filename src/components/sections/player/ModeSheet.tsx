import { useTranslation } from 'react-i18next'
import { ModeTile } from '@/components/features/player/ModeTile'
import { SettingsHeading } from '@/components/features/settings/SettingsHeading'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { StepperRow } from '@/components/primitives/StepperRow'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { SheetOppositeChat } from '@/components/sections/chat/SheetOppositeChat'
import { useSettingControl } from '@/hooks/useSettingControl'
import {
  CHAT_FONT_SIZES,
  CHAT_OPACITIES,
  CHAT_SIDES,
  CHAT_WIDTHS_PCT,
  PIP_CORNERS,
  PIP_SIZES_PCT,
  PLAYER_MODES,
  type PlayerMode,
} from '@/lib/settings'
import type { Player } from '@/stores/playerStore'
import { useSettings } from '@/stores/settingsStore'
import { createStyles } from '@/tokens/styles'

type Props = { player: Player }

export function ModeSheet({ player }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const smallSide = useSettings(({ pipCorner }) => (pipCorner.endsWith('Left') ? 'left' : 'right'))
  // The grid fills from its top left slot.
  const streamSides: Partial<Record<PlayerMode, 'left' | 'right'>> = {
    pip: smallSide,
    multi: 'left',
  }
  const visibleSide = player.isChatVisible ? undefined : streamSides[player.session.mode]
  return (
    <SheetOppositeChat
      visibleSide={visibleSide}
      title={t('player.controls.mode')}
      onClose={player.closePanel}
    >
      <FocusGroup role="radiogroup" trap={['left', 'right']} style={styles.tiles}>
        {PLAYER_MODES.map((mode) => (
          <ModeTile
            key={mode}
            mode={mode}
            isSelected={mode === player.session.mode}
            onPress={() => player.changeMode(mode)}
          />
        ))}
      </FocusGroup>
      {player.session.mode === 'pip' && <SmallStreamRows />}
      <SettingsHeading variant="sheet" title={t('player.controls.chat')} />
      <SwitchRow
        label={t('player.mode.showChat')}
        value={player.isChatVisible}
        onChange={player.setChatVisible}
      />
      {player.isChatVisible && <ChatRows />}
    </SheetOppositeChat>
  )
}

function SmallStreamRows() {
  const { t } = useTranslation()
  return (
    <>
      <SettingsHeading variant="sheet" title={t('player.mode.smallStream')} />
      <StepperRow
        {...useSettingControl('pipCorner')}
        label={t('settings.pipCorner.label')}
        options={PIP_CORNERS}
        formatValue={(corner) => t(`settings.corners.${corner}`)}
      />
      <StepperRow
        {...useSettingControl('pipSizePct')}
        label={t('settings.pipSize.label')}
        options={PIP_SIZES_PCT}
        formatValue={(value) => t('settings.percent', { value })}
      />
    </>
  )
}

function ChatRows() {
  const { t } = useTranslation()
  const formatPercent = (value: number) => t('settings.percent', { value })
  return (
    <>
      <StepperRow
        {...useSettingControl('chatSide')}
        label={t('player.mode.side')}
        options={CHAT_SIDES}
        formatValue={(side) => t(`player.mode.${side}`)}
      />
      <StepperRow
        {...useSettingControl('chatWidthPct')}
        label={t('player.mode.width')}
        options={CHAT_WIDTHS_PCT}
        formatValue={formatPercent}
      />
      <StepperRow
        {...useSettingControl('chatOpacity')}
        label={t('player.mode.opacity')}
        options={CHAT_OPACITIES}
        formatValue={formatPercent}
      />
      <StepperRow
        {...useSettingControl('chatFontSize')}
        label={t('chat.options.fontSize.label')}
        options={CHAT_FONT_SIZES}
      />
    </>
  )
}

const useStyles = createStyles({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
})
