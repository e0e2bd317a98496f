import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import type { Locale } from 'date-fns/locale'
import { de } from 'date-fns/locale/de'
import { enUS } from 'date-fns/locale/en-US'
import { es } from 'date-fns/locale/es'
import { startOfDay } from 'date-fns/startOfDay'
import { i18n } from './index'

// These functions follow the current language, so a component that calls one also calls
// useTranslation, which renders it again when the language changes.

type Timestamp = string | number

const DATE_LOCALES: Record<string, Locale> = { en: enUS, es, de }

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>()

/** Formats a number with exactly `fractionDigits` decimals, or by default with up to two. */
export function formatNumber(value: number, fractionDigits?: number): string {
  const cacheKey = `${i18n.language}:${fractionDigits}`
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(i18n.language, {
      minimumFractionDigits: fractionDigits ?? 0,
      maximumFractionDigits: fractionDigits ?? 2,
    })
  numberFormats.set(cacheKey, numberFormat)
  return numberFormat.format(value)
}

/** Formats a count as 860, 48.2K, 412K or 1.2M. */
export function formatCount(count: number): string {
  if (count < 1000) return String(count)
  const isMillions = count >= 999_500
  const scaled = count / (isMillions ? 1_000_000 : 1000)
  const value = formatNumber(scaled < 100 ? Math.round(scaled * 10) / 10 : Math.round(scaled))
  return i18n.t(isMillions ? 'common.millions' : 'common.thousands', { value })
}

/** Formats a size as 48 KB or 21.4 MB. It rounds up, so a size over a limit never reads as equal. */
export function formatBytes(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000)
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${formatNumber(Math.ceil(kilobytes / 100) / 10)} MB`
}

export function formatViewCount(count: number): string {
  return i18n.t('common.views', { count, value: formatCount(count) })
}

export function formatViewerCount(count: number): string {
  return i18n.t('common.watching', { value: formatCount(count) })
}

export function formatTimeOfDay(time: Timestamp): string {
  return format(time, 'p', { locale: DATE_LOCALES[i18n.language] })
}

/** Formats the time since `startedAt` as 2h 14m. */
export function formatUptime(startedAt: Timestamp): string {
  const totalMinutes = Math.max(0, differenceInMinutes(Date.now(), startedAt))
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  return hours > 0
    ? i18n.t('common.hoursAndMinutes', { hours, minutes })
    : i18n.t('common.minutes', { minutes })
}

/** Formats a past time as Today, Yesterday or 3 days ago. */
export function formatAge(time: Timestamp): string {
  const dayCount = differenceInCalendarDays(Date.now(), time)
  if (dayCount <= 0) return i18n.t('common.today')
  if (dayCount === 1) return i18n.t('common.yesterday')
  return formatDistanceStrict(startOfDay(time), startOfDay(Date.now()), {
    addSuffix: true,
    locale: DATE_LOCALES[i18n.language],
  })
}
