import { createMessage, createMessages } from '@/testing/chatFixtures'
import { ChatLog, MAX_PENDING_COUNT } from './ChatLog'

function createLog(messageCount: number): ChatLog {
  const log = new ChatLog()
  createMessages(messageCount).forEach((message, index) => log.enqueueMessage(message, index + 1))
  return log
}

const listTexts = (log: ChatLog) => log.getEntries().map(({ text }) => text)

it('releases only the messages that are due', () => {
  const log = createLog(3)

  log.releaseMessages(2)

  expect(listTexts(log)).toEqual(['text 1', 'text 2'])
})

it('ignores a repeat of a released or a pending message', () => {
  const log = createLog(2)
  log.releaseMessages(1)

  log.enqueueMessage(createMessage(1, { text: 'repeat' }), 3)
  log.appendMessage(createMessage(2, { text: 'repeat' }))
  log.releaseMessages(3)

  expect(listTexts(log)).toEqual(['text 1', 'text 2'])
})

it('keeps the newest 500 released messages', () => {
  const log = createLog(600)

  log.releaseMessages(600)

  expect(log.getEntries()).toEqual(createMessages(500, 101))
})

it('bounds the pending messages and keeps both ends of their range', () => {
  const messageCount = 3 * MAX_PENDING_COUNT
  const log = createLog(messageCount)

  log.releaseMessages(1)
  const [firstText] = listTexts(log)
  const remainingCount = log.releaseMessages(messageCount)

  expect(remainingCount).toBeLessThan(MAX_PENDING_COUNT)
  expect([firstText, listTexts(log).at(-1)]).toEqual(['text 1', `text ${messageCount}`])
})

it('removes the quote of a deleted message from a reply', () => {
  const log = new ChatLog()
  const replyParent = { id: 'parent', userId: 'ben-id', userName: 'Ben', text: 'why?' }
  log.appendMessage(createMessage(1, { replyParent }))

  log.markDeleted(({ id }) => id === 'parent')

  expect(log.getEntries()).toEqual([createMessage(1)])
})

it('returns the same entries while nothing is released or deleted', () => {
  const log = createLog(2)
  log.releaseMessages(1)
  const expected = log.getEntries()

  log.releaseMessages(1)
  log.markDeleted(({ id }) => id === 'unknown')

  expect(log.getEntries()).toBe(expected)
})
