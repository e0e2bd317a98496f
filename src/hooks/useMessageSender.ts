import { useEffect, useRef, useState } from 'react'
import { openMessageSender, type MessageSender, type SendRefusal } from '@/chat/messageSender'
import { i18n } from '@/i18n'
import { useServices } from '@/services/services'
import { recordSentMessage, updateDraft } from '@/stores/composerStore'
import { useProfileStore } from '@/stores/profileStore'
import { showToast } from '@/stores/toastStore'

type SendState =
  | { status: 'idle' | 'sent' }
  | { status: 'sending'; draft: string }
  | { status: 'refused'; reason: string; detail: string | undefined }

function describeRefusal({ code, retryAfterSec }: SendRefusal): string {
  return retryAfterSec
    ? i18n.t('chat.refusals.retryAfter', { count: retryAfterSec })
    : i18n.t(`chat.refusals.${code}`)
}

/** Sends as the active account. The draft is cleared only once Twitch has accepted it. */
export function useMessageSender(channelId: string): {
  sendState: SendState
  sendDraft: (draft: string) => void
} {
  const { network } = useServices()
  const accountId = useProfileStore((state) => state.profileId)
  const senderRef = useRef<MessageSender>(null)
  const [sendState, setSendState] = useState<SendState>({ status: 'idle' })

  useEffect(() => {
    const sender = openMessageSender({ network, channelId, accountId })
    senderRef.current = sender
    return () => {
      senderRef.current = null
      sender.close()
    }
  }, [network, channelId, accountId])

  function reportRefusal(refusal: SendRefusal) {
    const reason = describeRefusal(refusal)
    const isMounted = senderRef.current !== null
    if (isMounted) setSendState({ status: 'refused', reason, detail: refusal.detail })
    else showToast({ icon: 'alert-triangle', title: i18n.t('chat.refusals.title'), body: reason })
  }

  function sendDraft(draft: string) {
    const text = draft.trim()
    if (sendState.status === 'sending' && sendState.draft === draft) return
    if (text === '') return reportRefusal({ code: 'empty' })

    setSendState({ status: 'sending', draft })
    void senderRef.current?.sendMessage(text).then((refusal) => {
      if (useProfileStore.getState().profileId !== accountId) return
      if (refusal) return reportRefusal(refusal)
      recordSentMessage(text)
      updateDraft(channelId, (current) =>
        current.startsWith(draft) ? current.slice(draft.length) : current,
      )
      setSendState({ status: 'sent' })
    })
  }

  return { sendState, sendDraft }
}
