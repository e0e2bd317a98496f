import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { formatVerificationUrl } from '@/lib/deviceCode'
import { createStyles } from '@/tokens/styles'
import { colors, spacing } from '@/tokens/theme'

type Props = { verificationUrl: string | undefined }

export function SignInSteps({ verificationUrl }: Props) {
  const { t } = useTranslation()
  return (
    <View>
      <Step number="01" text={t('accounts.signIn.openStep')}>
        {verificationUrl ? (
          <Text variant="title">{formatVerificationUrl(verificationUrl)}</Text>
        ) : (
          <Skeleton width={184} height={22} marginTop={6} />
        )}
      </Step>
      <Step number="02" text={t('accounts.signIn.enterStep')} />
      <Step number="03" text={t('accounts.signIn.waitStep')} />
    </View>
  )
}

function Step({ number, text, children }: { number: string; text: string; children?: ReactNode }) {
  const styles = useStyles()
  return (
    <View style={styles.step}>
      <Text variant="figure" tone="accent" style={styles.number}>
        {number}
      </Text>
      <View style={styles.content}>
        <Text style={styles.text}>{text}</Text>
        {children}
      </View>
    </View>
  )
}

const useStyles = createStyles({
  step: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  number: { lineHeight: 22 },
  content: { flex: 1, gap: 2 },
  text: { fontSize: 17, lineHeight: 22 },
})
