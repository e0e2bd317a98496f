import { Artwork } from '@/components/primitives/Artwork'
import { Avatar } from '@/components/primitives/Avatar'
import type { Subject } from '@/lib/subjects'

export const GAME_COVER_SIZE = { width: 108, height: 144 }

type Props = { kind: Subject['kind']; url: string }

/** The avatar or the cover in a screen's header. */
export function SubjectArt({ kind, url }: Props) {
  if (kind === 'channel') return <Avatar url={url} size={88} />
  return <Artwork url={url} {...GAME_COVER_SIZE} fallbackIcon="grid" />
}
