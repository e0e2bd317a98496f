import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query'
import { Dimensions, Platform } from 'react-native'
import { queryClient } from '@/api/queryClient'
import { closeFollowNotice } from '@/stores/followNoticeStore'
import { clearToasts } from '@/stores/toastStore'

// The preset's mock of this module lacks the command that TVFocusGuideView calls.
Object.assign(
  jest.requireMock<object>('react-native/Libraries/Components/View/ViewNativeComponent'),
  {
    Commands: { setDestinations: jest.fn() },
  },
)

const display = { width: 960, height: 540, scale: 2, fontScale: 1 }
Dimensions.set({ window: display, screen: display })
Object.defineProperty(Platform, 'isTV', { get: () => true, configurable: true })

// With microtasks instead of timers, one `act` covers a request and the render of its reply.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback))

beforeEach(() => {
  jest.clearAllTimers()
  jest.setSystemTime(new Date('2027-01-09T20:42:00'))
  queryClient.clear()
  clearToasts()
  closeFollowNotice()
  onlineManager.setOnline(true)
  focusManager.setFocused(true)
})
