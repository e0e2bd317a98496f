import { openConnection } from './connection.js'

const SUBMIT_TIMEOUT_MS = 5000
const DRAFT_KEY = location.pathname
const SOCKET_URL = `${location.origin.replace(/^http/, 'ws')}${location.pathname}/socket`

const form = document.querySelector('form')
const input = form.querySelector('textarea')
const button = form.querySelector('button')
const counter = form.querySelector('#counter')
const maxLength = Number(form.dataset.maxLength)

/** @type {'connecting' | 'connected' | 'reconnecting' | 'ended' | 'alreadyClaimed'} */
let connectionState = 'connecting'
/** @type {'typing' | 'sent' | 'unconfirmed'} */
let inputState = 'typing'
/** @type {{ text: string, timer: number } | null} */
let pendingSubmit = null

const connection = openConnection(SOCKET_URL, {
  onEvent: handleEvent,
  onDisconnect: () => {
    connectionState = 'reconnecting'
    renderPage()
  },
})

function handleEvent({ type }) {
  if (type === 'ready') {
    connectionState = 'connected'
    sendDraft()
  } else if (type === 'submitted' && pendingSubmit) {
    confirmSubmit()
  } else if (type === 'ended' || type === 'alreadyClaimed') {
    connectionState = type
    connection.close()
    form.hidden = true
  }
  renderPage()
}

// The server counts code points, which the maxlength attribute does not.
function countCharacters() {
  return [...input.value].length
}

function canSendText() {
  return connectionState === 'connected' && countCharacters() <= maxLength && !pendingSubmit
}

function canSubmitText() {
  return canSendText() && input.value.trim() !== ''
}

function sendText() {
  if (canSendText()) connection.send({ type: 'text', text: input.value })
}

// An empty draft is not sent, because it would erase what the TV's field already holds.
function sendDraft() {
  if (input.value !== '') sendText()
}

function submitText() {
  if (!canSubmitText()) return
  connection.send({ type: 'submit', text: input.value })
  const timer = setTimeout(() => finishSubmit('unconfirmed'), SUBMIT_TIMEOUT_MS)
  pendingSubmit = { text: input.value, timer }
  renderPage()
}

// Whatever was typed while the submit was in flight stays in the field.
function confirmSubmit() {
  const { text } = pendingSubmit
  const isEdited = input.value !== text
  if (form.dataset.field === 'chat' && input.value.startsWith(text)) {
    input.value = input.value.slice(text.length)
  }
  finishSubmit('sent')
  if (isEdited) sendDraft()
  saveDraft()
}

function finishSubmit(result) {
  clearTimeout(pendingSubmit.timer)
  pendingSubmit = null
  inputState = result
  renderPage()
}

function saveDraft() {
  sessionStorage.setItem(DRAFT_KEY, input.value)
}

function selectHint() {
  if (countCharacters() > maxLength) return 'tooLong'
  return connectionState === 'reconnecting' ? 'reconnecting' : inputState
}

function showMatching(attribute, value) {
  for (const element of document.querySelectorAll(`[${attribute}]`)) {
    element.hidden = element.getAttribute(attribute) !== value
  }
}

function renderPage() {
  const hint = selectHint()
  showMatching('data-connection', connectionState)
  showMatching('data-hint', hint)
  counter.textContent = `${countCharacters()}/${maxLength}`
  input.setAttribute('aria-invalid', String(hint === 'tooLong'))
  button.disabled = !canSubmitText()
}

input.addEventListener('input', () => {
  inputState = 'typing'
  sendText()
  renderPage()
  saveDraft()
})

// On-screen keyboards do not report Enter reliably as a key, but always as a line break.
input.addEventListener('beforeinput', (event) => {
  if (event.inputType !== 'insertLineBreak') return
  event.preventDefault()
  submitText()
})

form.addEventListener('submit', (event) => {
  event.preventDefault()
  submitText()
  input.focus()
})

input.value ||= sessionStorage.getItem(DRAFT_KEY) ?? ''
renderPage()
