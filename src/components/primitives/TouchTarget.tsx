import { Pressable, type PressableProps } from 'react-native'

type Props = Pick<PressableProps, 'onPress' | 'style' | 'children' | 'testID' | 'hitSlop'>

/** A touch shortcut for an action that remotes and screen readers reach another way. */
export function TouchTarget(props: Props) {
  return <Pressable {...props} accessible={false} focusable={false} tabIndex={-1} />
}
