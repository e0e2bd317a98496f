import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { IssuedCode } from '@/api/auth'
import { CodeCountdown } from '@/components/features/accounts/CodeCountdown'
import { QrCode } from '@/components/primitives/QrCode'
import { Skeleton } from '@/components/primitives/Skeleton'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { Text } from '@/components/primitives/Text'
import { useSignInStatus } from '@/hooks/useDeviceSignIn'
import { formatUserCode } from '@/lib/deviceCode'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

const QR_CODE_SIZE = 184

type Props = { code: IssuedCode; onReplaceCode: () => void }

/** Shows `code` and polls for its approval. It belongs on the inverse surface. */
export function DeviceCodePanel({ code, onReplaceCode }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const status = useSignInStatus(code)

  if (status === 'expired' || status === 'declined') {
    return (
      <StatusMessage
        icon={status === 'expired' ? 'clock' : 'slash'}
        title={t(`accounts.signIn.${status}.title`)}
        body={t(`accounts.signIn.${status}.body`)}
        actions={[
          { label: t('accounts.signIn.newCode'), icon: 'refresh-cw', onPress: onReplaceCode },
        ]}
        focusPriority="immediate"
      />
    )
  }
  return (
    <View style={styles.panel}>
      <QrCode url={code.verificationUrl} size={QR_CODE_SIZE} />
      <Text variant="label" tone="muted" style={styles.codeLabel}>
        {t('accounts.signIn.code')}
      </Text>
      <Text testID="user-code" variant="figure" align="center" style={styles.code}>
        {formatUserCode(code.userCode)}
      </Text>
      <CodeCountdown code={code} />
      {status === 'retrying' && (
        <Text variant="caption" tone="warning" aria-live="polite" style={styles.warning}>
          {t('accounts.signIn.retrying')}
        </Text>
      )}
    </View>
  )
}

export function DeviceCodeSkeleton() {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.panel}>
      <Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
      <Skeleton width={300} height={48} marginTop={52} />
      <Skeleton width={116} height={16} marginTop={17} />
    </View>
  )
}

const useStyles = createStyles({
  panel: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  codeLabel: { marginTop: spacing.xl },
  code: { fontSize: 52, lineHeight: 60, letterSpacing: 3 },
  warning: { position: 'absolute', bottom: 64 },
})
