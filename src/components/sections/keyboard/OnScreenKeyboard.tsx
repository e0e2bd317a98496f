import { useCallback, useState } from 'react'
import { Layer } from '@/components/primitives/Layer'
import { usePhoneInput } from '@/hooks/usePhoneInput'
import type { FocusPriority } from '@/lib/FocusTracker'
import type { KeyboardKey } from '@/lib/keyboardPages'
import { applyKey, type FieldKind } from '@/lib/textField'
import { KeyPad, type KeyboardLayout } from './KeyPad'
import { PhoneDialog } from './PhoneDialog'
import { SystemKeyboardInput } from './SystemKeyboardInput'

export type TextUpdate = (text: string) => string

type Props = {
  field: FieldKind
  layout: KeyboardLayout
  /** Shortens the labels of the buttons beside the space key. */
  isNarrow?: boolean
  text: string
  /** Applies to the first key. */
  focusPriority?: FocusPriority
  /** Must keep its identity between renders, as a state setter does, or typing renders every key. */
  onEdit: (update: TextUpdate) => void
  /** Runs on Enter on the TV's own keyboard or the phone, before `text` has that value. */
  onSubmit: (text: string) => void
}

/** The three ways to type into a `TextField`: keys, the TV's own keyboard and a phone. */
export function OnScreenKeyboard({
  field,
  layout,
  isNarrow,
  text,
  focusPriority,
  onEdit,
  onSubmit,
}: Props) {
  const [openLayer, setOpenLayer] = useState<'systemKeyboard' | 'phoneDialog' | null>(null)
  const closeLayer = () => setOpenLayer(null)
  const replaceText = (newText: string) => onEdit(() => newText)
  const { link, openLink, replaceLink } = usePhoneInput({
    field,
    onConnect: closeLayer,
    onChangeText: replaceText,
    onSubmit,
  })

  const handleKeyPress = useCallback(
    (key: KeyboardKey) => onEdit((currentText) => applyKey(currentText, key, field)),
    [onEdit, field],
  )
  const openSystemKeyboard = useCallback(() => setOpenLayer('systemKeyboard'), [])
  const openPhoneDialog = useCallback(() => {
    openLink()
    setOpenLayer('phoneDialog')
  }, [openLink])

  return (
    <>
      <KeyPad
        layout={layout}
        isNarrow={isNarrow}
        focusPriority={focusPriority}
        isPhoneConnected={link.status === 'connected'}
        onKeyPress={handleKeyPress}
        onOpenSystemKeyboard={openSystemKeyboard}
        onOpenPhoneDialog={openPhoneDialog}
      />
      {openLayer === 'systemKeyboard' && (
        <Layer onClose={closeLayer}>
          <SystemKeyboardInput
            field={field}
            initialText={text}
            onChangeText={replaceText}
            onSubmit={onSubmit}
            onClose={closeLayer}
          />
        </Layer>
      )}
      {openLayer === 'phoneDialog' && (
        <PhoneDialog link={link} onReplaceLink={replaceLink} onClose={closeLayer} />
      )}
    </>
  )
}
