import { useTranslation } from 'react-i18next'
import type { IssuedCode } from '@/api/auth'
import { ProgressBar } from '@/components/primitives/ProgressBar'
import { Text } from '@/components/primitives/Text'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { formatDuration } from '@/lib/format'
import { createStyles } from '@/tokens/styles'

type Props = { code: IssuedCode }

export function CodeCountdown({ code }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const remainingSec = (code.expiresAt - useCurrentTime(1000)) / 1000
  return (
    <>
      <ProgressBar fraction={remainingSec / code.expiresInSec} style={styles.bar} />
      <Text variant="figure" tone="muted" role="timer">
        {t('accounts.signIn.expiresIn', { time: formatDuration(remainingSec) })}
      </Text>
    </>
  )
}

const useStyles = createStyles({ bar: { width: 300 } })
