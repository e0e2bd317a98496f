import { render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { queryClient } from '@/api/queryClient'
import { App } from '@/App'
import { advanceTime } from './remote'
import { createTestServices, type TestServices } from './testServices'

/** Launches the whole app and waits for the replies to its first requests. */
export async function renderApp(
  services = createTestServices(),
  onCommit: () => void = () => undefined,
): Promise<TestServices> {
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  )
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
