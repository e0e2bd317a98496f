import { fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { FocusScope } from '@/components/primitives/FocusScope'
import { LayerHost } from '@/components/primitives/LayerHost'
import { ServicesContext } from '@/services/services'
import { getButton } from '@/testing/controls'
import { dictateText, pressKeyboardKeys, typeText } from '@/testing/keyboard'
import { advanceTime, getFocusedLabel, holdOk, pressBack, runAction } from '@/testing/remote'
import { createTestServices } from '@/testing/testServices'
import { OnScreenKeyboard } from './OnScreenKeyboard'
import { TextField } from './TextField'

type Props = { initialText: string; onSubmit: (text: string) => void }

function MessageEditor({ initialText, onSubmit }: Props) {
  const [text, setText] = useState(initialText)
  return (
    <FocusScope isActive>
      <TextField field="chat" text={text} />
      <OnScreenKeyboard
        field="chat"
        layout="qwerty"
        text={text}
        onEdit={setText}
        onSubmit={onSubmit}
      />
    </FocusScope>
  )
}

async function renderEditor(initialText = '') {
  const onSubmit = jest.fn()
  render(
    <ServicesContext value={createTestServices()}>
      <MessageEditor initialText={initialText} onSubmit={onSubmit} />
      <LayerHost />
    </ServicesContext>,
  )
  await advanceTime(0)
  return { onSubmit }
}

describe('keys', () => {
  it('types letters and spaces, and counts them', async () => {
    await renderEditor()

    await typeText('gg wp')

    expect(screen.getByText('gg wp')).toBeOnTheScreen()
    expect(screen.getByText('5/500')).toBeOnTheScreen()
  })

  it('applies Shift to one letter', async () => {
    await renderEditor()

    await pressKeyboardKeys('Shift', 'H', 'i')

    expect(screen.getByText('Hi')).toBeOnTheScreen()
  })

  it('applies caps lock until it is turned off', async () => {
    await renderEditor()

    await pressKeyboardKeys('Shift', 'Caps lock', 'G', 'G', 'Small letters', 's')

    expect(screen.getByText('GGs')).toBeOnTheScreen()
  })

  it('types digits, symbols and accents', async () => {
    await renderEditor()

    await pressKeyboardKeys(
      'Numbers and symbols',
      '@',
      '1',
      'Accents and more symbols',
      'ñ',
      'Letters',
      'o',
    )

    expect(screen.getByText('@1ño')).toBeOnTheScreen()
  })

  it('keeps focus on the key that changed the page', async () => {
    await renderEditor()

    await pressKeyboardKeys('Numbers and symbols')

    expect(getFocusedLabel()).toBe('Letters')
  })

  it('deletes an emoji sequence with one press', async () => {
    await renderEditor('gg👏🏽')

    await pressKeyboardKeys('Delete')

    expect(screen.getByText('gg')).toBeOnTheScreen()
  })

  it('clears the text when Delete is held', async () => {
    await renderEditor('gg wp')

    await holdOk(getButton('Delete'))

    expect(screen.getByText('Say something')).toBeOnTheScreen()
  })

  it('stops at the limit', async () => {
    await renderEditor('a'.repeat(499))

    await typeText('bc')

    expect(screen.getByText('500/500')).toBeOnTheScreen()
  })
})

describe('the TV’s own keyboard', () => {
  it('opens with the text so far', async () => {
    await renderEditor('gg')

    await pressKeyboardKeys('Voice or TV keyboard')

    expect(screen.getByDisplayValue('gg')).toHaveProp('autoFocus', true)
  })

  it('submits and closes on Enter', async () => {
    const { onSubmit } = await renderEditor()
    const input = await dictateText('こんばんは')

    await runAction(() =>
      fireEvent(input, 'submitEditing', { nativeEvent: { text: 'こんばんは' } }),
    )

    expect(onSubmit.mock.calls).toEqual([['こんばんは']])
    expect(screen.queryByDisplayValue('こんばんは')).not.toBeOnTheScreen()
  })

  it('keeps the text unsent after Back', async () => {
    const { onSubmit } = await renderEditor()
    await dictateText('привет')

    await pressBack()

    expect(screen.getByText('привет')).toBeOnTheScreen()
    expect(onSubmit).not.toHaveBeenCalled()
  })

  it('closes when the system blurs the input', async () => {
    await renderEditor()
    const input = await dictateText('gg')

    await runAction(() => fireEvent(input, 'blur'))

    expect(screen.queryByDisplayValue('gg')).not.toBeOnTheScreen()
  })

  it('holds a text past the limit for the viewer to shorten', async () => {
    const text = 'a'.repeat(501)
    const { onSubmit } = await renderEditor()
    const input = await dictateText(text)

    await runAction(() => fireEvent(input, 'submitEditing', { nativeEvent: { text } }))
    await runAction(() => fireEvent(input, 'blur'))

    expect(screen.getByDisplayValue(text)).toBeOnTheScreen()
    expect(screen.getByText('That’s too long. Keep it to 500 characters.')).toBeOnTheScreen()
    expect(onSubmit).not.toHaveBeenCalled()
  })
})
