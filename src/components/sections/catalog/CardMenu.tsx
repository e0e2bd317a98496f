import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { getCardText } from '@/components/features/catalog/cardText'
import { Dialog } from '@/components/primitives/Dialog'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { OptionRow } from '@/components/primitives/OptionRow'
import { useFollow } from '@/hooks/useFollow'
import type { CatalogItem } from '@/lib/catalogItem'
import { listSubjects, type Subject } from '@/lib/subjects'
import { openChannel, openGame } from '@/navigation/actions'
import { useFollowNoticeStore } from '@/stores/followNoticeStore'
import { setSubjectHidden } from '@/stores/hiddenStore'
import { showToast } from '@/stores/toastStore'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

type Props = { item: CatalogItem; onClose: () => void }

/** What hold-OK on a card opens. */
export function CardMenu({ item, onClose }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { title, details } = getCardText(item)
  const [mainSubject] = listSubjects(item)
  const follow = useFollow(mainSubject)
  // The server leaves a clip's game name empty when its lookup fails.
  const subjects = listSubjects(item).filter(({ name }) => name !== '')

  const isFollowNoticeOpen = useFollowNoticeStore(({ subject }) => subject !== null)
  useEffect(() => {
    if (isFollowNoticeOpen) onClose()
  }, [isFollowNoticeOpen, onClose])

  function openSubject({ kind, id }: Subject) {
    onClose()
    if (kind === 'channel') openChannel(id)
    else openGame(id)
  }

  function hideSubject(subject: Subject) {
    onClose()
    setSubjectHidden(subject, true)
    showToast({
      icon: 'eye-off',
      title: t('catalog.hidden.title', { name: subject.name }),
      body: t('catalog.hidden.undoHint'),
    })
  }

  return (
    <Dialog label={t(`catalog.kinds.${item.kind}`)} title={title} body={details} onClose={onClose}>
      <FocusGroup style={styles.options}>
        {subjects.map((subject, index) => (
          <OptionRow
            key={subject.kind}
            label={t('catalog.goTo', { name: subject.name })}
            icon={subject.kind === 'channel' ? 'user' : 'grid'}
            focusPriority={index === 0 ? 'default' : undefined}
            onPress={() => openSubject(subject)}
          />
        ))}
        {follow && (
          <OptionRow
            label={t(follow.isFollowing ? 'catalog.unfollow' : 'catalog.follow', {
              name: mainSubject.name,
            })}
            icon="heart"
            onPress={follow.toggleFollow}
          />
        )}
        {subjects.map((subject) => (
          <OptionRow
            key={subject.kind}
            label={t('catalog.hidden.hideNamed', { name: subject.name })}
            icon="eye-off"
            onPress={() => hideSubject(subject)}
          />
        ))}
      </FocusGroup>
    </Dialog>
  )
}

const useStyles = createStyles({
  options: { marginTop: spacing.sm, marginHorizontal: -spacing.md, marginBottom: -spacing.md },
})
