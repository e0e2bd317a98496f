// Checks what can be checked of the TV builds without an SDK: the generated native projects, and
// the Hermes bundles of the production entry.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'build/native'
const MAX_BYTECODE_BYTES = 5_000_000
const MAX_ASSET_BYTES = 1_500_000
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|src\/testing)\/|\/node_modules\/(react-dom|react-native-web|hls\.js)\//

const EXPECTED_PROJECT_TEXTS = {
  'android/app/src/main/AndroidManifest.xml': [
    'android.intent.category.LEANBACK_LAUNCHER',
    'android:banner=',
    'android:screenOrientation="sensorLandscape"',
    'android:usesCleartextTraffic="false"',
  ],
  'android/gradle.properties': [
    'android.enableMinifyInReleaseBuilds=true',
    'AsyncStorage_db_size_in_MB=',
  ],
  'ios/Podfile': ['platform :tvos'],
  'ios/Tallylight.xcodeproj/project.pbxproj': ['SDKROOT = appletvos', 'TVAppIcon'],
}

/** @param {string[]} commandArguments */
function runExpo(...commandArguments) {
  execFileSync('npx', ['expo', ...commandArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_GIT_STATUS: '1',
    },
  })
}

/** @param {string} directory */
function listFiles(directory) {
  return readdirSync(directory).map((name) => path.join(directory, name))
}

/**
 * @param {string} name
 * @param {string[]} files
 * @param {number} maxBytes
 */
function checkSize(name, files, maxBytes) {
  const byteCount = files.reduce((sum, file) => sum + statSync(file).size, 0)
  console.log(`${name}: ${(byteCount / 1e6).toFixed(2)} MB`)
  assert(byteCount > 0 && byteCount <= maxBytes, `${name} must have 1 to ${maxBytes} bytes`)
}

function checkProjects() {
  runExpo('prebuild', '--clean', '--no-install', '--skip-dependency-update', 'react-native')
  for (const [file, expectedTexts] of Object.entries(EXPECTED_PROJECT_TEXTS)) {
    const content = readFileSync(file, 'utf8')
    for (const text of expectedTexts) assert(content.includes(text), `${file} lacks ${text}`)
  }
}

/** @param {string} platform */
function checkBundle(platform) {
  const files = listFiles(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`)
  const bundles = files.filter((file) => file.endsWith('.hbc'))
  checkSize(`${platform} bytecode`, bundles, MAX_BYTECODE_BYTES)
  for (const bundle of bundles) {
    /** @type {{ sources: string[] }} */
    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'))
    assert(sources.includes('/src/App.tsx'), `${bundle}.map does not list /src/App.tsx`)
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source))
    assert.deepEqual(developmentSources, [])
  }
}

checkProjects()
runExpo('export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY)
checkBundle('android')
checkBundle('ios')
checkSize('assets', listFiles(`${OUTPUT_DIRECTORY}/assets`), MAX_ASSET_BYTES)
