export const settings = {
  sections: {
    users: 'Users',
    player: 'Player',
    chat: 'Chat and emotes',
    notifications: 'Notifications',
    language: 'Language',
    hidden: 'Hidden',
    storage: 'Storage',
    help: 'Help',
    about: 'About',
  },
  percent: '{{value}}%',
  quality: {
    label: 'Quality',
    description: 'Streams start at this quality. Auto follows your connection.',
    auto: 'Auto',
  },
  lowLatency: {
    label: 'Low latency',
    description: 'Stay closer to live. It needs a steady connection.',
  },
  mode: { label: 'Default mode', description: 'The layout that a stream opens in.' },
  modes: {
    single: 'Full screen',
    chatSide: 'Chat beside',
    pip: 'Picture-in-picture',
    multi: 'Multistream',
  },
  previews: {
    label: 'Previews on Home',
    description: 'Play the highlighted stream, without sound, while you browse.',
  },
  pipCorner: { label: 'Corner', description: 'Where the small stream sits.' },
  corners: {
    topLeft: 'Top left',
    topRight: 'Top right',
    bottomLeft: 'Bottom left',
    bottomRight: 'Bottom right',
  },
  pipSize: { label: 'Size', description: 'How much of the width the small stream takes.' },
}
