import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createBackAction } from '@/components/features/status/commonActions'
import { LoadingRegion } from '@/components/features/status/LoadingRegion'
import { ActionBar } from '@/components/primitives/ActionBar'
import { Skeleton } from '@/components/primitives/Skeleton'
import { RowSkeleton } from '@/components/sections/catalog/RowSkeleton'
import type { Subject } from '@/lib/subjects'
import { SubjectArt } from './SubjectArt'
import { SubjectLayout } from './SubjectLayout'

const TEXT_LINES = {
  channel: [
    { width: 260, height: 28, marginTop: 4 },
    { width: 200, height: 12, marginTop: 12 },
    { width: 420, height: 13, marginTop: 12 },
    { width: 280, height: 13, marginTop: 8 },
  ],
  game: [
    { width: 40, height: 12, marginTop: 20 },
    { width: 260, height: 32, marginTop: 12 },
  ],
}

type Props = { kind: Subject['kind'] }

export function SubjectSkeleton({ kind }: Props) {
  useTranslation()
  return (
    <SubjectLayout
      header={
        <>
          <SubjectArt kind={kind} url="" />
          <View>
            {TEXT_LINES[kind].map((line) => (
              <Skeleton key={line.width} {...line} />
            ))}
            <ActionBar actions={[createBackAction()]} focusPriority="fallback" />
          </View>
        </>
      }
    >
      <LoadingRegion>
        <RowSkeleton />
        <RowSkeleton />
      </LoadingRegion>
    </SubjectLayout>
  )
}
