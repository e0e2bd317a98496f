import { View } from 'react-native'
import QRCode from 'react-qr-code'
import { createStyles, useScale } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'
import { Icon } from './Icon'

type Props = {
  /** Null draws a placeholder of the same size. */
  url: string | null
  size: number
}

/** Belongs on the inverse surface, which gives a scanner its light margin. */
export function QrCode({ url, size }: Props) {
  const styles = useStyles()
  const scaledSize = size * useScale()
  if (url === null) {
    return (
      <View style={[styles.placeholder, { width: scaledSize, height: scaledSize }]}>
        <Icon name="more-horizontal" size={28} tone="subtle" />
      </View>
    )
  }
  return (
    <View accessible role="img" aria-label={url}>
      <QRCode value={url} size={scaledSize} bgColor={colors.inverse} fgColor={colors.canvas} />
    </View>
  )
}

const useStyles = createStyles({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.inverseOutline,
  },
})
