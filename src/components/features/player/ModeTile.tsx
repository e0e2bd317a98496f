import { useTranslation } from 'react-i18next'
import { Focusable } from '@/components/primitives/Focusable'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import type { PlayerMode } from '@/lib/settings'
import { createStyles } from '@/tokens/styles'
import { colors, spacing } from '@/tokens/theme'

const MODE_ICONS: Record<PlayerMode, IconName> = {
  single: 'square',
  chatSide: 'sidebar',
  pip: 'copy',
  multi: 'grid',
}

type Props = { mode: PlayerMode; isSelected: boolean; onPress: () => void }

export function ModeTile({ mode, isSelected, onPress }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const label = t(`settings.modes.${mode}`)
  const tone = isSelected ? 'primary' : 'muted'
  return (
    <Focusable
      role="radio"
      label={label}
      aria-checked={isSelected}
      focusPriority={isSelected ? 'default' : undefined}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Icon name={MODE_ICONS[mode]} size={20} tone={tone} />
      <Text variant="caption" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Focusable>
  )
}

const useStyles = createStyles({
  tile: {
    height: 62,
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  selected: { borderColor: colors.inverse, backgroundColor: colors.panel },
})
