import { MAX_STACK_DEPTH, pushRoute } from './routeStack'

const HOME = { name: 'Home' }
const createRoute = (number: number) => ({ name: 'Channel', params: { channelId: String(number) } })

it('adds a route with other params', () => {
  const actual = pushRoute([HOME, createRoute(1)], createRoute(2))

  expect(actual).toEqual([HOME, createRoute(1), createRoute(2)])
})

it('does not repeat the top route', () => {
  expect(pushRoute([HOME, createRoute(1)], createRoute(1))).toEqual([HOME, createRoute(1)])
})

it('drops the oldest route above the root at the maximum depth', () => {
  const routes = Array.from({ length: MAX_STACK_DEPTH - 1 }, (_, index) => createRoute(index))

  const actual = pushRoute([HOME, ...routes], createRoute(99))

  expect(actual).toEqual([HOME, ...routes.slice(1), createRoute(99)])
})
