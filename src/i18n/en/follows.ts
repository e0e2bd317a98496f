export const follows = {
  follow: 'Follow',
  following: 'Following',
  notificationsOn: 'Notifications on',
  notificationsOff: 'Notifications off',
  liveCount: '{{value}} live',
  rows: {
    live: 'Live channels',
    games: 'Your games',
    archive: 'Recent past broadcasts',
    highlight: 'Recent highlights',
    channels: 'All your channels',
  },
  empty: {
    title: 'You follow no live channels',
    notifyBody: 'We’ll tell you when a channel you follow goes live.',
    body: 'Channels that you follow show up here when they’re live.',
    browse: 'Browse live streams',
  },
  notice: {
    title: 'Saved in Tallylight',
    channelBody:
      'Twitch doesn’t let other apps change your follows, so this applies in Tallylight only. Scan the code to do the same for {{name}} on Twitch.',
    gameBody:
      'Twitch doesn’t let other apps change your follows, so your choice for {{name}} applies in Tallylight only.',
    confirm: 'Got it',
  },
  failure: {
    follow: 'Couldn’t follow {{name}}',
    unfollow: 'Couldn’t unfollow {{name}}',
    notifications: 'Couldn’t change notifications for {{name}}',
    tryAgain: 'Try again in a moment.',
    limitReached: 'This list is full. Remove something from it first.',
  },
}
