# Every channel, game and person here is fictional, apart from generic categories such as Chess.

games:
  - { id: '501', name: Ember Trail, scene: adventure }
  - { id: '502', name: Neon Circuit, scene: racing }
  - { id: '503', name: Just Chatting, scene: talk }
  - { id: '504', name: Orbital Drift, scene: space }
  - { id: '505', name: Harbor Town, scene: builder }
  - { id: '506', name: Deep Current, scene: ocean }
  - { id: '507', name: Fox Dash, scene: platformer }
  - { id: '508', name: Chess, scene: chess }
  - { id: '509', name: Music, scene: music }
  - { id: '510', name: Moonlit Pass, scene: adventure }
  - { id: '511', name: Far Signal, scene: space }
  - { id: '512', name: Redline Dusk, scene: racing }
  - { id: '513', name: Sandbar, scene: builder }
  - { id: '514', name: Kelp Forest, scene: ocean }
  - { id: '515', name: Frost Dash, scene: platformer }
  - { id: '516', name: DJs, scene: music }
  - { id: '517', name: Talk Shows, scene: talk }
  - { id: '518', name: Blitz Arena, scene: chess }

featured: [dj_halden, lunaorbital, layla_sahra, mare_alta, pixel_pia]

# The test logins. Follows are listed newest first.
accounts:
  - id: '9001'
    name: couch_pilot
    art: ocean-1
    follows:
      - pinkplanner
      - lowtide_lena
      - ginger_splits
      - knightowl
      - dj_halden
      - endgame_eli
      - vinyl_vic
  - id: '9002'
    name: second_screen
    art: chess-2
    follows:
      - northboundnico
      - apex_yuna
      - amaraafterdark
      - abyss_abby
  - id: '9003'
    name: late_night_lurk
    art: builder-3
    follows:
      - endgame_eli
      - queensidequinn
      - synth_noor

