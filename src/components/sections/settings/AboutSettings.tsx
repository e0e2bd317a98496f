import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { hasErrorCode } from '@/api/client'
import { ActionRow } from '@/components/features/settings/ActionRow'
import { SettingsCard } from '@/components/features/settings/SettingsCard'
import { SettingsList } from '@/components/features/settings/SettingsList'
import { SettingsNote } from '@/components/features/settings/SettingsNote'
import { UpdateInstructions } from '@/components/features/update/UpdateInstructions'
import { Logo } from '@/components/primitives/Logo'
import { Text } from '@/components/primitives/Text'
import { useAvailableVersion } from '@/hooks/useAvailableVersion'
import { useServices } from '@/services/services'
import { checkForUpdate } from '@/stores/updateStore'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

export function AboutSettings() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { appVersion } = useServices()
  const availableVersion = useAvailableVersion()
  const check = useMutation({ mutationFn: checkForUpdate, networkMode: 'always' })
  const [showsInstructions, setShowsInstructions] = useState(false)

  function getCheckStatus(): string | undefined {
    if (check.isPending) return t('settings.about.checking')
    if (hasErrorCode(check.error, 'unreachable')) return t('common.noConnection.title')
    if (check.isError) return t('settings.about.checkFailed')
    return check.isSuccess && availableVersion === null ? t('settings.about.upToDate') : undefined
  }

  return (
    <SettingsList>
      <SettingsCard>
        <View style={styles.header}>
          <Logo hasName />
          <Text variant="figure">{t('settings.about.version', { version: appVersion })}</Text>
        </View>
        <Text tone="muted">{t('settings.about.summary')}</Text>
      </SettingsCard>
      <ActionRow
        label={t('settings.about.check.label')}
        description={t('settings.about.check.description')}
        icon="refresh-cw"
        status={getCheckStatus()}
        isBusy={check.isPending}
        hasFailed={check.isError}
        onPress={() => check.mutate()}
      />
      {availableVersion !== null && (
        <ActionRow
          label={t('settings.update.howTo')}
          description={t('settings.update.keepsData')}
          icon="download"
          status={t('settings.about.version', { version: availableVersion })}
          onPress={() => setShowsInstructions(true)}
        />
      )}
      <SettingsNote text={t('settings.about.trademarks')} />
      {showsInstructions && <UpdateInstructions onClose={() => setShowsInstructions(false)} />}
    </SettingsList>
  )
}

const useStyles = createStyles({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: spacing.xs,
  },
})
