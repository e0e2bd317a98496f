import { useCallback, useEffect, useEffectEvent, useState } from 'react'
import { openEventSocket } from '@/api/eventSocket'
import type { PhoneInputServerEvent } from '@/api/schema.gen'
import { i18n } from '@/i18n'
import type { FieldKind } from '@/lib/textField'
import { useServices } from '@/services/services'
import { useIsScreenVisible } from './useIsScreenVisible'

export type PhoneLink =
  { status: 'pending' | 'unavailable' | 'connected' } | { status: 'ready'; url: string }

type Options = {
  field: FieldKind
  onConnect: () => void
  /** Receives the phone's whole text, also before `onSubmit`. */
  onChangeText: (text: string) => void
  onSubmit: (text: string) => void
}

type PhoneInput = {
  link: PhoneLink
  /** Requests a link unless there is one. It keeps its identity between renders. */
  openLink: () => void
  /** Ends the link and requests one for another phone. */
  replaceLink: () => void
}

/** Lets a phone type into a field. The link ends on unmount, and when another screen covers this one. */
export function usePhoneInput({ field, onConnect, onChangeText, onSubmit }: Options): PhoneInput {
  const { network } = useServices()
  const [link, setLink] = useState<PhoneLink>({ status: 'pending' })
  const [linkCount, setLinkCount] = useState(0)
  if (!useIsScreenVisible() && linkCount > 0) setLinkCount(0)

  const handleEvent = useEffectEvent((event: PhoneInputServerEvent) => {
    if (event.type === 'link') {
      setLink({ status: 'ready', url: event.url })
    } else if (event.type === 'phoneConnected') {
      setLink({ status: 'connected' })
      onConnect()
    } else if (event.type !== 'pong') {
      onChangeText(event.text)
      if (event.type === 'submit') onSubmit(event.text)
    }
  })

  useEffect(() => {
    if (linkCount === 0) return undefined
    const socket = openEventSocket<never, PhoneInputServerEvent>({
      network,
      path: `/phone-input?field=${field}&language=${i18n.language}`,
      onOpen: () => setLink({ status: 'pending' }),
      onEvents: (events) => events.forEach((event) => handleEvent(event)),
      onDisconnect: () => setLink({ status: 'unavailable' }),
    })
    return () => {
      socket.close()
      setLink({ status: 'pending' })
    }
  }, [network, field, linkCount])

  return {
    link,
    openLink: useCallback(() => setLinkCount((count) => Math.max(count, 1)), []),
    replaceLink: () => setLinkCount(linkCount + 1),
  }
}
