import type { ViewProps } from 'react-native'
import { useServices } from '@/services/services'

/**
 * A view that is drawn over controls. tvOS cannot focus a control under a plain `View`, whatever its
 * `pointerEvents`. A blocked focus guide is the one view that its focus engine ignores.
 */
export function FocusTransparentView(props: ViewProps) {
  const { FocusGuide } = useServices().remote
  return <FocusGuide {...props} focusable={false} />
}
