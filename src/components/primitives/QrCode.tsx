import { View } from 'react-native'
import QRCode from 'react-qr-code'
import { useScale } from '@/tokens/styles'
import { colors } from '@/tokens/theme'

type Props = { url: string; size: number }

/** Belongs on the inverse surface, which gives a scanner its light margin. */
export function QrCode({ url, size }: Props) {
  return (
    <View accessible role="img" aria-label={url}>
      <QRCode
        value={url}
        size={size * useScale()}
        bgColor={colors.inverse}
        fgColor={colors.canvas}
      />
    </View>
  )
}
