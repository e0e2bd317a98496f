import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BrandCorner } from '@/components/features/accounts/BrandCorner'
import { SignInSteps } from '@/components/features/accounts/SignInSteps'
import { QueryBoundary } from '@/components/features/status/QueryBoundary'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { SurfaceContext } from '@/components/primitives/surface'
import { Text } from '@/components/primitives/Text'
import { DeviceCodePanel, DeviceCodeSkeleton } from '@/components/sections/accounts/DeviceCodePanel'
import { useDeviceCode } from '@/hooks/useDeviceSignIn'
import { goBack } from '@/navigation/actions'
import { createStyles } from '@/tokens/styles'
import { colors, layout, spacing } from '@/tokens/theme'

export function AddAccountScreen() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { query, replaceCode } = useDeviceCode()
  return (
    <View style={styles.columns}>
      <FocusGroup style={styles.instructions}>
        <Text variant="display" role="heading" style={styles.title}>
          {t('accounts.signIn.title')}
        </Text>
        <SignInSteps verificationUrl={query.data?.verificationUrl} />
        <View style={styles.footer}>
          <Button label={t('common.cancel')} focusPriority="fallback" onPress={goBack} />
        </View>
      </FocusGroup>
      <FocusGroup style={styles.panel}>
        <SurfaceContext value="inverse">
          <QueryBoundary query={query} skeleton={<DeviceCodeSkeleton />}>
            {(code) => (
              <DeviceCodePanel key={code.deviceCode} code={code} onReplaceCode={replaceCode} />
            )}
          </QueryBoundary>
        </SurfaceContext>
      </FocusGroup>
      <BrandCorner />
    </View>
  )
}

const useStyles = createStyles({
  columns: { flex: 1, flexDirection: 'row' },
  instructions: { flex: 1, justifyContent: 'center', paddingLeft: spacing.xxxl, paddingRight: 72 },
  title: { marginVertical: spacing.xl },
  footer: { alignItems: 'flex-start', marginTop: spacing.lg },
  panel: { width: 420, paddingHorizontal: layout.overscanX, backgroundColor: colors.inverse },
})
