import { View } from 'react-native'
import { Icon } from '@/components/primitives/Icon'
import { SurfaceContext, useToneColor } from '@/components/primitives/surface'
import { createStyles } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'

type Props = { isChecked: boolean }

/** The box alone. The row around it takes focus and carries the role. */
export function Checkbox({ isChecked }: Props) {
  const styles = useStyles()
  const borderColor = useToneColor('subtle')
  return (
    <View style={[styles.box, isChecked ? styles.checked : { borderColor }]}>
      <SurfaceContext value="dark">{isChecked && <Icon name="check" size={13} />}</SurfaceContext>
    </View>
  )
}

const useStyles = createStyles({
  box: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
})
