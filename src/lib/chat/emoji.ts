/** No modifier, then the Fitzpatrick modifiers from light to dark. */
export const SKIN_TONES = ['', '\u{1f3fb}', '\u{1f3fc}', '\u{1f3fd}', '\u{1f3fe}', '\u{1f3ff}']

// All are in Emoji 3.0, which the system font of Android 7 covers.
const FACES =
  '😂 🤣 😀 😁 😅 😊 🙂 🙃 😉 😍 😘 😋 😜 😎 🤓 🤗 🤔 😏 😐 🙄 😬 😮 😳 😱 😢 😭 😤 😡 😴 😇'
const HANDS = '👍 👎 👏 🙌 🙏 👋 👌 🤞 🤘 💪'
const SYMBOLS =
  '❤️ 💜 💙 💚 💛 💔 🔥 💯 ✨ ⭐ 🎉 🎂 🎁 🏆 👑 👀 💀 👻 🤖 🤡 🎮 🎵 🚀 ⚡ 🌈 ☀️ 🌙 ✅ ❌ ❓'
const FOOD_AND_ANIMALS = '🍿 🍕 🍔 ☕ 🍺 🐱 🐶 🐸 🐐 🦄'

export function listEmoji(skinTone: string): string[] {
  return [
    ...FACES.split(' '),
    ...HANDS.split(' ').map((hand) => hand + skinTone),
    ...SYMBOLS.split(' '),
    ...FOOD_AND_ANIMALS.split(' '),
  ]
}
