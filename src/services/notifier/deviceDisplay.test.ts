import { PermissionStatus } from 'expo'
import { Platform } from 'react-native'
import { useToastStore } from '@/stores/toastStore'
import { createDeviceDisplay, type NotificationsModule } from './deviceDisplay'

function createPermission(status: PermissionStatus, granted = status === PermissionStatus.GRANTED) {
  return { status, granted, canAskAgain: true, expires: 'never' as const }
}

function createDisplay(device: 'phone' | 'tv') {
  jest.spyOn(Platform, 'isTV', 'get').mockReturnValue(device === 'tv')
  const library = {
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: jest.fn(async () => createPermission(PermissionStatus.DENIED)),
    requestPermissionsAsync: jest.fn(async () => createPermission(PermissionStatus.DENIED)),
    scheduleNotificationAsync: jest.fn(async () => 'notification-id'),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
  } satisfies NotificationsModule
  const loadModule = jest.fn(async () => library)
  return { display: createDeviceDisplay(loadModule), library, loadModule }
}

describe('on a TV', () => {
  it('shows a toast without loading expo-notifications', async () => {
    const { display, loadModule } = createDisplay('tv')

    const isGranted = await display.requestPermission()
    display.show('Title', 'Body')

    expect(isGranted).toBe(true)
    expect(useToastStore.getState().queue).toMatchObject([{ title: 'Title', body: 'Body' }])
    expect(loadModule).not.toHaveBeenCalled()
  })
})

describe('on an Android phone', () => {
  it('reports a permission that the viewer grants', async () => {
    const { display, library } = createDisplay('phone')
    library.requestPermissionsAsync.mockResolvedValue(createPermission(PermissionStatus.GRANTED))

    expect(await display.requestPermission()).toBe(true)
  })

  it('prompts only once after a refusal', async () => {
    const { display, library } = createDisplay('phone')

    const results = [await display.requestPermission(), await display.requestPermission()]

    expect(results).toEqual([false, false])
    expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(1)
  })

  it('reports a denial when the system settings turn the app’s notifications off', async () => {
    const { display, library } = createDisplay('phone')
    library.getPermissionsAsync.mockResolvedValue(createPermission(PermissionStatus.DENIED, true))

    expect(await display.requestPermission()).toBe(false)
  })

  it('posts a system notification to the channel that it created', async () => {
    const { display, library } = createDisplay('phone')
    await display.requestPermission()

    display.show('Title', 'Body')
    await jest.advanceTimersByTimeAsync(0)

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('follows', expect.anything())
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Title', body: 'Body' },
      trigger: { channelId: 'follows' },
    })
  })

  it('falls back to a toast when the system rejects the notification', async () => {
    const { display, library } = createDisplay('phone')
    library.scheduleNotificationAsync.mockRejectedValue(new Error('failed to schedule'))

    display.show('Title', 'Body')
    await jest.advanceTimersByTimeAsync(0)

    expect(useToastStore.getState().queue).toMatchObject([{ title: 'Title' }])
  })
})
