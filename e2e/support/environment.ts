import { existsSync } from 'node:fs'
import path from 'node:path'

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** The tests use this port and the next two. */
const firstPort = Number(process.env.E2E_PORT ?? 8180)

export const PREVIEW_PORT = firstPort
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`
export const API_ADDRESS = `127.0.0.1:${firstPort + 1}`
export const API_URL = `http://${API_ADDRESS}`
export const FAKE_PLATFORM_ADDRESS = `127.0.0.1:${firstPort + 2}`
export const FAKE_PLATFORM_URL = `http://${FAKE_PLATFORM_ADDRESS}`

/** Returns the URL of the tests' own database, on the server that DATABASE_URL names. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///')
  url.pathname = `/tallylight_e2e_${firstPort}`
  return url.href
}

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter)
  const candidates = BROWSER_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  )
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath)
    throw new Error('Chromium is not on PATH: set CHROMIUM_PATH to its executable')
  return executablePath
}
