export const history = {
  tabs: { live: 'Live', vod: 'Videos', clip: 'Clips' },
  continueWatching: 'Continue watching',
  position: '{{position}} of {{duration}}',
  livePosition: '{{position}} into the stream',
  watched: 'Watched',
  opening: 'Opening…',
  delete: 'Delete',
  deleteEntry: 'Delete {{title}}',
  deleteAll: 'Delete all',
  entryDialogBody: 'Delete this from your history? Where you left off will be forgotten too.',
  deleteAllDialog: {
    title: 'Delete all your history?',
    body: 'This empties Live, Videos and Clips, and forgets where you left off. It can’t be undone.',
  },
  empty: {
    live: {
      title: 'No streams watched yet',
      body: 'A stream appears here once you’ve watched it for 30 seconds.',
    },
    vod: {
      title: 'No videos watched yet',
      body: 'Watch a past broadcast or a highlight for 30 seconds, and you can pick it up again here.',
    },
    clip: { title: 'No clips watched yet', body: 'Clips appear here once you’ve watched them.' },
    action: 'Find something to watch',
  },
}
