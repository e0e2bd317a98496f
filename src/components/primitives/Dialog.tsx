import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'
import { ActionBar } from './ActionBar'
import type { Action } from './Button'
import { Layer } from './Layer'
import { QrCode } from './QrCode'
import { Scrim } from './Scrim'
import { SurfaceContext } from './surface'
import { Text } from './Text'

type Props = {
  /** A word above the title that names the subject. */
  label?: string
  title: string
  body: string
  /** Shown beside the text as a QR code. Null reserves its space. */
  qrCodeUrl?: string | null
  /** The first one takes focus, so it must be the safe choice. Without any, `children` take it. */
  actions?: Action[]
  onClose: () => void
  children?: ReactNode
}

export function Dialog({ label, title, body, qrCodeUrl, actions, onClose, children }: Props) {
  const styles = useStyles()
  return (
    <Layer onClose={onClose}>
      <Scrim>
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <SurfaceContext value="inverse">
            <View style={styles.content}>
              {label !== undefined && (
                <Text variant="label" tone="accent">
                  {label}
                </Text>
              )}
              <Text variant="title" role="heading" numberOfLines={3}>
                {title}
              </Text>
              {body !== '' && (
                <Text tone="muted" numberOfLines={8}>
                  {body}
                </Text>
              )}
              {children}
              {actions && <ActionBar actions={actions} />}
            </View>
            {qrCodeUrl !== undefined && <QrCode url={qrCodeUrl} size={148} />}
          </SurfaceContext>
        </View>
      </Scrim>
    </Layer>
  )
}

const useStyles = createStyles({
  dialog: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: 28,
    borderRadius: radius.sm,
    backgroundColor: colors.inverse,
  },
  content: { width: 344, gap: spacing.sm },
})
