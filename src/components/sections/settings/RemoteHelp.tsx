import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RemoteDrawing, type RemoteButton } from '@/components/features/help/RemoteDrawing'
import { Focusable } from '@/components/primitives/Focusable'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Text } from '@/components/primitives/Text'
import type { Messages } from '@/i18n/en'
import { joinDetails } from '@/lib/format'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

const MODES = ['browsing', 'single', 'pip', 'multi'] as const

const KEY_ROWS: { id: keyof Messages['help']['keys']; buttons: RemoteButton[] }[] = [
  { id: 'ok', buttons: ['ok'] },
  { id: 'holdOk', buttons: ['ok'] },
  { id: 'leftRight', buttons: ['left', 'right'] },
  { id: 'up', buttons: ['up'] },
  { id: 'down', buttons: ['down'] },
  { id: 'back', buttons: ['back'] },
  { id: 'media', buttons: ['media'] },
]

/** What each key does in each mode. The drawing highlights the keys of the focused row. */
export function RemoteHelp() {
  const { t } = useTranslation()
  const styles = useStyles()
  const [selectedMode, setSelectedMode] = useState<(typeof MODES)[number]>('browsing')
  const [highlightedButtons, setHighlightedButtons] = useState<RemoteButton[]>([])

  return (
    <>
      <FocusGroup role="tablist" trap={['right']} style={styles.modes}>
        {MODES.map((mode) => (
          <Focusable
            key={mode}
            role="tab"
            label={t(`help.modes.${mode}.title`)}
            isSelected={mode === selectedMode}
            onFocus={() => setSelectedMode(mode)}
            onPress={() => setSelectedMode(mode)}
            style={styles.mode}
          >
            <Text variant="bodyMedium" tone={mode === selectedMode ? 'primary' : 'muted'}>
              {t(`help.modes.${mode}.title`)}
            </Text>
          </Focusable>
        ))}
      </FocusGroup>
      <FocusGroup trap={['right']} style={styles.body}>
        <View role="list" style={styles.rows}>
          {KEY_ROWS.map(({ id, buttons }) => {
            const keyName = t(`help.keys.${id}`)
            const effect = t(`help.modes.${selectedMode}.${id}`)
            return (
              <Focusable
                key={id}
                role="listitem"
                label={joinDetails(keyName, effect)}
                onFocus={() => setHighlightedButtons(buttons)}
                onBlur={() => setHighlightedButtons((shown) => (shown === buttons ? [] : shown))}
                style={styles.row}
              >
                <Text variant="figure" tone="muted" style={styles.keyName}>
                  {keyName}
                </Text>
                <Text numberOfLines={2} style={styles.effect}>
                  {effect}
                </Text>
              </Focusable>
            )
          })}
        </View>
        <RemoteDrawing highlightedButtons={highlightedButtons} />
      </FocusGroup>
    </>
  )
}

const useStyles = createStyles({
  modes: { flexDirection: 'row', gap: spacing.xs },
  mode: { height: 32, justifyContent: 'center', paddingHorizontal: spacing.md },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  rows: { flex: 1 },
  row: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  keyName: { width: 100 },
  effect: { flex: 1 },
})
