import { useTranslation } from 'react-i18next'
import { STREAM_ROW_HEIGHT } from '@/components/features/catalog/rowHeight'
import { createBrowseAction } from '@/components/features/status/commonActions'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { useSettings } from '@/stores/settingsStore'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'

type Props = { hasFollows: boolean }

export function NoLiveFollows({ hasFollows }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const notifyLive = useSettings((settings) => settings.notifyLive)
  return (
    <FocusGroup trap={['right']} style={styles.region}>
      <StatusMessage
        icon="heart"
        title={t('follows.empty.title')}
        body={t(hasFollows && notifyLive ? 'follows.empty.notifyBody' : 'follows.empty.body')}
        actions={[createBrowseAction()]}
      />
    </FocusGroup>
  )
}

const useStyles = createStyles({
  region: {
    // The rows below keep their offsets when a row of streams replaces this message.
    height: STREAM_ROW_HEIGHT,
    paddingRight: layout.overscanX - layout.focusInset,
  },
})
