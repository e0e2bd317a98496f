import type { Locator, Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { signIn, type Drivers, type TestLogin } from './accounts'
import type { FakePlatform } from './FakePlatform'
import { expect } from './fixtures'
import { selectControl } from './player'
import { waitForPlayback } from './video'

const LOGIN = 'northboundnico'

export function getChatLines(page: Page, text?: string): Locator {
  return page.getByTestId('chat-line').filter({ hasText: text })
}

/** Sets the pace of the scripted chat in the channel of Home's first card. */
export function setChatRate(platform: FakePlatform, messagesPerSecond: number): Promise<void> {
  return platform.sendControl('PUT', '/chat-rate', { login: LOGIN, messagesPerSecond })
}

/** Posts `text` to the channel of Home's first card, once the server has joined it. */
export async function postChatMessage(platform: FakePlatform, text: string): Promise<void> {
  const tags = `id=${randomUUID()};user-id=7;display-name=Ada;tmi-sent-ts=${Date.now()}`
  const lines = [`@${tags} :ada!ada@ada.tmi.twitch.tv PRIVMSG #${LOGIN} :${text}`]
  await expect(() => platform.sendControl('POST', '/chat', { login: LOGIN, lines })).toPass()
}

/** From Home, signs in, plays the first card and opens the message composer. */
export async function openComposer(drivers: Drivers, login?: TestLogin): Promise<void> {
  const { page, remote } = drivers
  await signIn(drivers, login)
  await remote.selectMenuItem('Live')
  await expect(page.getByRole('button', { name: /NorthboundNico/ }).first()).toBeFocused()
  await remote.press('ok')
  await waitForPlayback(page)
  await selectControl(page, remote, 'Write')
  await expect(page.getByRole('button', { name: 'q', exact: true })).toBeFocused()
}
