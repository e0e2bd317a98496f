import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TabTitle } from './TabTitle'

type Props = { title: string; children: ReactNode }

/** A Home tab's title, and its content area, which starts `layout.focusInset` early on both axes. */
export function TabLayout({ title, children }: Props) {
  return (
    <>
      <TabTitle title={title} />
      <View style={styles.content}>{children}</View>
    </>
  )
}

const styles = StyleSheet.create({ content: { flex: 1 } })
