import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'

export const TAB_TITLE_HEIGHT = layout.contentTop - layout.focusInset

type Props = { title: string }

/** A Home tab's title. It ends `layout.focusInset` above the tab's content. */
export function TabTitle({ title }: Props) {
  const styles = useStyles()
  return (
    <Text variant="title" role="heading" style={styles.title}>
      {title}
    </Text>
  )
}

const useStyles = createStyles({
  title: {
    height: TAB_TITLE_HEIGHT,
    paddingTop: 25,
    paddingLeft: layout.focusInset,
  },
})
