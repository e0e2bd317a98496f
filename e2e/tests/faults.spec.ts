import { getChatLines, postChatMessage, setChatRate } from '../support/chat'
import { expect, getButton, test } from '../support/fixtures'
import { typeText } from '../support/keyboard'
import { openFirstStream } from '../support/player'
import { openSearch } from '../support/search'
import { expectVideoToAdvance } from '../support/video'

// Each test searches for its own text, because the server would answer a known one from its cache.
for (const { fault, text, expectedName, reply } of [
  { fault: 'status 500', text: 'kni', expectedName: 'KnightOwl', reply: { status: 500 } },
  { fault: 'HTML', text: 'ape', expectedName: 'apex_yuna', reply: { body: '<html></html>' } },
  {
    fault: 'half a body',
    text: 'gin',
    expectedName: 'ginger_splits',
    reply: { truncateBody: true },
  },
]) {
  test(`Retry recovers after Twitch answers with ${fault}`, async ({ page, remote, platform }) => {
    await platform.addOverride({ pathPrefix: '/helix/search', ...reply })
    await openSearch(page, remote)
    await typeText(page, remote, text)
    await expect(page.getByText('This didn’t load')).toBeVisible()
    await remote.moveTo(getButton(page, 'Retry'))

    await platform.sendControl('DELETE', '/overrides')
    await remote.press('ok')

    await expect(getButton(page, expectedName)).toBeVisible()
  })
}

test('a search waits out Twitch’s rate limit by itself', async ({ page, remote, platform }) => {
  await openSearch(page, remote)
  await typeText(page, remote, 'd')
  await remote.moveTo(page.getByRole('button', { name: 'j', exact: true }))
  const headers = { 'Ratelimit-Reset': String(Math.ceil(Date.now() / 1000) + 8) }
  await platform.addOverride({ pathPrefix: '/helix/search', status: 429, headers })

  await remote.press('ok')
  await expect(page.getByText('Twitch is busy')).toBeVisible()
  await platform.sendControl('DELETE', '/overrides')

  await expect(getButton(page, 'dj_halden')).toBeVisible()
})

test('a stream reconnects by itself after its playlist fails', async ({
  page,
  remote,
  platform,
}) => {
  const video = await openFirstStream(page, remote)

  await platform.addOverride({ pathPrefix: '/playlists', status: 503 })
  await expect(page.getByText('Reconnecting')).toBeVisible({ timeout: 60_000 })
  await platform.sendControl('DELETE', '/overrides')

  await expect(page.getByText('Reconnecting')).toBeHidden({ timeout: 60_000 })
  await expectVideoToAdvance(video)
})

test('chat continues after Twitch drops its connection', async ({ page, remote, platform }) => {
  await setChatRate(platform, 0)
  await openFirstStream(page, remote)
  await postChatMessage(platform, 'before the drop')

  await platform.sendControl('DELETE', '/chat-connections')
  await postChatMessage(platform, 'after the drop')

  await expect(getChatLines(page, 'the drop')).toHaveText([/before/, /after/])
})
