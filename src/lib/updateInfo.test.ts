import { isNewerVersion } from './updateInfo'

it.each([
  ['1.0.1', '1.0.0'],
  ['1.10.0', '1.9.0'],
  ['1.1', '1.0.9'],
  ['v2.0.0', '1.0.0'],
  ['1.1.0', '1.1.0-beta.1'],
])('counts %s as an update to %s', (latestVersion, installedVersion) => {
  expect(isNewerVersion(latestVersion, installedVersion)).toBe(true)
})

it.each([
  ['1.0.0', '1.0.0'],
  ['1.0', '1.0.0'],
  ['1.9.0', '1.10.0'],
  ['', '1.0.0'],
  ['latest', '1.0.0'],
  ['1.1.0', ''],
])('does not count %j as an update to %j', (latestVersion, installedVersion) => {
  expect(isNewerVersion(latestVersion, installedVersion)).toBe(false)
})
