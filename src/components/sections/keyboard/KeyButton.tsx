import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Focusable } from '@/components/primitives/Focusable'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { i18n } from '@/i18n'
import type { FocusPriority } from '@/lib/FocusTracker'
import type { KeyboardKey, PageKeyName } from '@/lib/keyboardPages'
import { createStyles } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'

export const KEY_GAP = spacing.xs

/** A key shows its `icon`, else its `text`, else its accessibility label. */
type KeyAppearance = { icon?: IconName; text?: string; isActive?: boolean; isWide?: boolean }

const PAGE_KEY_APPEARANCES: Record<PageKeyName, KeyAppearance> = {
  shift: { icon: 'arrow-up' },
  capsLock: { icon: 'arrow-up', isActive: true },
  lowercase: { icon: 'chevrons-up', isActive: true },
  letters: { text: 'abc' },
  symbols: { text: '123' },
  accents: { text: 'áñ€' },
}

function describeKey(key: KeyboardKey): KeyAppearance & { label: string } {
  switch (key.kind) {
    case 'character':
      return { label: key.character }
    case 'delete':
      return { label: i18n.t('keyboard.keys.delete'), icon: 'delete' }
    case 'space':
    case 'clear':
      return { label: i18n.t(`keyboard.keys.${key.kind}`), isWide: true }
    case 'page':
      return { label: i18n.t(`keyboard.keys.${key.name}`), ...PAGE_KEY_APPEARANCES[key.name] }
  }
}

type Props = {
  keyboardKey: KeyboardKey
  focusPriority?: FocusPriority
  onPress: (key: KeyboardKey) => void
}

export const KeyButton = memo(function KeyButton({ keyboardKey, focusPriority, onPress }: Props) {
  useTranslation()
  const styles = useStyles()
  const { label, icon, text = label, isActive, isWide } = describeKey(keyboardKey)
  return (
    <Focusable
      variant="raised"
      label={label}
      focusPriority={focusPriority}
      onPress={() => onPress(keyboardKey)}
      onLongPress={keyboardKey.kind === 'delete' ? () => onPress({ kind: 'clear' }) : undefined}
      style={[styles.key, isWide && styles.wide]}
    >
      {icon ? (
        <Icon name={icon} tone={isActive ? 'accent' : 'primary'} />
      ) : (
        <Text variant={isWide ? 'bodyMedium' : 'heading'} numberOfLines={1}>
          {text}
        </Text>
      )}
    </Focusable>
  )
})

const useStyles = createStyles({
  key: {
    flexGrow: 1,
    flexBasis: 0,
    height: layout.buttonHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // No minWidth: Yoga would use it as the flex basis, and narrow the other keys of the row.
  wide: { flexGrow: 2, flexBasis: KEY_GAP },
})
