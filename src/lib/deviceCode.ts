/** Splits an 8-character code into two groups. A code of any other form is left as it is. */
export function formatUserCode(userCode: string): string {
  return userCode.replace(/^(\w{4})(\w{4})$/, '$1 $2')
}

/** Returns the part of `url` that a viewer has to type. */
export function formatVerificationUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '').replace(/[?#].*/, '')
}
