/** Every screen in the stack stays mounted with its images, so the depth bounds their memory. */
export const MAX_STACK_DEPTH = 8

type Route = { name: string; params?: object }

/**
 * Returns `routes` with `route` on top, unless it is there already. Beyond `MAX_STACK_DEPTH`, the
 * oldest routes above the root are dropped.
 */
export function pushRoute<Existing extends Route>(
  routes: Existing[],
  route: Route,
): (Existing | Route)[] {
  const top = routes.at(-1)
  if (top?.name === route.name && JSON.stringify(top.params) === JSON.stringify(route.params)) {
    return routes
  }
  return [...routes.slice(0, 1), ...[...routes.slice(1), route].slice(1 - MAX_STACK_DEPTH)]
}
