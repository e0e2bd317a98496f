import { memo, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import type { FocusPriority } from '@/lib/FocusTracker'
import {
  getNextPage,
  KEYBOARD_PAGES,
  SPACE_KEY,
  type KeyboardKey,
  type KeyboardPage,
} from '@/lib/keyboardPages'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'
import { KEY_GAP, KeyButton } from './KeyButton'

/** `grid` is a column of six keys a row. `qwerty` is a strip with shift and symbols. */
export type KeyboardLayout = 'grid' | 'qwerty'

type Props = {
  layout: KeyboardLayout
  /** Applies to the first key. */
  focusPriority?: FocusPriority
  isNarrow?: boolean
  isPhoneConnected: boolean
  onKeyPress: (key: KeyboardKey) => void
  onOpenSystemKeyboard: () => void
  onOpenPhoneDialog: () => void
}

export const KeyPad = memo(function KeyPad({
  layout,
  focusPriority,
  isNarrow = false,
  isPhoneConnected,
  onKeyPress,
  onOpenSystemKeyboard,
  onOpenPhoneDialog,
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [page, setPage] = useState<KeyboardPage>(layout === 'grid' ? 'grid' : 'lowercase')
  const handlePress = useCallback(
    (key: KeyboardKey) => {
      setPage((currentPage) => getNextPage(currentPage, key))
      onKeyPress(key)
    },
    [onKeyPress],
  )

  const labelKey = isNarrow ? 'openShort' : 'open'

  // One focus group for all rows, so that Up and Down keep the column.
  return (
    <FocusGroup role="group" aria-label={t('keyboard.title')} style={styles.rows}>
      {KEYBOARD_PAGES[page].map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key, columnIndex) => (
            <KeyButton
              key={columnIndex}
              keyboardKey={key}
              focusPriority={rowIndex === 0 && columnIndex === 0 ? focusPriority : undefined}
              onPress={handlePress}
            />
          ))}
        </View>
      ))}
      <View style={layout === 'grid' ? styles.buttonColumn : styles.buttonRow}>
        <View style={styles.button}>
          <Button
            label={t(`keyboard.system.${labelKey}`)}
            icon="mic"
            onPress={onOpenSystemKeyboard}
          />
        </View>
        {layout === 'qwerty' && (
          <View style={styles.space}>
            <KeyButton keyboardKey={SPACE_KEY} onPress={handlePress} />
          </View>
        )}
        <View style={styles.button}>
          <Button
            label={t(
              isPhoneConnected && !isNarrow
                ? 'keyboard.phone.connected.title'
                : `keyboard.phone.${labelKey}`,
            )}
            icon={isPhoneConnected ? 'check-circle' : 'smartphone'}
            onPress={onOpenPhoneDialog}
          />
        </View>
      </View>
    </FocusGroup>
  )
})

const useStyles = createStyles({
  rows: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  buttonColumn: { gap: 6, marginTop: 10 },
  buttonRow: { flexDirection: 'row', gap: spacing.sm, marginTop: 2 },
  button: { flexShrink: 1 },
  space: { flexDirection: 'row', flexGrow: 1, flexBasis: 72 },
})
