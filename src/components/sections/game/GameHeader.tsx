import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HideButton } from '@/components/features/catalog/HideButton'
import { FollowButton } from '@/components/features/follows/FollowButton'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Text } from '@/components/primitives/Text'
import { GAME_COVER_SIZE, SubjectArt } from '@/components/sections/subject/SubjectArt'
import type { GameItem, LiveItem } from '@/lib/catalogItem'
import { listSubjects } from '@/lib/subjects'
import { SLOT_COUNTS } from '@/lib/player/session'
import { openPlayer } from '@/navigation/actions'
import { useSettings } from '@/stores/settingsStore'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

type Props = {
  game: GameItem
  /** Most viewers first, without the hidden ones. Null when they failed to load. */
  streams: LiveItem[] | null
}

export function GameHeader({ game, streams }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const hasLanguageFilter = useSettings((settings) => settings.streamLanguages.length > 0)
  const [subject] = listSubjects(game)
  const topStreams = streams?.slice(0, SLOT_COUNTS.multi) ?? []
  return (
    <>
      <SubjectArt kind="game" url={game.boxArtUrl} />
      <View style={styles.text}>
        <Text variant="label" tone="muted">
          {t('catalog.kinds.game')}
        </Text>
        <Text variant="display" role="heading" numberOfLines={1}>
          {game.name}
        </Text>
        {streams?.length === 0 && (
          <Text tone="muted">
            {t(hasLanguageFilter ? 'catalog.game.noStreamsInLanguages' : 'catalog.game.noStreams')}
          </Text>
        )}
        <FocusGroup trap={['left', 'right']} style={styles.buttons}>
          <FollowButton subject={subject} />
          {topStreams.length > 1 && (
            <Button
              label={t('catalog.game.watchTop', { streamCount: topStreams.length })}
              icon="grid"
              onPress={() => openPlayer({ items: topStreams })}
            />
          )}
          <HideButton subject={subject} />
        </FocusGroup>
      </View>
    </>
  )
}

const useStyles = createStyles({
  text: {
    flex: 1,
    height: GAME_COVER_SIZE.height,
    justifyContent: 'center',
    gap: spacing.sm,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
})
