import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { KeyHints } from '@/components/primitives/KeyHints'
import { Scrim } from '@/components/primitives/Scrim'
import { Text } from '@/components/primitives/Text'
import { fitsField, MAX_TEXT_LENGTHS, type FieldKind } from '@/lib/textField'
import { createStyles } from '@/tokens/styles'
import { colors, fonts, layout, radius, spacing, textColors, typography } from '@/tokens/theme'

const ENTER_KEY_HINTS = { search: 'search', chat: 'send' } as const

type Props = {
  field: FieldKind
  initialText: string
  onChangeText: (text: string) => void
  onSubmit: (text: string) => void
  onClose: () => void
}

/**
 * A native input, whose `autoFocus` opens the TV's own keyboard. tvOS covers the screen with it and
 * blurs the input when it closes. Android TV covers the lower half and leaves the input focused.
 * `keyboardDidHide` does not close this, because a keyboard may also hide for dictation.
 */
export function SystemKeyboardInput({
  field,
  initialText,
  onChangeText,
  onSubmit,
  onClose,
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  // Text past the limit stays here, where the viewer can shorten it.
  const [text, setText] = useState(initialText)
  const isTooLong = !fitsField(text, field)

  function changeText(newText: string) {
    setText(newText)
    if (fitsField(newText, field)) onChangeText(newText)
  }

  function submitText(finalText: string) {
    if (!fitsField(finalText, field)) return
    onSubmit(finalText)
    onClose()
  }

  function handleBlur() {
    if (!isTooLong) onClose()
  }

  return (
    <Scrim>
      <View role="dialog" aria-label={t('keyboard.system.open')} style={styles.panel}>
        <Text variant="label" tone="muted">
          {t('keyboard.system.open')}
        </Text>
        <TextInput
          autoFocus
          aria-label={t(`keyboard.fields.${field}.label`)}
          value={text}
          placeholder={t(`keyboard.fields.${field}.placeholder`)}
          placeholderTextColor={textColors.dark.subtle}
          selectionColor={colors.accent}
          autoCapitalize="none"
          autoCorrect={false}
          allowFontScaling={false}
          enterKeyHint={ENTER_KEY_HINTS[field]}
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
          onBlur={handleBlur}
          style={styles.input}
        />
        <View style={styles.footer}>
          <KeyHints hints={[{ keys: 'back', label: t('common.close') }]} />
          {isTooLong && (
            <Text variant="caption" tone="accent" role="alert">
              {t('keyboard.system.tooLong', { maxLength: MAX_TEXT_LENGTHS[field] })}
            </Text>
          )}
        </View>
      </View>
    </Scrim>
  )
}

const useStyles = createStyles({
  panel: {
    position: 'absolute',
    top: layout.contentTop,
    width: 560,
    gap: spacing.md,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  input: {
    height: 44,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radius.sm,
    borderColor: colors.inverse,
    backgroundColor: colors.canvas,
    color: textColors.dark.primary,
    fontFamily: fonts.medium,
    fontSize: typography.heading.fontSize,
  },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
