import { fireEvent, screen } from '@testing-library/react-native'
import { openHomeTab } from '@/navigation/actions'
import { useSettings } from '@/stores/settingsStore'
import {
  advanceTime,
  getFocusedLabel,
  moveFocusTo,
  pressBack,
  pressKey,
  pressOk,
  runAction,
} from '@/testing/remote'
import { relaunchApp, renderApp } from '@/testing/renderApp'
import { openSettingsSection, stepSetting } from '@/testing/settings'
import type { TestServices } from '@/testing/testServices'

const getQualityRow = () => screen.getByRole('slider', { name: 'Quality' })

let services: TestServices
beforeEach(async () => {
  services = await renderApp()
  await openSettingsSection('Player')
})

describe('focus', () => {
  it('starts on the first section', async () => {
    await runAction(() => openHomeTab('live'))

    await runAction(() => openHomeTab('settings'))

    expect(getFocusedLabel()).toBe('Users')
  })

  it('enters the first row on OK', async () => {
    await pressOk()

    expect(getFocusedLabel()).toBe('Quality')
  })

  it('returns from a row to its section on Back', async () => {
    await pressOk()

    await pressBack()

    expect(getFocusedLabel()).toBe('Player')
  })

  it('returns from a section to the menu on Back', async () => {
    await pressBack()

    expect(getFocusedLabel()).toBe('Settings')
  })
})

describe('stepper', () => {
  it('ignores arrows until OK starts editing', async () => {
    await moveFocusTo(getQualityRow())

    await pressKey('right')

    expect(getQualityRow()).toHaveAccessibilityValue({ text: 'Auto' })
  })

  it('ends editing on Back, and keeps the value and the focus', async () => {
    await pressOk(getQualityRow())
    await pressKey('right')

    await pressBack()
    await pressKey('right')

    expect(getQualityRow()).toHaveAccessibilityValue({ text: '1080p60' })
    expect(getFocusedLabel()).toBe('Quality')
  })

  it('stops at its first option', async () => {
    await stepSetting('Quality', 'left')

    expect(getQualityRow()).toHaveAccessibilityValue({ text: 'Auto' })
  })

  it('repeats a held arrow until it is released', async () => {
    await pressOk(getQualityRow())

    await pressKey('longRight', 'down')
    await advanceTime(150)
    await pressKey('longRight', 'up')
    await advanceTime(1000)

    expect(getQualityRow()).toHaveAccessibilityValue({ text: '720p60' })
  })

  it('takes a screen reader’s adjustment without editing', async () => {
    const event = { nativeEvent: { actionName: 'increment' } }

    await runAction(() => fireEvent(getQualityRow(), 'accessibilityAction', event))

    expect(getQualityRow()).toHaveAccessibilityValue({ text: '1080p60' })
  })
})

describe('player defaults', () => {
  it.each([
    ['Quality', 'right', { defaultQuality: '1080p60' }],
    ['Default mode', 'right', { defaultMode: 'pip' }],
    ['Corner', 'left', { pipCorner: 'bottomLeft' }],
    ['Size', 'left', { pipSizePct: 25 }],
  ] as const)('keeps %s after a relaunch', async (name, direction, expected) => {
    await stepSetting(name, direction)

    await relaunchApp(services)

    expect(useSettings.getState()).toMatchObject(expected)
  })

  it.each([
    ['Low latency', 'lowLatency'],
    ['Previews on Home', 'showPreviews'],
  ] as const)('keeps %s after a relaunch', async (name, settingName) => {
    const expected = !useSettings.getState()[settingName]
    await pressOk(screen.getByRole('switch', { name }))

    await relaunchApp(services)

    expect(useSettings.getState()[settingName]).toBe(expected)
  })

  it('can be changed offline', async () => {
    await runAction(() => services.connectivity.setOnline(false))

    await pressOk(screen.getByRole('switch', { name: 'Low latency' }))

    expect(screen.getByRole('switch', { name: 'Low latency' })).toBeChecked()
  })
})