# A channel with an uptime is live. Its login defaults to its name in lower case, and its art names
# an avatar and a thumbnail.
channels:
  - id: '1001'
    name: NorthboundNico
    art: adventure-0
    gameId: '501'
    language: en
    title: Blind run to the summit, no map and no fast travel
    description: Long walks through big games, always blind and never in a hurry. Live from Thursday to Sunday.
    viewerCount: 48213
    followerCount: 412300
    uptime: 2h14m
    slowModeSec: 3
  - id: '1002'
    name: apex_yuna
    art: racing-0
    gameId: '502'
    language: en
    title: Night league finals, race 3 of 5
    description: Two-time Night League champion. Wheel, pedals and no assists.
    viewerCount: 31742
    followerCount: 688100
    uptime: 1h37m
  - id: '1003'
    name: AmaraAfterDark
    art: talk-0
    gameId: '503'
    language: en
    title: Saturday catch-up and your worst travel stories
    description: Tea, stories and questionable advice, five nights a week.
    viewerCount: 22418
    followerCount: 530900
    uptime: 48m
  - id: '1004'
    name: CaptainVesper
    art: space-0
    gameId: '504'
    language: en
    title: Ring runs with viewers
    description: Freight pilot by day, ring racer by night. New crew always welcome.
    viewerCount: 18934
    followerCount: 297400
    uptime: 3h5m
  - id: '1005'
    name: pinkplanner
    art: builder-0
    gameId: '505'
    language: en
    title: A town with no cars, day 12
    description: I plan real streets at work and better ones here.
    viewerCount: 12106
    followerCount: 184200
    uptime: 2h41m
  - id: '1006'
    name: lowtide_lena
    art: ocean-0
    gameId: '506'
    language: en
    title: Looking for the whale
    description: A marine biologist who stops for every fish.
    viewerCount: 9824
    followerCount: 142700
    uptime: 1h12m
  - id: '1007'
    name: ginger_splits
    art: platformer-0
    gameId: '507'
    language: en
    title: Any% record attempts
    description: 'Speedruns, resets and the occasional world record. Personal best: 18:42.'
    viewerCount: 7311
    followerCount: 98600
    uptime: 4h26m
  - id: '1008'
    name: KnightOwl
    art: chess-0
    gameId: '508'
    language: en
    title: Road to 2400 blitz
    description: Late-night blitz with every move explained, including the bad ones.
    viewerCount: 6648
    followerCount: 221500
    uptime: 1h58m
  - id: '1009'
    name: dj_halden
    art: music-0
    gameId: '509'
    language: en
    title: 'Night Shift: house until sunrise'
    description: Deep house from a basement in Oslo. Track lists follow each set.
    viewerCount: 5237
    followerCount: 76300
    uptime: 3h33m
  - id: '1010'
    name: fernwalker
    art: adventure-1
    gameId: '501'
    language: en
    title: 'The valley, part 5: every side quest 🌲'
    description: Completionist. If it can be picked up, it is coming with us.
    viewerCount: 4712
    followerCount: 61800
    uptime: 56m
  - id: '1011'
    name: LunaOrbital
    art: space-1
    gameId: '504'
    language: es
    title: ¡Cruzamos el cinturón sin escudos! Día 3
    description: Naves, mapas estelares y aterrizajes discutibles. Directo cada tarde.
    viewerCount: 4260
    followerCount: 88400
    uptime: 2h2m
  - id: '1012'
    name: ほしぞらミカ
    art: talk-3
    gameId: '503'
    language: ja
    title: 【雑談】週末の夜ふかしラジオ、質問なんでも答えます
    description: 毎晩のんびりおしゃべりしています。初見さんも大歓迎です。
    viewerCount: 3874
    followerCount: 120600
    uptime: 1h21m
    login: hoshizora_mika
  - id: '1013'
    name: DriftOkafor
    art: racing-1
    gameId: '502'
    language: en
    title: Time trials on the coast
    description: Chasing tenths, one corner at a time. All my setups are free.
    viewerCount: 3126
    followerCount: 45200
    uptime: 2h49m
  - id: '1014'
    name: HafenHanna
    art: builder-1
    gameId: '505'
    language: de
    title: Wintereinbruch! Übersteht unsere Insel die Nacht?
    description: Gemütlicher Städtebau mit Kaffee und viel zu vielen Fähren.
    viewerCount: 2793
    followerCount: 39700
    uptime: 3h17m
  - id: '1015'
    name: layla_sahra
    art: talk-1
    gameId: '503'
    language: ar
    title: 'سهرة السبت: شاي وحكايات وأسئلتكم'
    description: أحاديث هادئة عن الكتب والسفر كل مساء.
    viewerCount: 2451
    followerCount: 67900
    uptime: 39m
  - id: '1016'
    name: RosalieEnRoute
    art: adventure-2
    gameId: '501'
    language: fr
    title: On tente le col de nuit, sans torche (mauvaise idée)
    description: Aventures, détours et chutes mémorables, du mardi au samedi.
    viewerCount: 2108
    followerCount: 28300
    uptime: 1h44m
  - id: '1017'
    name: cargo_and_chill
    art: space-3
    gameId: '504'
    language: en
    title: 24 HOUR CHARITY HAUL 🚀 every 50 subs adds a jump, chat picks the cargo, the autopilot is banned and if we crash we start again from the first station | !donate !route !ship !schedule
    description: Slow ships, long routes and good causes.
    viewerCount: 1876
    followerCount: 19400
    uptime: 11h8m
  - id: '1018'
    name: TobyTellsTales
    art: talk-2
    gameId: '503'
    language: en
    title: "Story night: the lighthouse keeper's last log"
    description: Ghost stories and folk tales, read aloud with all the voices.
    viewerCount: 1542
    followerCount: 33100
    uptime: 1h3m
  - id: '1019'
    name: mare_alta
    art: ocean-2
    gameId: '506'
    language: pt
    title: Descendo até a fossa com o submarino inicial
    description: Exploração submarina sem pressa, direto de Recife.
    viewerCount: 1318
    followerCount: 24600
    uptime: 2h27m
  - id: '1020'
    name: pixel_pia
    art: platformer-1
    gameId: '507'
    language: en
    title: Your levels, my suffering | !submit
    description: I play the levels that viewers make. Please add checkpoints.
    viewerCount: 1187
    followerCount: 15900
    uptime: 1h31m
  - id: '1021'
    name: trailmix_tess
    art: adventure-3
    gameId: '501'
    language: en
    title: Winter update, first look
    description: Guides, secrets and patch notes read so that you need not.
    viewerCount: 1034
    followerCount: 12200
    uptime: 27m
  - id: '1022'
    name: neon_marta
    art: racing-2
    gameId: '502'
    language: en
    title: Neon Cup qualifiers
    description: Retired driving instructor. Still uses the indicators.
    viewerCount: 860
    followerCount: 9800
    uptime: 1h9m
  - id: '1023'
    name: PortoBella
    art: builder-2
    gameId: '505'
    language: it
    title: Costruiamo il mercato del pesce, finalmente
    description: Piccole città, grandi piazze e nessuna fretta.
    viewerCount: 742
    followerCount: 8700
    uptime: 2h11m
  - id: '1024'
    name: 별빛항해사
    art: space-2
    gameId: '504'
    language: ko
    title: 토성 고리 타임어택, 오늘은 꼭 신기록
    description: 우주 게임을 전문으로 방송합니다. 편하게 놀다 가세요.
    viewerCount: 688
    followerCount: 14100
    uptime: 4h2m
    login: byeolbit_nav
  - id: '1025'
    name: GrandmaGrid
    art: builder-3
    gameId: '505'
    language: en
    title: Evening lanterns and a proper bus network
    description: Seventy-one, and on my ninth town.
    viewerCount: 603
    followerCount: 21300
    uptime: 52m
  - id: '1026'
    name: gambit_gosia
    art: chess-1
    gameId: '508'
    language: pl
    title: Analizuję partie widzów, poziom dowolny
    description: 'Szachy dla każdego: debiuty, zadania i dużo cierpliwości.'
    viewerCount: 547
    followerCount: 7600
    uptime: 1h26m
  - id: '1027'
    name: owlhour
    art: adventure-2
    gameId: '510'
    language: en
    title: Lantern-only run, chapter 6
    description: Quiet games at a quiet volume.
    viewerCount: 481
    followerCount: 5400
    uptime: 2h36m
  - id: '1028'
    name: static_sol
    art: space-2
    gameId: '511'
    language: en
    title: Decoding the last transmission with chat
    description: Puzzles, radio noise and a very large notebook.
    viewerCount: 412
    followerCount: 4900
    uptime: 1h49m
  - id: '1029'
    name: RedlineRuth
    art: racing-2
    gameId: '512'
    language: en
    title: Desert endurance, 200 laps, one set of tyres
    description: Endurance racing with snack reviews in the pit lane.
    viewerCount: 356
    followerCount: 4100
    uptime: 3h44m
  - id: '1030'
    name: eiland_eva
    art: builder-2
    gameId: '513'
    language: nl
    title: Dijken bouwen voordat de vloed komt
    description: Ik bouw eilanden en de zee haalt ze weer weg.
    viewerCount: 298
    followerCount: 3300
    uptime: 44m
  - id: '1031'
    name: slowlane_sam
    art: racing-3
    gameId: '502'
    language: en
    title: Learning manual gears
    description: Last place, best mood.
    viewerCount: 214
    followerCount: 1900
    uptime: 33m
    renditions: [720p30, 480p30]
  - id: '1032'
    name: otter_hours
    art: ocean-3
    gameId: '514'
    language: en
    title: Replanting the reef, no commentary
    description: Underwater gardening to study or sleep to.
    viewerCount: 187
    followerCount: 2600
    uptime: 1h17m
  - id: '1033'
    name: frostbyte_finn
    art: platformer-2
    gameId: '515'
    language: sv
    title: Alla mynt utan att dö, försök 31
    description: Hala plattformar och varm choklad.
    viewerCount: 143
    followerCount: 1400
    uptime: 2h8m
  - id: '1034'
    name: SelectorSade
    art: music-2
    gameId: '516'
    language: en
    title: Festival warm-up, licensed in select regions
    description: Garage, amapiano and whatever is in the bag.
    viewerCount: 96
    followerCount: 11800
    uptime: 1h55m
    isRegionBlocked: true
  - id: '1035'
    name: TheGreenRoomPod
    art: talk-2
    gameId: '517'
    language: en
    title: 'Episode 1: is this microphone on?'
    description: A new weekly show about how games get made.
    viewerCount: 58
    followerCount: 900
    uptime: 21m
    hasNoRecordings: true
  - id: '1036'
    name: endgame_eli
    art: chess-2
    gameId: '518'
    language: en
    title: Sunday arena, then rook endings
    description: Endgames are the fun part. Live on Sundays and Wednesdays.
    viewerCount: 2900
    followerCount: 54300
  - id: '1037'
    name: QueensideQuinn
    art: chess-3
    gameId: '508'
    language: en
    title: Puzzle streak until I miss
    description: Coach, commentator and collector of bad openings.
    viewerCount: 1650
    followerCount: 31200
  - id: '1038'
    name: vinyl_vic
    art: music-1
    gameId: '509'
    language: en
    title: Sunday soul, records only
    description: Two turntables and my father's record collection.
    viewerCount: 1240
    followerCount: 18800
  - id: '1039'
    name: synth_noor
    art: music-3
    gameId: '516'
    language: en
    title: Building a track from one sample
    description: Modular synths and happy accidents.
    viewerCount: 820
    followerCount: 9300
  - id: '1040'
    name: abyss_abby
    art: ocean-1
    gameId: '506'
    language: en
    title: The trench at night, headphones on
    description: Scared of deep water, and down there anyway.
    viewerCount: 2240
    followerCount: 40700
  - id: '1041'
    name: dune_hopper
    art: platformer-3
    gameId: '507'
    language: en
    title: Desert world, all secrets
    description: Morning runs before work.
    viewerCount: 510
    followerCount: 6200

