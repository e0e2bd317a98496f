# Some colours are too dark for a dark background, and some chatters have none.
chatters:
  - { name: tundra_ty, color: '#1E90FF', badges: [subscriber/12] }
  - { name: pixelpaloma, color: '#FF7F50' }
  - { name: mossy_mod, color: '#2E8B57', badges: [moderator/1, subscriber/12] }
  - { name: quietquill, color: '#8A2BE2' }
  - { name: Rin_Rin, color: '#FF69B4', badges: [subscriber/0] }
  - { name: lanternfish, color: '#00FF7F', badges: [subscriber/12] }
  - { name: oldcompass, color: '#DAA520', badges: [vip/1] }
  - { name: bytebarista, color: '#5F9EA0' }
  - { name: fernando_fps, color: '#9ACD32' }
  - { name: MidnightMarlow, color: '#0000FF', badges: [subscriber/0] }
  - { name: inkwell_ivy, color: '#000000' }
  - { name: just_passing_by }
  - { name: BrambleJam, color: '#B22222', badges: [subscriber/0] }
  - { name: こむぎ, login: komugi_22, color: '#FF4500' }
  - { name: noodle_nils }
  - { name: the_longest_name_in_chat1, color: '#008000' }

# The script loops. A line without text takes the next remark of the channel's scene, and a line
# without a chatter gets one by its position. A reply or a deletion applies to the line before it.
script:
  - { chatter: tundra_ty, text: evening all }
  - { chatter: pixelpaloma, text: made it just in time blobLove }
  - { chatter: mossy_mod, text: 'No spoilers please, and be kind to each other' }
  - { chatter: quietquill, text: blobWow blobWow blobWow }
  - { chatter: Rin_Rin, text: that was unreal 👏🏽 }
  - {}
  - { chatter: lanternfish, kind: resub, text: best part of my week subSway }
  - { chatter: oldcompass, text: textHYPE }
  - { chatter: bytebarista, text: 'how long has this been going?' }
  - { chatter: pixelpaloma, kind: reply, text: about two hours blobLaugh }
  - {}
  - { chatter: fernando_fps, text: textCLUTCH }
  - { chatter: quietquill, text: no way that worked blobCry }
  - { chatter: Rin_Rin, text: textGG well played }
  - {}
  - { kind: action, text: brings snacks for the whole chat 🍿 }
  - { text: catDance catDance }
  - { chatter: mossy_mod, text: '@couch_pilot welcome back' }
  - {}
  - { chatter: こむぎ, text: こんばんは！日本から見ています blobLove }
  - { text: somebody clip that blobLaugh }
  - { chatter: just_passing_by, text: 'I know how this ends, want me to tell you?' }
  - { kind: deletion }
  - {}
  - { text: 'watching from the sofa, the dog is invested 🐕' }
  - { text: blobCool partyHat }
  - { chatter: oldcompass, kind: raid }
  - { text: welcome raiders 👋🏿 👋🏼 👋🏾 }
  - { text: textHYPE textHYPE }
  - { chatter: fernando_fps, text: 'boa noite, pessoal 🇧🇷 blobCool' }
  - {}
  - { text: LOL }
  - { chatter: noodle_nils, text: 'first time here, is it always like this?' }
  - { chatter: BrambleJam, kind: reply, text: only on days that end in y blobSway }
  - { chatter: noodle_nils, kind: sub }
  - {}
  - { text: 'I said one more hour three hours ago :zzz:' }
  - { chatter: mossy_mod, kind: announcement, text: Short break at the top of the hour. Stretch! }
  - { text: blobGasp }
  - {}
  - { text: should be working 👩🏾‍💻 but here we are blobLaugh }
  - { text: catGroove }
  - chatter: the_longest_name_in_chat1
    text: I found this channel during a rough winter, and it is still where I go to switch off
  - { text: ❤️ blobLove ❤️ }
  - {}
  - { chatter: BrambleJam, kind: subgift }
  - { text: so generous blobShades }
  - { chatter: MidnightMarlow, text: 'gute Nacht zusammen blobSleep' }
  - {}
  - { text: the sound is perfect today 👍🏻 }

remarks:
  adventure:
    - go left, trust me blobCool
    - that view though
    - there was a chest behind the waterfall
    - please rest at the campfire first
    - the music in this valley blobLove
    - we are so lost
    - that ledge does not look safe
  builder:
    - the harbour needs a second pier
    - I would live on that street blobLove
    - more trees, always more trees
    - how is the budget still positive
    - name the ferry after chat
    - one roof is a different colour and I cannot unsee it
    - tram line when
  chess:
    - knight to f5 looks strong
    - THE CLOCK blobWow
    - is that bishop not hanging?
    - mate in three, I think
    - I would have resigned ten moves ago
    - what is this opening called?
    - push the pawn blobCool
  music:
    - track id please
    - that bassline catDance
    - smoothest transition of the night
    - my neighbours are enjoying this too
    - dancing in the kitchen 💃🏽
    - here comes the drop blobWow
    - turn it up
  ocean:
    - WHALE blobWow
    - check your oxygen
    - something moved behind the kelp
    - this is so calming
    - go deeper blobCool
    - what fish is that?
    - I do not trust that cave
  platformer:
    - this is the run
    - two seconds ahead blobWow
    - you missed a coin
    - how is that jump even possible
    - do not reset
    - my hands are sweating and I am only watching
    - gold split blobCool
  racing:
    - brake later into turn four
    - purple sector blobWow
    - those tyres will not last
    - the gap is under a second
    - cleanest overtake all night blobCool
    - box this lap?
    - the orange car is fast today
  space:
    - mind the asteroid
    - those rings blobLove
    - how much fuel is left?
    - landing gear this time, please
    - o7 captain
    - is there room in the convoy?
    - full throttle blobCool
  talk:
    - wait, start from the beginning
    - this happened to me in Lisbon
    - where is the cat tonight?
    - what tea is that?
    - I did not see that coming blobWow
    - the room looks so cosy blobLove
    - tell the airport story
