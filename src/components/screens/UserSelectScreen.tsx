import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BrandCorner } from '@/components/features/accounts/BrandCorner'
import { Clock } from '@/components/features/status/Clock'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Text } from '@/components/primitives/Text'
import { UserGrid } from '@/components/sections/accounts/UserGrid'
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible'
import type { ScreenProps } from '@/navigation/routes'
import { useServices } from '@/services/services'
import { switchProfile } from '@/stores/accountActions'
import { GUEST_PROFILE_ID } from '@/stores/profileStore'
import { createStyles } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'

export function UserSelectScreen({ navigation }: ScreenProps<'UserSelect'>) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { remote, storage } = useServices()
  const openProfile = (profileId: string) => void switchProfile(storage, profileId)

  const isOnlyScreen = useIsScreenVisible() && !navigation.canGoBack()
  useEffect(() => remote.setBackCaptured(!isOnlyScreen), [remote, isOnlyScreen])

  return (
    <>
      <View style={styles.content}>
        <Text variant="display" role="heading" align="center">
          {t('accounts.select.title')}
        </Text>
        <UserGrid onSelect={openProfile} />
        <FocusGroup style={styles.footer}>
          <Button
            label={t('accounts.select.guest')}
            onPress={() => openProfile(GUEST_PROFILE_ID)}
          />
        </FocusGroup>
      </View>
      <BrandCorner />
      <Clock />
    </>
  )
}

const useStyles = createStyles({
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: layout.overscanY,
  },
  footer: { alignItems: 'center' },
})