# Titles of recordings, by scene. The channels of one scene start at different offsets in each list.
titles:
  adventure:
    archives:
      - The valley, part 4
      - Lost in the pine forest again
      - Crossing the glacier with no supplies
      - Every shrine before the second boss
      - The old mine, and what lives in it
      - New save, hardest difficulty
      - Side quests until the rain stops
      - Finding the hermit's cabin
    highlights:
      - The bridge fight, no damage
      - Sunrise from the north peak
      - Every fall of the week
      - The ending, first reaction
      - A shortcut that nobody knew
    clips:
      - One step too far
      - The bear was not a rock
      - Saved by a single branch
      - That view
      - Chat said go left
      - Parry of the year
      - The goat returns
      - Wrong mountain
      - One health point and a dream
      - Found it by accident
      - The rope was not tied
      - Avalanche timing
  racing:
    archives:
      - Night league semi-finals
      - 'Practice: the harbour chicane for hours'
      - Last to first, reverse grid
      - Tuning the new coupe
      - Open lobby with viewers
      - Wet races only
      - Season opener and qualifying
      - Every track, one life
    highlights:
      - The lap record, onboard
      - Best overtakes of the season
      - Final lap of the semi-final
      - How to take turn nine
      - Twelve places in one lap
    clips:
      - Photo finish
      - Three wide into the tunnel
      - Out of fuel on the line
      - The save of the season
      - Brakes are optional
      - Around the outside
      - Pit lane disaster
      - A perfect start
      - By four thousandths
      - Backwards over the line
      - The wall came from nowhere
      - Double overtake
  talk:
    archives:
      - Rating your desk setups
      - 'Friday call-in: small victories'
      - We plan a trip that we will never take
      - Reading my teenage diary
      - Ask me anything, anniversary edition
      - The great biscuit ranking
      - 'Book club: the last three chapters'
      - Opening your letters
    highlights:
      - The airport story, in full
      - Best calls of the month
      - The cat takes over the stream
      - Advice that I regret giving
      - How the channel began
    clips:
      - The cat has an opinion
      - Muted for ten minutes
      - She could not finish the sentence
      - Mum joins the call
      - Tea, meet keyboard
      - The plot twist
      - Worst pun so far
      - The shelf finally falls
      - Chat guessed it at once
      - An honest review
      - The doorbell
      - Laughing in silence
  space:
    archives:
      - The long way to the outer ring
      - Mining until we can afford a real ship
      - Convoy night with forty viewers
      - Mapping the dark side of the moon
      - No autopilot, no insurance
      - Rescue missions on request
      - Salvaging the derelict
      - The new station opens
    highlights:
      - Ring run in under three minutes
      - The convoy ambush
      - Landing with one engine
      - Docking, explained
      - First sight of the blue giant
    clips:
      - Docking at full speed
      - Threading the asteroids
      - Forgot the landing gear
      - The eclipse
      - 'Fuel: zero'
      - That was the eject button
      - Slingshot around the moon
      - Pirates picked the wrong ship
      - Cargo everywhere
      - A gentle landing
      - Who parked there
      - Jumped into a star
  builder:
    archives:
      - A town with no cars, day 11
      - Fixing the harbour, again
      - The tram line reaches the hill
      - A market square from scratch
      - Storm season on a tight budget
      - Touring your towns
      - Ten thousand residents
      - Starting a second island
    highlights:
      - From sand to city, a time-lapse
      - The bridge that fixed everything
      - A walk through the old town
      - Five layouts that work
      - The night the lights came on
    clips:
      - The ferry jam
      - Deleted the wrong road
      - It finally connects
      - One house refuses to move
      - The tide comes in
      - Perfect symmetry
      - 'Budget: four coins'
      - A roundabout for boats
      - The mayor resigns
      - Fireworks over the bay
      - Everyone takes one bus
      - The lighthouse fits
  ocean:
    archives:
      - Following the whale song
      - The wreck at 900 metres
      - Cataloguing every reef fish
      - Building a base on the shelf
      - Night dive with the lights off
      - Into the thermal vents
      - Upgrading the little yellow submarine
      - The cave that has no map
    highlights:
      - First contact with the giant squid
      - The glowing reef
      - Out of air at the hatch
      - Ten fish that really exist
      - The wreck, room by room
    clips:
      - It was behind us
      - The whale says hello
      - Two seconds of oxygen
      - A thousand jellyfish
      - That is not a rock
      - The octopus stole the camera
      - Hull at one percent
      - Sonar jump scare
      - The smallest crab
      - Stuck in the kelp
      - Dolphin escort
      - The lights go out
  platformer:
    archives:
      - Any% attempts until a personal best
      - Learning the new cloud skip
      - All coins, all worlds
      - Race night against the top five
      - Blindfolded world one
      - 'Practice: the last castle'
      - Viewer levels, expert only
      - No-jump challenge
    highlights:
      - The record run, with commentary
      - Cloud skip tutorial
      - Every reset of the week
      - World four without stopping
      - The closest race yet
    clips:
      - World record jump
      - One pixel
      - First try, honestly
      - The run dies here
      - Frame perfect
      - Through the wall
      - The last coin
      - Bounced to safety
      - Gold split
      - Controller down
      - A new skip, live
      - So close to the flag
  chess:
    archives:
      - Titled arena, all eleven rounds
      - Only gambits tonight
      - Reviewing your games
      - Simul against thirty viewers
      - Bullet until I tilt
      - Rook endings for everyone
      - Speedrun from 800, part 6
      - Guess the rating
    highlights:
      - My best game of the year
      - A trap in eight moves
      - Winning with two seconds left
      - The Lucena position, simply
      - Beating a grandmaster
    clips:
      - The queen sacrifice
      - Mate with 0.1 on the clock
      - Mouse slip of the century
      - Underpromotion wins
      - Stalemate swindle
      - Missed mate in one
      - The king walks
      - Smothered
      - Twelve premoves
      - En passant, checkmate
      - The quiet move
      - Resigned while winning
  music:
    archives:
      - New year set
      - Deep cuts and slow builds
      - Requests all night
      - Back to back with a surprise guest
      - Sunrise session on the roof
      - Records from the flea market
      - Four hours of disco edits
      - Rainy day mix
    highlights:
      - The closing half hour
      - A track made from scratch
      - Midnight countdown
      - Three decks at once
      - The unreleased one
    clips:
      - The drop
      - That transition
      - The lights hit on time
      - Wrong record, right moment
      - Chat names the track
      - Power cut, still dancing
      - The rewind
      - One more tune
      - Bass knocks the camera over
      - A neighbour's request
      - Perfect loop
      - Hands up
