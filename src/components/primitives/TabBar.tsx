import { useRef } from 'react'
import { View } from 'react-native'
import type { FocusPriority } from '@/lib/FocusTracker'
import { createStyles } from '@/tokens/styles'
import { colors, spacing } from '@/tokens/theme'
import { Focusable, type FocusHandle } from './Focusable'
import { FocusGroup } from './FocusGroup'
import { Text } from './Text'

type Props<Id> = {
  tabs: readonly { id: Id; label: string }[]
  selectedId: Id
  /** Runs when a tab takes focus, so moving along the bar is enough to switch. */
  onSelect: (id: Id) => void
  /** Applies to the selected tab. */
  focusPriority?: FocusPriority
}

export function TabBar<Id extends string>({
  tabs,
  selectedId,
  onSelect,
  focusPriority,
}: Props<Id>) {
  const styles = useStyles()
  const selectedTabRef = useRef<FocusHandle>(null)
  const hasHadFocusRef = useRef(false)

  function handleFocus(id: Id) {
    // The platform enters a group at its first control until one of them has had focus.
    const isFirstEntry = !hasHadFocusRef.current && id === tabs[0]?.id
    hasHadFocusRef.current = true
    if (isFirstEntry && id !== selectedId) selectedTabRef.current?.requestFocus()
    else onSelect(id)
  }

  return (
    <FocusGroup role="tablist" style={styles.bar}>
      {tabs.map(({ id, label }) => (
        <Focusable
          key={id}
          ref={id === selectedId ? selectedTabRef : undefined}
          role="tab"
          label={label}
          aria-selected={id === selectedId}
          focusPriority={id === selectedId ? focusPriority : undefined}
          onFocus={() => handleFocus(id)}
          onPress={() => onSelect(id)}
          style={styles.tab}
        >
          <Text variant="label" tone={id === selectedId ? 'primary' : 'muted'}>
            {label}
          </Text>
          {id === selectedId && <View style={styles.underline} />}
        </Focusable>
      ))}
    </FocusGroup>
  )
}

const useStyles = createStyles({
  bar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  tab: { height: 30, justifyContent: 'center', paddingHorizontal: spacing.md },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -5,
    height: 2,
    backgroundColor: colors.accent,
  },
})
