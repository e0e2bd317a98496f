import { sendRequest } from './client'
import type { DeviceCode, SignIn, User } from './schema.gen'
import { sendAccountRequest } from './session'

export function createDeviceCode(): Promise<DeviceCode> {
  return sendRequest('/auth/device', { method: 'POST' })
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
