import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { countCodePoints, MAX_TEXT_LENGTHS, type FieldKind } from '@/lib/textField'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'

/** The length from which a field shows its counter. */
const COUNTER_THRESHOLDS: Record<FieldKind, number> = { search: 80, chat: 0 }

// Unlike a space, it takes room at the end of a line, and so moves the caret.
const NO_BREAK_SPACE = '\u00a0'

type Props = {
  field: FieldKind
  text: string
  /** Drawn in a row in place of the plain text, for example with emotes. */
  children?: ReactNode
}

/** Shows the end of the text that an `OnScreenKeyboard` edits. It takes no focus. */
export function TextField({ field, text, children }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const length = countCodePoints(text)
  const maxLength = MAX_TEXT_LENGTHS[field]
  return (
    <View role="status" aria-label={t(`keyboard.fields.${field}.label`)} style={styles.field}>
      {field === 'search' && <Icon name="search" />}
      <View aria-live="polite" style={styles.viewport}>
        <View style={styles.line}>
          {children ?? <FieldText text={text} />}
          <View style={styles.caret} />
          {text === '' && (
            <Text tone="subtle" numberOfLines={1}>
              {t(`keyboard.fields.${field}.placeholder`)}
            </Text>
          )}
        </View>
      </View>
      {length >= COUNTER_THRESHOLDS[field] && (
        <Text variant="figure" tone={length < maxLength ? 'subtle' : 'accent'}>
          {length}/{maxLength}
        </Text>
      )}
    </View>
  )
}

/** A run of plain text in a `TextField`. */
export function FieldText({ text }: { text: string }) {
  return (
    <Text variant="heading" numberOfLines={1}>
      {text.replaceAll(' ', NO_BREAK_SPACE)}
    </Text>
  )
}

const useStyles = createStyles({
  field: {
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  viewport: { flex: 1, flexDirection: 'row', alignSelf: 'stretch', overflow: 'hidden' },
  // An absolute child of a row has no width limit, so a long line overflows to the left.
  line: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    minWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  caret: { width: 2, height: 20, marginHorizontal: 2, backgroundColor: colors.accent },
})
