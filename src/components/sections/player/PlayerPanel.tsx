import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/primitives/Dialog'
import { ChatOptionsSheet } from '@/components/sections/chat/ChatOptionsSheet'
import { MessageComposer } from '@/components/sections/chat/MessageComposer'
import type { PlayerLayout } from '@/lib/player/layout'
import { goBack } from '@/navigation/actions'
import { ModeSheet } from './ModeSheet'
import { MoreSheet } from './MoreSheet'
import type { PlayerSectionProps } from './props'
import { QualitySheet } from './QualitySheet'
import { SpeedSheet } from './SpeedSheet'
import { StreamPicker } from './StreamPicker'

type Props = PlayerSectionProps & { layout: PlayerLayout }

/** The open sheet or dialog, if any. */
export function PlayerPanel({ player, focused, layout }: Props) {
  const { t } = useTranslation()
  const { panel, closePanel } = player
  switch (panel?.name) {
    case 'quality':
      return <QualitySheet player={player} focused={focused} />
    case 'speed':
      return <SpeedSheet player={player} focused={focused} />
    case 'mode':
      return <ModeSheet player={player} />
    case 'more':
      return <MoreSheet player={player} focused={focused} />
    case 'picker':
      return <StreamPicker player={player} focused={focused} slotIndex={panel.slotIndex} />
    case 'chatOptions':
      return <ChatOptionsSheet onClose={closePanel} />
    case 'composer':
      return (
        focused.item.kind === 'live' && (
          <MessageComposer item={focused.item} area={layout.composer} onClose={closePanel} />
        )
      )
    case 'leave':
      return (
        <Dialog
          title={t('player.leaveDialog.title')}
          body={t('player.leaveDialog.body')}
          actions={[
            { label: t('player.keepWatching'), onPress: closePanel },
            { label: t('player.leave'), onPress: goBack },
          ]}
          onClose={closePanel}
        />
      )
    default:
      return null
  }
}
