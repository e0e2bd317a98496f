import {
  memo,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react'
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native'
import { listWindowIndexes } from '@/lib/listWindow'
import type { Direction } from '@/services/remote/types'
import { useServices } from '@/services/services'
import { useScale } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'
import { FocusGroup } from './FocusGroup'
import { LIST_PROPS } from './listProps'

const SCROLL_EVENT_INTERVAL_MS = 100

export type WindowedListHandle = { scrollToIndex: (index: number) => void }

type RenderItem<Item> = (item: Item, index: number) => ReactNode

type Props<Item> = {
  ref: Ref<WindowedListHandle>
  items: Item[]
  getKey: (item: Item) => string
  /** Must keep its identity between renders, or every item renders again. */
  renderItem: RenderItem<Item>
  /** Makes the list a vertical grid instead of a row, in which each item is one line. */
  columnCount?: number
  /** The size of an item together with the gap after it. */
  cellSize: { width: number; height: number }
  /** The number of lines that are mounted on each side of the focus. They must fill the screen. */
  windowRadius: number
  /** The index of the item that has or last had focus. */
  focusedIndex: number
  /** Receives the number of items that would fill the window, once the list is in use. */
  onItemsNeeded: (itemCount: number) => void
}

/**
 * A list of equal cells that mounts those around the focus. FlatList mounts by scroll offset, which
 * follows the focus late, so on a slow device a held arrow reaches its last mounted item and is lost.
 */
export function WindowedList<Item>({
  ref,
  items,
  getKey,
  renderItem,
  columnCount,
  cellSize,
  windowRadius,
  focusedIndex,
  onItemsNeeded,
}: Props<Item>) {
  const scale = useScale()
  const scrollRef = useRef<ScrollView>(null)
  const isRow = columnCount === undefined
  const itemsPerLine = columnCount ?? 1
  const inset = layout.focusInset * scale
  const cellWidth = cellSize.width * scale
  const cellHeight = cellSize.height * scale
  const getLine = (index: number) => Math.floor(index / itemsPerLine)
  const getLeft = (index: number) => (isRow ? index : index % itemsPerLine) * cellWidth
  const getTop = (index: number) => (isRow ? 0 : getLine(index) * cellHeight)

  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) =>
      scrollRef.current?.scrollTo({
        x: isRow ? getLeft(index) : 0,
        y: getTop(index),
        animated: false,
      }),
  }))

  const focusedLine = getLine(focusedIndex)
  /** The first line in view, while a touch has scrolled the list away from the focus. */
  const [scrolledLine, setScrolledLine] = useState<number | null>(null)
  function recordScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, layoutMeasurement } = nativeEvent
    const line = Math.floor(isRow ? contentOffset.x / cellWidth : contentOffset.y / cellHeight)
    const lineCount = isRow
      ? layoutMeasurement.width / cellWidth
      : layoutMeasurement.height / cellHeight
    const isInWindow =
      line >= focusedLine - windowRadius && line + lineCount <= focusedLine + windowRadius
    setScrolledLine(isInWindow ? null : line)
  }

  const [isLaidOut, setIsLaidOut] = useState(false)
  const centerLines = [focusedLine, scrolledLine ?? focusedLine]
  const neededCount = (Math.max(...centerLines) + windowRadius + 1) * itemsPerLine
  const isInUse = isLaidOut || focusedIndex > 0
  useEffect(() => {
    if (isInUse) onItemsNeeded(neededCount)
  }, [isInUse, neededCount, onItemsNeeded])

  const indexes = listWindowIndexes({
    itemCount: items.length,
    itemsPerLine,
    centerLines,
    windowRadius,
  })
  // Focus that outruns the mounting of items must wait for them, not leave the list.
  const trap: Direction[] = ['right']
  if (indexes[0] !== 0) trap.push(isRow ? 'left' : 'up')
  if (!isRow && indexes.at(-1) !== items.length - 1) trap.push('down')

  const lastIndex = items.length - 1
  const contentSize = {
    width: isRow ? inset + getLeft(lastIndex) + cellWidth + spacing.lg * scale : undefined,
    // The last line of a grid must end above the edge that a TV may crop.
    height: inset + getTop(lastIndex) + cellHeight + (isRow ? 0 : inset),
  }
  return (
    <FocusGroup trap={trap} style={!isRow && { flex: 1 }}>
      <ScrollView
        {...LIST_PROPS[isRow ? 'horizontal' : 'vertical']}
        ref={scrollRef}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={recordScroll}
        // Android's throttle can drop the last scroll event of a fling.
        onMomentumScrollEnd={recordScroll}
        onLayout={() => setIsLaidOut(true)}
      >
        <View style={contentSize}>
          {indexes.map((index) => {
            const item = items[index]
            return (
              item !== undefined && (
                <MemoizedCell
                  key={getKey(item)}
                  item={item}
                  index={index}
                  left={inset + getLeft(index)}
                  top={inset + getTop(index)}
                  snapOffset={inset}
                  renderItem={renderItem}
                />
              )
            )
          })}
        </View>
      </ScrollView>
    </FocusGroup>
  )
}

type CellProps<Item> = {
  item: Item
  index: number
  left: number
  top: number
  snapOffset: number
  renderItem: RenderItem<Item>
}

function Cell<Item>({ item, index, left, top, snapOffset, renderItem }: CellProps<Item>) {
  const { ScrollSnapItem } = useServices().remote
  return (
    <ScrollSnapItem offset={snapOffset} style={{ position: 'absolute', left, top }}>
      {renderItem(item, index)}
    </ScrollSnapItem>
  )
}

// The type of `memo` drops a component's type parameter.
const MemoizedCell = memo(Cell) as typeof Cell
