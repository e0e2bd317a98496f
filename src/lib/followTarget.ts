/** A channel or game that an account can follow. `name` is its display name. */
export type FollowTarget =
  | { kind: 'channel'; id: string; name: string; login: string }
  | { kind: 'game'; id: string; name: string }
