import { render, screen } from '@testing-library/react-native'
import { queryClient } from '@/api/queryClient'
import { App } from '@/App'
import { advanceTime } from './remote'
import { createTestServices, type TestServices } from './testServices'

/** Launches the whole app and waits for the replies to its first requests. */
export async function renderApp(services = createTestServices()): Promise<TestServices> {
  render(<App services={services} />)
  await advanceTime(0)
  await advanceTime(0)
  return services
}

/** Quits the app and launches it again on the same storage. */
export async function relaunchApp(services: TestServices): Promise<void> {
  screen.unmount()
  queryClient.clear()
  await renderApp(services)
}
