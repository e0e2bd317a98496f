import { sendRequest } from './client'
import type { DeviceCode, SignIn, User } from './schema.gen'
import { sendAccountRequest } from './session'

/** `expiresAt` is in milliseconds on the device's clock. */
export type IssuedCode = DeviceCode & { expiresAt: number }

export async function createDeviceCode(): Promise<IssuedCode> {
  const code = await sendRequest<DeviceCode>('/auth/device', { method: 'POST' })
  return { ...code, expiresAt: Date.now() + code.expiresInSec * 1000 }
}

export function exchangeDeviceCode(deviceCode: string): Promise<SignIn> {
  return sendRequest('/auth/token', { method: 'POST', data: { deviceCode } })
}

export function fetchSessionUser(accountId: string): Promise<User> {
  return sendAccountRequest(accountId, '/auth/session')
}

export function deleteSession(accountId: string): Promise<void> {
  return sendAccountRequest(accountId, '/auth/session', { method: 'DELETE' })
}

export function deleteServerAccount(accountId: string): Promise<void> {
  return sendAccountRequest(accountId, '/account', { method: 'DELETE' })
}
