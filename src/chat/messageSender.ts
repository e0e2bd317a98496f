import { hasErrorCode } from '@/api/client'
import type { ChatSendRefusedEvent } from '@/api/schema.gen'
import { getAccessToken, recordTokenRefusal } from '@/api/session'
import type { NetworkService } from '@/services/network/types'
import { openChatRoom } from './chatRoom'

const SEND_TIMEOUT_MS = 10_000

export type SendRefusal = Pick<ChatSendRefusedEvent, 'code' | 'retryAfterSec'> & { detail?: string }

export type MessageSender = {
  /** Resolves to null once Twitch has accepted the message. It never rejects. */
  sendMessage: (text: string) => Promise<SendRefusal | null>
  /** Closes the socket after the messages in flight have their answers. */
  close: () => void
}

type Options = { network: NetworkService; channelId: string; accountId: string }

/** Opens a socket of its own, so that sending works whether or not the chat panel is shown. */
export function openMessageSender({ network, channelId, accountId }: Options): MessageSender {
  const resolversByNonce = new Map<string, (refusal: SendRefusal | null) => void>()
  let nonceCount = 0
  let lastSend: Promise<unknown> = Promise.resolve()

  const room = openChatRoom({
    network,
    channelId,
    onEvent(event) {
      if (event.type === 'sendAccepted') resolversByNonce.get(event.nonce)?.(null)
      if (event.type === 'sendRefused') resolversByNonce.get(event.nonce)?.(event)
    },
  })

  function waitForAnswer(nonce: string): Promise<SendRefusal | null> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => settleSend({ code: 'unavailable' }), SEND_TIMEOUT_MS)
      function settleSend(refusal: SendRefusal | null) {
        clearTimeout(timer)
        resolversByNonce.delete(nonce)
        resolve(refusal)
      }
      resolversByNonce.set(nonce, settleSend)
    })
  }

  async function sendOnce(text: string): Promise<SendRefusal | null> {
    try {
      room.send({ type: 'authenticate', accessToken: await getAccessToken(accountId) })
    } catch (error) {
      return { code: hasErrorCode(error, 'sign_in_expired') ? 'sign_in_expired' : 'unauthorized' }
    }
    const nonce = String(++nonceCount)
    if (!room.send({ type: 'send', text, nonce })) return { code: 'not_joined' }

    const refusal = await waitForAnswer(nonce)
    if (refusal?.code === 'unauthorized' || refusal?.code === 'sign_in_expired') {
      recordTokenRefusal(accountId, refusal.code)
    }
    return refusal
  }

  async function sendWithRetry(text: string): Promise<SendRefusal | null> {
    const refusal = await sendOnce(text)
    return refusal?.code === 'unauthorized' ? sendOnce(text) : refusal
  }

  return {
    sendMessage(text) {
      const send = lastSend.then(() => sendWithRetry(text))
      lastSend = send
      return send
    },
    close: () => void lastSend.then(room.close),
  }
}
