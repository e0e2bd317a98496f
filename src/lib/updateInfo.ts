import { compare, validate } from 'compare-versions'
import * as v from 'valibot'

export const updateInfoSchema = v.object({
  latestVersion: v.fallback(v.string(), ''),
  downloadUrl: v.fallback(v.string(), ''),
  releaseNotes: v.fallback(v.string(), ''),
  /** When the last check started, even if it failed, in milliseconds since the epoch. */
  checkedAt: v.fallback(v.nullable(v.number()), null),
  /** Whether the viewer has closed the pop-up for `latestVersion`. */
  dismissed: v.fallback(v.boolean(), false),
})

/** Compares semantic versions. A missing or malformed one never counts as an update. */
export function isNewerVersion(latestVersion: string, installedVersion: string): boolean {
  return (
    validate(latestVersion) &&
    validate(installedVersion) &&
    compare(latestVersion, installedVersion, '>')
  )
}
