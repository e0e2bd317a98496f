import {
  Children,
  isValidElement,
  useCallback,
  useId,
  useMemo,
  useState,
  type ReactNode,
} from 'react'
import { FlatList, type ViewToken } from 'react-native'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { LIST_PROPS } from '@/components/primitives/listProps'
import { RowPositionContext } from '@/hooks/useFocusTarget'
import type { RowPosition } from '@/lib/FocusTracker'
import { useServices } from '@/services/services'
import { createStyles, useScale } from '@/tokens/styles'

const INITIAL_ROW_COUNT = 3

type Props = {
  /** One element for each row. */
  children: ReactNode
  /** The space under the last row, which lets it scroll up. The default suits `HeroLayout`. */
  endPadding?: number
}

/** A vertical list that scrolls the focused row to its top, and mounts a row as focus nears it. */
export function RowList({ children, endPadding = 66 }: Props) {
  const styles = useStyles()
  const scale = useScale()
  const listId = useId()
  const [reachedRowCount, setReachedRowCount] = useState(INITIAL_ROW_COUNT)
  const recordVisibleRows = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const lastIndex = viewableItems.at(-1)?.index ?? 0
    setReachedRowCount((count) => Math.max(count, lastIndex + 1))
  }, [])
  return (
    <FocusGroup trap={['down']} style={styles.group}>
      <FlatList
        {...LIST_PROPS.vertical}
        data={Children.toArray(children).filter(isValidElement)}
        renderItem={({ item, index }) => (
          <Row listId={listId} index={index}>
            {item}
          </Row>
        )}
        // FlatList never unmounts its initial rows, so a visited row remembers its card.
        initialNumToRender={reachedRowCount}
        onViewableItemsChanged={recordVisibleRows}
        windowSize={3}
        maxToRenderPerBatch={1}
        contentContainerStyle={{ paddingBottom: endPadding * scale }}
      />
    </FocusGroup>
  )
}

function Row({ listId, index, children }: RowPosition & { children: ReactNode }) {
  const { ScrollSnapItem } = useServices().remote
  const position = useMemo(() => ({ listId, index }), [listId, index])
  return (
    <ScrollSnapItem offset={0}>
      <RowPositionContext value={position}>{children}</RowPositionContext>
    </ScrollSnapItem>
  )
}

const useStyles = createStyles({
  group: { flex: 1 },
})
