import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { APP_LANGUAGES, type GlobalSettings } from '@/lib/settings'
import { de } from './de'
import { en, type Messages } from './en'
import { es } from './es'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages }
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, es: { translation: es }, de: { translation: de } },
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
})

export function applyLanguage(
  setting: GlobalSettings['language'],
  deviceLanguages: string[],
): void {
  const candidates = setting === 'device' ? deviceLanguages : [setting]
  const language =
    candidates.find((candidate) => APP_LANGUAGES.some((code) => code === candidate)) ?? 'en'
  if (language !== i18n.language) void i18n.changeLanguage(language)
}
