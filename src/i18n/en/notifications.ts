export const notifications = {
  live: '{{name}} is live: {{title}}',
  liveUntitled: '{{name}} is live',
  game: '{{name}} now playing {{game}}',
  title: '{{name}} changed title',
  justNow: 'just now',
  whileAway: 'while you were away',
  summary: {
    live: '{{value}} channels went live while you were away',
    mixed: 'News from {{value}} channels while you were away',
    namesAndMore: '{{names}} and {{value}} more',
  },
  channelName: 'Followed channels',
  settings: {
    notifyLive: { label: 'Goes live', hint: 'When a channel you follow starts streaming.' },
    notifyGame: { label: 'Changes game', hint: 'When a live channel moves to another game.' },
    notifyTitle: { label: 'Changes title', hint: 'When a live channel renames its stream.' },
    note: 'To silence a single channel, use the bell on its page.',
    interval: {
      label: 'Check every',
      hint: 'How often Tallylight looks, even while it’s closed.',
      value: '{{value}} min',
    },
  },
  denied: {
    title: 'Notifications are blocked',
    body: 'This device doesn’t let Tallylight notify you, so it has stopped checking your channels.',
    openSettings: 'Open device settings',
    openSettingsHint: 'Allow notifications there, then come back.',
  },
}
