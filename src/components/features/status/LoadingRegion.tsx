import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

type Props = { children: ReactNode }

/** Names a group of skeletons for screen readers. */
export function LoadingRegion({ children }: Props) {
  const { t } = useTranslation()
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {children}
    </View>
  )
}
