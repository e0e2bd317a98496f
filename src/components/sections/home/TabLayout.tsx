import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'

type Props = { title: string; children: ReactNode }

/** A Home tab's title, and its content area, which starts `layout.focusInset` early on both axes. */
export function TabLayout({ title, children }: Props) {
  const styles = useStyles()
  return (
    <>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.content}>{children}</View>
    </>
  )
}

const useStyles = createStyles({
  title: { position: 'absolute', top: 25, left: layout.focusInset },
  content: { flex: 1, marginTop: layout.contentTop - layout.focusInset },
})
