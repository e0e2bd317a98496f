import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'

type Props = { children: ReactNode }

/** The scrolling rows of a Settings section. */
export function SettingsList({ children }: Props) {
  const styles = useStyles()
  return (
    <ScrollView
      snapToAlignment="item"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = createStyles({ content: { paddingBottom: layout.overscanY } })
