import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SendStatus } from '@/components/features/chat/SendStatus'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Layer } from '@/components/primitives/Layer'
import { useEmotes } from '@/hooks/useEmotes'
import { useMessageSender } from '@/hooks/useMessageSender'
import type { LiveItem } from '@/lib/catalogItem'
import { appendCode, applySuggestion } from '@/lib/chat/draft'
import { scaleRect, type Rect } from '@/lib/player/layout'
import { getDraft, recordPickedCode, updateDraft, useComposerStore } from '@/stores/composerStore'
import { createStyles, useScale } from '@/tokens/styles'
import { colors, layout, spacing } from '@/tokens/theme'
import { OnScreenKeyboard, type TextUpdate } from '../keyboard/OnScreenKeyboard'
import { DraftField } from './DraftField'
import { EmotePicker } from './EmotePicker'
import { EmoteSuggestions } from './EmoteSuggestions'

const TOP_PADDING = 18
const FIELD_ROW_HEIGHT = 48
const MIN_FULL_KEYBOARD_WIDTH = 500

type Props = {
  item: LiveItem
  /** The part of the frame that it fills, along the bottom edge. */
  area: Rect
  onClose: () => void
}

/** Returns `area` without `top` and its side margins, which are wider at the edge of the screen. */
function insetArea(area: Rect, top: number): Rect {
  const left = area.left === 0 ? layout.overscanX : spacing.xl
  const right = area.left + area.width === layout.frameWidth ? layout.overscanX : spacing.xl
  return {
    left: area.left + left,
    top: area.top + top,
    width: area.width - left - right,
    height: area.height - top,
  }
}

/** Writes to the chat of `item` as the active account. It stays open after a send. */
export function MessageComposer({ item: { channelId }, area, onClose }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const scale = useScale()
  const emotes = useEmotes(channelId)
  const draft = useComposerStore((state) => getDraft(state, channelId))
  const { sendState, sendDraft } = useMessageSender(channelId)
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  const editDraft = useCallback((update: TextUpdate) => updateDraft(channelId, update), [channelId])

  const pickCode = useCallback(
    (code: string, insertCode = appendCode) => {
      editDraft((text) => insertCode(text, code))
      recordPickedCode(code)
    },
    [editDraft],
  )

  function pickMessage(text: string) {
    editDraft((current) => appendCode(current, text))
    setIsPickerOpen(false)
  }

  const formArea = insetArea(area, TOP_PADDING)
  return (
    <Layer onClose={onClose}>
      <View style={[styles.background, scaleRect(area, scale)]} />
      <View style={[styles.status, scaleRect({ ...formArea, top: 0, height: area.top }, scale)]}>
        {sendState.status === 'refused' && (
          <SendStatus variant="refused" text={sendState.reason} detail={sendState.detail} />
        )}
        {sendState.status === 'sent' && draft === '' && (
          <SendStatus variant="sent" text={t('chat.composer.sent')} />
        )}
      </View>
      <View
        role="dialog"
        aria-label={t('chat.composer.title')}
        style={[styles.form, scaleRect(formArea, scale)]}
      >
        <FocusGroup style={styles.fieldRow}>
          <View style={styles.field}>
            <DraftField draft={draft} index={emotes.index} />
          </View>
          <Button
            label={t(
              sendState.status === 'sending' ? 'chat.composer.sending' : 'chat.composer.send',
            )}
            icon="send"
            onPress={() => sendDraft(draft)}
          />
        </FocusGroup>
        <EmoteSuggestions
          draft={draft}
          index={emotes.index}
          width={formArea.width}
          onPick={(code) => pickCode(code, applySuggestion)}
          onOpenPicker={() => setIsPickerOpen(true)}
        />
        <OnScreenKeyboard
          field="chat"
          layout="qwerty"
          isNarrow={formArea.width < MIN_FULL_KEYBOARD_WIDTH}
          text={draft}
          focusPriority="default"
          onEdit={editDraft}
          onSubmit={sendDraft}
        />
      </View>
      {isPickerOpen && (
        <EmotePicker
          emotes={emotes}
          area={insetArea(area, TOP_PADDING + FIELD_ROW_HEIGHT)}
          onPickCode={pickCode}
          onPickMessage={pickMessage}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Layer>
  )
}

const useStyles = createStyles({
  background: {
    position: 'absolute',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.canvas,
  },
  status: {
    position: 'absolute',
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
  form: { position: 'absolute', gap: spacing.sm },
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
})
