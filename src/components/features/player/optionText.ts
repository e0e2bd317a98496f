import { i18n } from '@/i18n'
import { formatNumber } from '@/i18n/format'

export function formatQuality(quality: string): string {
  return quality === 'auto' ? i18n.t('settings.quality.auto') : quality
}

export function formatSpeed(speed: number): string {
  return `${formatNumber(speed)}×`
}
