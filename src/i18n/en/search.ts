export const search = {
  categories: { streams: 'Streams', channels: 'Channels', games: 'Games' },
  showCategory: { streams: 'Show streams', channels: 'Show channels', games: 'Show games' },
  prompt: {
    title: 'Find something to watch',
    body: 'Type at least two letters of a channel or a game.',
  },
  recent: { title: 'Recent searches', clear: 'Clear recent searches' },
  noMatches: {
    title: 'No matches',
    body: 'Check the spelling, or try fewer letters.',
    streams: 'No stream by that name is live right now.',
    channels: 'No channel goes by that name.',
    games: 'No game goes by that name.',
  },
}
