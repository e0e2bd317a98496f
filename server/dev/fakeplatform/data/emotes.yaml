# Every code is distinct, so that a test can tell which source resolved it. Each partner channel has
# the same channel emotes. A width is in pixels at a height of 28, and defaults to 28.

twitch:
  global:
    - { id: '301', code: blobLove, file: blobLove.png }
    - { id: '302', code: blobWow, file: blobWow.png }
    - { id: '303', code: blobCool, file: blobCool.png }
  channel:
    - { id: emotesv2_5ab1, code: subSway, file: blobSway.gif, stillFile: blobSway-still.png }
    - { id: emotesv2_5ab2, code: subNap, file: blobSleep.png }

bttv:
  global:
    - { id: b771, code: blobLaugh, file: blobLaugh.png }
    - { id: b772, code: ':zzz:', file: blobSleep.png }
  # The first is one of channelEmotes, and the rest are sharedEmotes.
  channel:
    - { id: b773, code: blobSway, file: blobSway.gif, stillFile: blobSway-still.png }
    - { id: b774, code: blobShades, file: blobCool.png }

ffz:
  global:
    - { id: '601', code: blobCry, file: blobCry.png }
    - { id: '602', code: textGG, file: textGG.png, width: 34 }
  channel:
    - { id: '603', code: catGroove, file: catDance.webp, stillFile: catDance-still.png }
    - { id: '604', code: blobGasp, file: blobWow.png }

seventv:
  global:
    - { id: 01SEVEN1, code: textHYPE, file: textHYPE.png, width: 56 }
    - { id: 01SEVEN2, code: catDance, file: catDance.webp, stillFile: catDance-still.png }
    - { id: 01SEVEN3, code: partyHat, file: partyHat.png, isZeroWidth: true }
  channel:
    - { id: 01SEVEN4, code: textCLUTCH, file: textCLUTCH.png, width: 84 }
    - { id: 01SEVEN5, code: blobSleep, file: blobSleep.png }
