export const help = {
  topics: { remote: 'Remote', readouts: 'Player readouts', setup: 'Getting started' },
  keys: {
    ok: 'OK',
    holdOk: 'Hold OK',
    leftRight: 'Left, Right',
    up: 'Up',
    down: 'Down',
    back: 'Back',
    media: 'Media keys',
  },
  modes: {
    browsing: {
      title: 'Browsing',
      ok: 'Open what is highlighted, or start and finish changing a setting',
      holdOk: 'More options for the highlighted card',
      leftRight: 'Move along a row. The menu is at the far left',
      up: 'Go to the row above',
      down: 'Go to the row below',
      back: 'Go back one step. From the menu, leave the app',
      media: 'Only used while you watch',
    },
    single: {
      title: 'One stream',
      ok: 'Show or hide the controls',
      holdOk: 'More: read chat, chat options, sleep timer',
      leftRight: 'In a video, skip 10 seconds. Hold to go faster',
      up: 'Choose another stream while this one plays',
      down: 'Show the controls, starting on Pause',
      back: 'Leave the player',
      media: 'Pause, skip through a video, or catch up to live',
    },
    pip: {
      title: 'Picture-in-picture',
      ok: 'Show or hide the controls',
      holdOk: 'More: swap, replace or close the small stream',
      leftRight: 'Swap the main and the small stream',
      up: 'Choose another stream while this one plays',
      down: 'Show the controls, starting on Pause',
      back: 'Close the small stream',
      media: 'Pause, skip through a video, or catch up to live',
    },
    multi: {
      title: 'Multistream',
      ok: 'Show the controls. On an empty tile, add a stream',
      holdOk: 'More: replace, remove or go full screen',
      leftRight: 'Move between streams. The sound follows',
      up: 'Move to the stream above',
      down: 'Move to the stream below',
      back: 'Leave the player, after asking',
      media: 'Pause, skip through a video, or catch up to live',
    },
  },
  readouts: {
    latency: 'How far you are behind the newest video on Twitch.',
    broadcasterLatency: 'The whole delay from the streamer to your screen.',
    resolution: 'The size of the picture that is playing, in pixels.',
    bitrate: 'How much data this quality needs each second.',
    droppedFrames:
      'Frames that this device skipped. If the number keeps rising, lower the quality.',
    buffer: 'Seconds of video ready to play: about 6 when live, or 2 with low latency.',
    network:
      'Good: over 4 s of buffer. Fair: 1 to 4 s. Poor: under 1 s, or the video stalled in the last 30 s. Low latency keeps a small buffer on purpose, so it reads Fair.',
  },
  missingReadout: 'A dash means that the value isn’t available for this video or on this device.',
  setup: {
    signIn: {
      label: 'Sign in to see who you follow',
      description: 'Open Users in the menu, choose Add account, and scan the code with your phone.',
    },
    household: {
      label: 'Share the TV',
      description:
        'Add an account for each person. Each has its own follows, history and settings.',
    },
    chat: {
      label: 'Put chat where you like it',
      description: 'While you watch, press OK and open Mode to set its side, width and opacity.',
    },
    multistream: {
      label: 'Watch up to four streams',
      description: 'Open Mode, choose Multistream, then press OK on an empty tile.',
    },
    notifications: {
      label: 'Know when a channel goes live',
      description: 'Once you’re signed in, choose what to hear about under Notifications.',
    },
    stutter: {
      label: 'If the video stutters',
      description: 'Turn off Low latency, or choose a lower quality, under Player.',
    },
  },
}
