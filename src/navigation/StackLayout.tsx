import type { ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { fill } from '@/tokens/theme'

type Props = {
  state: { index: number; routes: readonly { key: string }[] }
  descriptors: Record<string, { render: () => ReactNode }>
  /** The native stack view. */
  children: ReactNode
}

/**
 * Stacks the screens as plain views on tvOS. There the native stack is a UINavigationController,
 * which pops on Menu before BackHandler sees the key, so Back could not close the Player's overlay.
 * https://github.com/software-mansion/react-native-screens/issues/4618
 */
export function StackLayout({ state, descriptors, children }: Props) {
  if (Platform.OS !== 'ios') return children
  return state.routes.map(({ key }, index) => (
    <View key={key} collapsable={false} style={[fill, index !== state.index && styles.covered]}>
      {descriptors[key]?.render()}
    </View>
  ))
}

// `display: 'none'` would destroy the native views, and their scroll offsets with them.
const styles = StyleSheet.create({ covered: { opacity: 0 } })
