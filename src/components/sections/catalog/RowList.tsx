import { Children, isValidElement, type ReactNode } from 'react'
import { FlatList } from 'react-native'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { useServices } from '@/services/services'
import { createStyles } from '@/tokens/styles'

type Props = {
  /** One element for each row. */
  children: ReactNode
}

/** A vertical list that scrolls the focused row to its top, and mounts the lower rows later. */
export function RowList({ children }: Props) {
  const { ScrollSnapItem } = useServices().remote
  const styles = useStyles()
  return (
    <FocusGroup trap={['down']} style={styles.group}>
      <FlatList
        data={Children.toArray(children).filter(isValidElement)}
        renderItem={({ item }) => <ScrollSnapItem offset={0}>{item}</ScrollSnapItem>}
        initialNumToRender={3}
        maxToRenderPerBatch={1}
        removeClippedSubviews={false}
        snapToAlignment="item"
        showsVerticalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </FocusGroup>
  )
}

const useStyles = createStyles({
  group: { flex: 1 },
  // On a TV, FlatList sits in an unstyled focus guide, where flex gives it no height.
  list: { height: '100%' },
  content: { paddingBottom: 66 },
})
