import { PermissionStatus } from 'expo'
import type * as ExpoNotifications from 'expo-notifications'
import { Platform } from 'react-native'
import { i18n } from '@/i18n'
import { toastDisplay } from './toastDisplay'
import type { NotificationDisplay } from './types'

const CHANNEL_ID = 'follows'

export type NotificationsModule = Pick<
  typeof ExpoNotifications,
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationChannelAsync'
  | 'setNotificationHandler'
> & { AndroidImportance: Pick<typeof ExpoNotifications.AndroidImportance, 'HIGH'> }

function createSystemDisplay(loadModule: () => Promise<NotificationsModule>): NotificationDisplay {
  let hasPrompted = false

  async function requestPermission() {
    const notifications = await loadModule()
    notifications.setNotificationHandler({
      // Android shows no banner for a notification without sound.
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    })
    // Android 13 shows its permission prompt only once a channel exists.
    await notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notifications.channelName'),
      importance: notifications.AndroidImportance.HIGH,
    })
    let permission = await notifications.getPermissionsAsync()
    if (!permission.granted && permission.canAskAgain && !hasPrompted) {
      hasPrompted = true
      permission = await notifications.requestPermissionsAsync()
    }
    // Unlike granted, status also covers the app's switch in the system settings.
    return permission.status === PermissionStatus.GRANTED
  }

  async function postNotification(title: string, body: string) {
    const notifications = await loadModule()
    await notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: { channelId: CHANNEL_ID },
    })
  }

  return {
    requestPermission,
    show(title, body, imageUrl) {
      postNotification(title, body).catch(() => toastDisplay.show(title, body, imageUrl))
    },
  }
}

/** Only an Android phone ever calls `loadModule`: on tvOS, importing expo-notifications throws. */
export function createDeviceDisplay(
  loadModule: () => Promise<NotificationsModule>,
): NotificationDisplay {
  return Platform.OS === 'android' && !Platform.isTV
    ? createSystemDisplay(loadModule)
    : toastDisplay
}
