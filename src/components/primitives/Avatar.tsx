import { Artwork } from './Artwork'

type Props = { url: string; size: number }

export function Avatar({ url, size }: Props) {
  return <Artwork url={url} width={size} height={size} shape="circle" fallbackIcon="user" />
}
