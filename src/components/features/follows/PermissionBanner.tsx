import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'
import { ActionRow } from '@/components/features/settings/ActionRow'
import { SettingsCard } from '@/components/features/settings/SettingsCard'
import { Icon } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

/** Explains a denied notification permission, and leads to where the viewer can grant it. */
export function PermissionBanner() {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <>
      <SettingsCard>
        <View style={styles.title}>
          <Icon name="bell-off" tone="warning" />
          <Text variant="bodyMedium" tone="warning" role="heading">
            {t('notifications.denied.title')}
          </Text>
        </View>
        <Text tone="muted">{t('notifications.denied.body')}</Text>
      </SettingsCard>
      <ActionRow
        label={t('notifications.denied.openSettings')}
        description={t('notifications.denied.openSettingsHint')}
        icon="external-link"
        onPress={() => void Linking.openSettings()}
      />
    </>
  )
}

const useStyles = createStyles({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
