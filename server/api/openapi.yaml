openapi: 3.0.3
info:
  title: Tallylight API
  version: 1.0.0
  description: |
    The API between the Tallylight TV app and its server.

    A list is `{items, nextCursor}` and takes `cursor`. In a reply that joins several lists, a list
    that failed to load is null. A string that Twitch does not supply is empty.
security: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Reports whether this replica can reach PostgreSQL.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /app/version:
    get:
      operationId: getAppVersion
      tags: [system]
      summary: Returns the latest release of the app.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppVersion' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /live:
    get:
      operationId: listLiveStreams
      tags: [catalog]
      summary: Lists live streams by viewers. The first page also carries Home's rows by game.
      parameters:
        - $ref: '#/components/parameters/Languages'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LivePage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /featured:
    get:
      operationId: getFeatured
      tags: [catalog]
      summary: Returns the featured streams, the top games and the week's top clips.
      parameters:
        - $ref: '#/components/parameters/Languages'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Featured' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /games:
    get:
      operationId: listGames
      tags: [catalog]
      summary: Lists games by viewers.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GamePage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /games/{gameId}:
    get:
      operationId: getGame
      tags: [catalog]
      summary: Returns a game with the first page of its streams and of its clips of the week.
      parameters:
        - $ref: '#/components/parameters/GameId'
        - $ref: '#/components/parameters/Languages'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GameDetail' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /games/{gameId}/streams:
    get:
      operationId: listGameStreams
      tags: [catalog]
      summary: Lists a game's live streams by viewers.
      parameters:
        - $ref: '#/components/parameters/GameId'
        - $ref: '#/components/parameters/Languages'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StreamPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /games/{gameId}/clips:
    get:
      operationId: listGameClips
      tags: [catalog]
      summary: Lists a game's clips by views.
      parameters:
        - $ref: '#/components/parameters/GameId'
        - $ref: '#/components/parameters/Period'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClipPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /channels/{channelId}:
    get:
      operationId: getChannel
      tags: [catalog]
      summary: Returns a channel with the first page of each of its rows.
      parameters:
        - $ref: '#/components/parameters/ChannelId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChannelDetail' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /channels/{channelId}/live:
    get:
      operationId: getChannelLive
      tags: [catalog]
      summary: Returns the channel's stream, or an empty list when it is offline. Never stale.
      parameters:
        - $ref: '#/components/parameters/ChannelId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StreamPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /channels/{channelId}/videos:
    get:
      operationId: listChannelVideos
      tags: [catalog]
      summary: Lists a channel's past broadcasts or highlights, newest first.
      parameters:
        - $ref: '#/components/parameters/ChannelId'
        - $ref: '#/components/parameters/VideoTypeFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VideoPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /channels/{channelId}/clips:
    get:
      operationId: listChannelClips
      tags: [catalog]
      summary: Lists a channel's clips by views.
      parameters:
        - $ref: '#/components/parameters/ChannelId'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClipPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /search:
    get:
      operationId: searchCatalog
      tags: [catalog]
      summary: Returns the first page of matching streams, channels and games.
      parameters:
        - $ref: '#/components/parameters/SearchText'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResults' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /search/streams:
    get:
      operationId: searchStreams
      tags: [catalog]
      summary: Lists matching streams.
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StreamPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /search/channels:
    get:
      operationId: searchChannels
      tags: [catalog]
      summary: Lists matching channels.
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChannelPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /search/games:
    get:
      operationId: searchGames
      tags: [catalog]
      summary: Lists matching games.
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GamePage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /playback:
    post:
      operationId: createPlayback
      tags: [playback]
      summary: Opens a stream, video or clip for one viewer.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlaybackRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Playback' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /playback/{playbackId}:
    get:
      operationId: getPlayback
      tags: [playback]
      summary: Returns a playback, or 404 once it has expired.
      parameters:
        - $ref: '#/components/parameters/PlaybackId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Playback' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /playback/{playbackId}/multivariant.m3u8:
    get:
      operationId: getMultivariantPlaylist
      tags: [playback]
      summary: Returns the variants that match quality and maxHeight.
      parameters:
        - $ref: '#/components/parameters/PlaybackId'
        - $ref: '#/components/parameters/QualityName'
        - $ref: '#/components/parameters/MaxHeight'
        - $ref: '#/components/parameters/LowLatency'
      responses:
        '200': { $ref: '#/components/responses/Playlist' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /playback/{playbackId}/variants/{variantIndex}/media.m3u8:
    get:
      operationId: getMediaPlaylist
      tags: [playback]
      summary: Returns the rewritten media playlist of a live variant.
      parameters:
        - $ref: '#/components/parameters/PlaybackId'
        - $ref: '#/components/parameters/VariantIndex'
        - $ref: '#/components/parameters/LowLatency'
      responses:
        '200': { $ref: '#/components/responses/Playlist' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /playback/{playbackId}/clip.mp4:
    get:
      operationId: getClipFile
      tags: [playback]
      summary: Redirects to the clip file that matches quality and maxHeight.
      parameters:
        - $ref: '#/components/parameters/PlaybackId'
        - $ref: '#/components/parameters/QualityName'
        - $ref: '#/components/parameters/MaxHeight'
      responses:
        '302': { description: The MP4 file on the CDN }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /playback/{playbackId}/live-edge:
    get:
      operationId: getLiveEdge
      tags: [playback]
      summary: Returns the server's clock and the program date-time of the live edge.
      parameters:
        - $ref: '#/components/parameters/PlaybackId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveEdge' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/device:
    post:
      operationId: createDeviceCode
      tags: [auth]
      summary: Starts a sign-in.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceCode' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/token:
    post:
      operationId: exchangeDeviceCode
      tags: [auth]
      summary: Polls a sign-in once.
      description: |
        Until it succeeds, the reply is 400 with the code authorization_pending, slow_down,
        access_denied or expired.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TokenRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignIn' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      tags: [auth]
      summary: Issues a new access token. The refresh token is not rotated.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessToken' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/session:
    get:
      operationId: getSession
      tags: [auth]
      summary: Checks the sign-in with Twitch, uncached, and returns the account.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteSession
      tags: [auth]
      summary: Ends this device's session.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account:
    delete:
      operationId: deleteAccount
      tags: [auth]
      summary: Deletes the account's rows and revokes its Twitch token.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /follows:
    get:
      operationId: listFollowedStreams
      tags: [follows]
      summary: Lists followed live streams by viewers, with the followed games and channels.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FollowsPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /follows/ids:
    get:
      operationId: getFollowIDs
      tags: [follows]
      summary: Returns the ids of everything that the account follows or has muted.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FollowIds' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /follows/videos:
    get:
      operationId: listFollowedVideos
      tags: [follows]
      summary: Lists recent past broadcasts and highlights, 30 channels a page.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VideoPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /follows/channels:
    get:
      operationId: listFollowedChannels
      tags: [follows]
      summary: Lists followed channels.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChannelPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /follows/channels/{channelId}:
    put:
      operationId: followChannel
      tags: [follows]
      summary: Follows a channel in Tallylight.
      description: |
        An account can store 1000 each of channel follows, channel unfollows, game follows and
        mutes. One more gets 400 invalid_request. Follows on Twitch do not count.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/ChannelId'
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: unfollowChannel
      tags: [follows]
      summary: Unfollows a channel in Tallylight.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/ChannelId'
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /follows/games/{gameId}:
    put:
      operationId: followGame
      tags: [follows]
      summary: Follows a game in Tallylight.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/GameId'
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: unfollowGame
      tags: [follows]
      summary: Unfollows a game in Tallylight.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/GameId'
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /notifications:
    get:
      operationId: openNotificationSocket
      tags: [notifications]
      summary: Opens the notification WebSocket.
      responses:
        '101': { description: Switching Protocols }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /notifications/registration:
    put:
      operationId: putRegistration
      tags: [notifications]
      summary: Registers this device's toggles and poll interval.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Registration' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteRegistration
      tags: [notifications]
      summary: Stops notifications for this device.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /notifications/mutes/{channelId}:
    put:
      operationId: muteChannel
      tags: [notifications]
      summary: Turns a channel's notifications off.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/ChannelId'
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: unmuteChannel
      tags: [notifications]
      summary: Turns a channel's notifications on.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/ChannelId'
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /emotes:
    get:
      operationId: listEmotes
      tags: [chat]
      summary: Lists the global and the channel's emotes and badges.
      parameters:
        - $ref: '#/components/parameters/EmoteChannelId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmoteList' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /chat:
    get:
      operationId: openChatSocket
      tags: [chat]
      summary: Opens the live chat WebSocket.
      responses:
        '101': { description: Switching Protocols }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /chat/{videoId}:
    get:
      operationId: listReplayMessages
      tags: [chat]
      summary: Lists a video's chat from an offset.
      parameters:
        - $ref: '#/components/parameters/VideoId'
        - $ref: '#/components/parameters/FromOffset'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReplayPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /phone-input:
    get:
      operationId: openPhoneInputSocket
      tags: [phone-input]
      summary: Opens the TV's WebSocket for typing on a phone. Its link ends when it closes.
      description: The app sends only PingEvent, and receives arrays of PhoneInputServerEvent.
      parameters:
        - $ref: '#/components/parameters/TargetField'
        - $ref: '#/components/parameters/PageLanguage'
      responses:
        '101': { description: Switching Protocols }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /phone-input/assets/{fileName}:
    get:
      operationId: getPhoneAsset
      tags: [phone-input]
      summary: Returns a style sheet, script or image of the phone's page.
      parameters:
        - $ref: '#/components/parameters/FileName'
      responses:
        '200': { description: The file }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /type/{linkId}:
    get:
      operationId: getPhonePage
      tags: [phone-input]
      summary: Returns the phone's page and sets the phone_key cookie. It does not claim the link.
      parameters:
        - $ref: '#/components/parameters/LinkId'
        - $ref: '#/components/parameters/PageLanguage'
      responses:
        '200': { description: The HTML page }
        '404': { description: An HTML page that says that the link has ended }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /type/{linkId}/socket:
    get:
      operationId: openPhonePageSocket
      tags: [phone-input]
      summary: Opens the page's WebSocket, and claims the link for the first phone_key cookie.
      description: |
        The page sends PhoneTextEvent and PingEvent; any other event closes the socket. It receives
        arrays of PhoneStatusEvent and PongEvent.
      parameters:
        - $ref: '#/components/parameters/LinkId'
      responses:
        '101': { description: Switching Protocols }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    ErrorResponse:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Playlist:
      description: An HLS playlist.
      content:
        application/vnd.apple.mpegurl:
          schema: { type: string }
  parameters:
    ChannelId:
      name: channelId
      in: path
      required: true
      schema: { type: string }
    GameId:
      name: gameId
      in: path
      required: true
      schema: { type: string }
    VideoId:
      name: videoId
      in: path
      required: true
      schema: { type: string }
    PlaybackId:
      name: playbackId
      in: path
      required: true
      schema: { type: string }
    VariantIndex:
      name: variantIndex
      in: path
      required: true
      schema: { type: integer, minimum: 0 }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string }
    Languages:
      name: language
      in: query
      description: ISO 639-1 codes. Without any, streams in every language are listed.
      schema: { type: array, maxItems: 40, items: { type: string } }
    Period:
      name: period
      in: query
      required: true
      schema: { $ref: '#/components/schemas/ClipPeriod' }
    VideoTypeFilter:
      name: type
      in: query
      required: true
      schema: { $ref: '#/components/schemas/VideoType' }
    SearchText:
      name: q
      in: query
      required: true
      schema: { type: string, minLength: 2, maxLength: 100 }
    QualityName:
      name: quality
      in: query
      description: auto, or a name such as 720p60. A missing quality falls to the nearest lower one.
      schema: { type: string }
    MaxHeight:
      name: maxHeight
      in: query
      schema: { type: integer, minimum: 1 }
    LowLatency:
      name: lowLatency
      in: query
      schema: { type: boolean }
    EmoteChannelId:
      name: channel
      in: query
      required: true
      description: A channel id, or global for the global emotes and badges alone.
      schema: { type: string }
    FromOffset:
      name: from
      in: query
      required: true
      description: Offset into the video, in seconds.
      schema: { type: integer, minimum: 0 }
    TargetField:
      name: field
      in: query
      required: true
      schema: { $ref: '#/components/schemas/PhoneInputField' }
    PageLanguage:
      name: language
      in: query
      description: The language of the phone's page. Any but es and de gives English.
      schema: { type: string }
    LinkId:
      name: linkId
      in: path
      required: true
      schema: { type: string }
    FileName:
      name: fileName
      in: path
      required: true
      schema: { type: string }
  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - unauthorized
        - sign_in_expired
        - authorization_pending
        - slow_down
        - access_denied
        - expired
        - not_found
        - channel_offline
        - subscriber_only
        - region_blocked
        - playback_refused
        - rate_limited
        - upstream_unavailable
        - internal
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: For developers. The app shows its own text for each code.
        resetAt:
          type: string
          format: date-time
          description: Present on a 429. The Retry-After header gives the same instant as a delay.
    AppVersion:
      type: object
      description: Every field is empty until the operator announces a release.
      required: [latestVersion, downloadUrl, releaseNotes]
      properties:
        latestVersion: { type: string }
        downloadUrl: { type: string }
        releaseNotes: { type: string }
    Stream:
      type: object
      required:
        - id
        - channelId
        - login
        - displayName
        - avatarUrl
        - title
        - gameId
        - gameName
        - viewerCount
        - startedAt
        - language
        - thumbnailUrl
        - posterUrl
      properties:
        id:
          type: string
          description: The id of this broadcast.
        channelId: { type: string }
        login: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
        title: { type: string }
        gameId: { type: string }
        gameName: { type: string }
        viewerCount: { type: integer }
        startedAt: { type: string, format: date-time }
        language: { type: string }
        thumbnailUrl: { type: string }
        posterUrl:
          type: string
          description: The thumbnail at 1280x720.
    VideoType:
      type: string
      enum: [archive, highlight]
    Video:
      type: object
      required:
        - id
        - type
        - streamId
        - channelId
        - login
        - displayName
        - avatarUrl
        - title
        - thumbnailUrl
        - durationSec
        - viewCount
        - createdAt
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/VideoType' }
        streamId:
          type: string
          description: The broadcast that an archive recorded.
        channelId: { type: string }
        login: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
        title: { type: string }
        thumbnailUrl: { type: string }
        durationSec: { type: integer }
        viewCount: { type: integer }
        createdAt: { type: string, format: date-time }
    ClipPeriod:
      type: string
      enum: [day, week, month, all]
    ClipSource:
      type: object
      description: The position of a clip in the video that it was cut from.
      required: [videoId, offsetSec]
      properties:
        videoId: { type: string }
        offsetSec: { type: integer }
    Clip:
      type: object
      required:
        - id
        - channelId
        - login
        - displayName
        - avatarUrl
        - title
        - gameId
        - gameName
        - thumbnailUrl
        - durationSec
        - viewCount
        - createdAt
        - source
      properties:
        id: { type: string }
        channelId: { type: string }
        login: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
        title: { type: string }
        gameId: { type: string }
        gameName: { type: string }
        thumbnailUrl: { type: string }
        durationSec: { type: integer }
        viewCount: { type: integer }
        createdAt: { type: string, format: date-time }
        source: { allOf: [{ $ref: '#/components/schemas/ClipSource' }], nullable: true }
    Game:
      type: object
      required: [id, name, boxArtUrl]
      properties:
        id: { type: string }
        name: { type: string }
        boxArtUrl: { type: string }
    Channel:
      type: object
      required: [id, login, displayName, avatarUrl, isLive, gameName]
      properties:
        id: { type: string }
        login: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
        isLive: { type: boolean }
        gameName: { type: string }
    StreamPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Stream' } }
        nextCursor: { type: string, nullable: true }
    VideoPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Video' } }
        nextCursor: { type: string, nullable: true }
    ClipPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Clip' } }
        nextCursor: { type: string, nullable: true }
    GamePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Game' } }
        nextCursor: { type: string, nullable: true }
    ChannelPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Channel' } }
        nextCursor: { type: string, nullable: true }
    GameRow:
      type: object
      required: [gameId, gameName, streams]
      properties:
        gameId: { type: string }
        gameName: { type: string }
        streams: { $ref: '#/components/schemas/StreamPage' }
    LivePage:
      type: object
      required: [items, nextCursor, gameRows]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Stream' } }
        nextCursor: { type: string, nullable: true }
        gameRows: { type: array, items: { $ref: '#/components/schemas/GameRow' } }
    Featured:
      type: object
      required: [streams, games, clips]
      properties:
        streams: { allOf: [{ $ref: '#/components/schemas/StreamPage' }], nullable: true }
        games: { allOf: [{ $ref: '#/components/schemas/GamePage' }], nullable: true }
        clips: { allOf: [{ $ref: '#/components/schemas/ClipPage' }], nullable: true }
    GameDetail:
      type: object
      required: [game, streams, clips]
      properties:
        game: { $ref: '#/components/schemas/Game' }
        streams: { allOf: [{ $ref: '#/components/schemas/StreamPage' }], nullable: true }
        clips: { allOf: [{ $ref: '#/components/schemas/ClipPage' }], nullable: true }
    ChannelDetail:
      type: object
      required:
        - channel
        - description
        - bannerUrl
        - followerCount
        - live
        - broadcasts
        - highlights
        - clips
      properties:
        channel: { $ref: '#/components/schemas/Channel' }
        description: { type: string }
        bannerUrl: { type: string }
        followerCount: { type: integer, nullable: true }
        live: { allOf: [{ $ref: '#/components/schemas/StreamPage' }], nullable: true }
        broadcasts: { allOf: [{ $ref: '#/components/schemas/VideoPage' }], nullable: true }
        highlights: { allOf: [{ $ref: '#/components/schemas/VideoPage' }], nullable: true }
        clips: { allOf: [{ $ref: '#/components/schemas/ClipPage' }], nullable: true }
    SearchResults:
      type: object
      required: [streams, channels, games]
      properties:
        streams: { allOf: [{ $ref: '#/components/schemas/StreamPage' }], nullable: true }
        channels: { allOf: [{ $ref: '#/components/schemas/ChannelPage' }], nullable: true }
        games: { allOf: [{ $ref: '#/components/schemas/GamePage' }], nullable: true }
    ContentKind:
      type: string
      enum: [live, vod, clip]
    PlaybackRequest:
      type: object
      required: [kind, contentId]
      properties:
        kind: { $ref: '#/components/schemas/ContentKind' }
        contentId:
          type: string
          description: The channel id, video id or clip id.
    Quality:
      type: object
      required: [name, height, frameRate]
      properties:
        name: { type: string }
        height: { type: integer }
        frameRate: { type: number, format: double }
    Playback:
      type: object
      required: [id, url, qualities, serverTime]
      properties:
        id: { type: string }
        url:
          type: string
          description: Absolute. Takes quality, maxHeight and lowLatency. On 404, post again.
        qualities:
          type: array
          items: { $ref: '#/components/schemas/Quality' }
          description: Highest first.
        serverTime: { type: string, format: date-time }
    LiveEdge:
      type: object
      required: [serverTime, liveEdgeTime, isAdBreak]
      properties:
        serverTime: { type: string, format: date-time }
        liveEdgeTime:
          type: string
          format: date-time
          description: The end of the newest complete segment, so it advances in steps.
        isAdBreak: { type: boolean }
    DeviceCode:
      type: object
      required: [verificationUrl, userCode, deviceCode, intervalSec, expiresInSec]
      properties:
        verificationUrl: { type: string }
        userCode: { type: string }
        deviceCode: { type: string }
        intervalSec: { type: integer }
        expiresInSec: { type: integer }
    TokenRequest:
      type: object
      required: [deviceCode]
      properties:
        deviceCode: { type: string }
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    AccessToken:
      type: object
      required: [accessToken, expiresInSec]
      properties:
        accessToken: { type: string }
        expiresInSec: { type: integer }
    User:
      type: object
      required: [id, login, displayName, avatarUrl]
      properties:
        id: { type: string }
        login: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
    SignIn:
      type: object
      required: [user, accessToken, refreshToken, expiresInSec, scopes]
      properties:
        user: { $ref: '#/components/schemas/User' }
        accessToken: { type: string }
        refreshToken: { type: string }
        expiresInSec: { type: integer }
        scopes: { type: array, items: { type: string } }
    FollowsPage:
      type: object
      required: [items, nextCursor, games, channels]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Stream' } }
        nextCursor: { type: string, nullable: true }
        games: { allOf: [{ $ref: '#/components/schemas/GamePage' }], nullable: true }
        channels: { allOf: [{ $ref: '#/components/schemas/ChannelPage' }], nullable: true }
    FollowIds:
      type: object
      required: [channelIds, gameIds, mutedChannelIds]
      properties:
        channelIds: { type: array, items: { type: string } }
        gameIds: { type: array, items: { type: string } }
        mutedChannelIds: { type: array, items: { type: string } }
    Registration:
      type: object
      required: [notifyLive, notifyGame, notifyTitle, pollMinutes]
      properties:
        notifyLive: { type: boolean }
        notifyGame: { type: boolean }
        notifyTitle: { type: boolean }
        pollMinutes: { type: integer, minimum: 2, maximum: 30 }
    NotificationKind:
      type: string
      enum: [live, game, title]
    Notification:
      type: object
      required: [id, kind, channelId, login, displayName, avatarUrl, title, gameName, createdAt]
      properties:
        id:
          type: integer
          format: int64
          description: Grows with each of an account's notifications. One can repeat until its ack.
        kind: { $ref: '#/components/schemas/NotificationKind' }
        channelId: { type: string }
        login: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
        title: { type: string }
        gameName: { type: string }
        createdAt: { type: string, format: date-time }
    NotificationAckEvent:
      type: object
      description: Moves this device's cursor past every notification up to and including id.
      required: [type, id]
      properties:
        type: { type: string, enum: [ack] }
        id: { type: integer, format: int64 }
    NotificationClientEvent:
      description: |
        One message from the app on the notification socket. The first must be authenticate. A
        socket keeps that session until it ends, so another account needs another socket.
      oneOf:
        - $ref: '#/components/schemas/AuthenticateEvent'
        - $ref: '#/components/schemas/NotificationAckEvent'
        - $ref: '#/components/schemas/PingEvent'
    NotificationSummaryEvent:
      type: object
      description: The unacknowledged notifications that still hold, if any. It precedes ready.
      required: [type, id, notifications]
      properties:
        type: { type: string, enum: [summary] }
        id:
          type: integer
          format: int64
          description: The id with which to ack the whole summary.
        notifications:
          type: array
          description: One for each channel, newest first.
          minItems: 1
          items: { $ref: '#/components/schemas/Notification' }
    NotificationReadyEvent:
      type: object
      description: The token is accepted. Notifications follow while the device is registered.
      required: [type]
      properties:
        type: { type: string, enum: [ready] }
    NotificationEvent:
      type: object
      required: [type, notification]
      properties:
        type: { type: string, enum: [notification] }
        notification: { $ref: '#/components/schemas/Notification' }
    NotificationErrorEvent:
      type: object
      description: |
        The server closes the socket after it. After unauthorized, refresh the access token and
        connect again. After sign_in_expired, the session has ended.
      required: [type, code, message]
      properties:
        type: { type: string, enum: [error] }
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
    NotificationServerEvent:
      description: A frame from the server on the notification socket is an array of these.
      oneOf:
        - $ref: '#/components/schemas/NotificationSummaryEvent'
        - $ref: '#/components/schemas/NotificationReadyEvent'
        - $ref: '#/components/schemas/NotificationEvent'
        - $ref: '#/components/schemas/NotificationErrorEvent'
        - $ref: '#/components/schemas/PongEvent'
    EmoteSource:
      type: string
      enum: [platform, seventv, ffz, bttv]
    Emote:
      type: object
      required: [source, scope, code, imageUrl]
      properties:
        source: { $ref: '#/components/schemas/EmoteSource' }
        scope:
          type: string
          description: global, or the channel id.
        code: { type: string }
        imageUrl: { type: string }
        staticPath:
          type: string
          description: The still image, as a URL relative to imageUrl. Present when that is animated.
          x-go-type-skip-optional-pointer: true
        aspectRatio:
          type: number
          format: double
          description: Width divided by height. Absent for a square image.
          x-go-type-skip-optional-pointer: true
        isZeroWidth:
          type: boolean
          description: The image is drawn over the preceding emote.
          x-go-type-skip-optional-pointer: true
    BadgeImages:
      type: object
      required: [baseUrl, paths]
      properties:
        baseUrl: { type: string }
        paths:
          type: object
          description: By set and version, such as subscriber/12. Append the value to baseUrl.
          additionalProperties: { type: string }
    EmoteList:
      type: object
      required: [items, badges, failedSources]
      properties:
        items:
          type: array
          description: In resolution order. Of the enabled sources' entries with one code, the first wins.
          items: { $ref: '#/components/schemas/Emote' }
        badges: { $ref: '#/components/schemas/BadgeImages' }
        failedSources:
          type: array
          description: Sources whose entries are missing or incomplete. Badges belong to platform.
          items: { $ref: '#/components/schemas/EmoteSource' }
    EmoteRange:
      type: object
      description: A platform emote. start and end count code points, and end is inclusive.
      required: [code, url, start, end]
      properties:
        code: { type: string }
        url: { type: string }
        staticPath:
          type: string
          description: The still image, as a URL relative to url. Present when that may be animated.
          x-go-type-skip-optional-pointer: true
        start: { type: integer }
        end: { type: integer }
    ChatReplyParent:
      type: object
      required: [id, userId, userName, text]
      properties:
        id: { type: string }
        userId: { type: string }
        userName: { type: string }
        text: { type: string }
    ChatNoticeKind:
      type: string
      enum: [subscription, raid, announcement, other]
    ChatNotice:
      type: object
      required: [kind, text]
      properties:
        kind: { $ref: '#/components/schemas/ChatNoticeKind' }
        text:
          type: string
          description: Twitch's description of the event, in English. Empty for an announcement.
    ChatSourceChannel:
      type: object
      description: The other channel of a shared chat in which a message was written.
      required: [id, displayName, avatarUrl]
      properties:
        id: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
    ChatMessage:
      type: object
      required: [id, userId, userName, color, badges, text, emotes, sentAt, offsetSec]
      properties:
        id: { type: string }
        userId: { type: string }
        userName: { type: string }
        login:
          type: string
          description: Present when it differs from userName by more than letter case.
          x-go-type-skip-optional-pointer: true
        color:
          type: string
          description: '#RRGGBB, or empty.'
        badges:
          type: array
          description: Keys of BadgeImages.paths.
          items: { type: string }
        text:
          type: string
          description: Empty for a notice without a comment. A reply's leading @name is removed.
        emotes:
          type: array
          description: Sorted, inside text and not overlapping.
          items: { $ref: '#/components/schemas/EmoteRange' }
        sentAt: { type: string, format: date-time }
        offsetSec:
          type: integer
          nullable: true
          description: The position in the video. Null in live chat.
        isAction:
          type: boolean
          description: The message was sent with /me.
          x-go-type-skip-optional-pointer: true
        replyParent: { $ref: '#/components/schemas/ChatReplyParent' }
        notice: { $ref: '#/components/schemas/ChatNotice' }
        sourceChannel: { $ref: '#/components/schemas/ChatSourceChannel' }
    ReplayPage:
      type: object
      description: Pages reached through nextOffsetSec never repeat a message.
      required: [items, nextOffsetSec]
      properties:
        items:
          type: array
          description: Sorted by offsetSec, which is at least from and below nextOffsetSec.
          items: { $ref: '#/components/schemas/ChatMessage' }
        nextOffsetSec:
          type: integer
          nullable: true
          description: The from of the next page, always greater than this one's. Null on the last page.
        retryAfterSec:
          type: integer
          description: |
            Present when Twitch returned nothing, which it does both for a video without chat and
            above its rate limit. Request the play position again after this delay.
          x-go-type-skip-optional-pointer: true
    ChatRoomState:
      type: object
      required: [isEmoteOnly, isSubscribersOnly, isUniqueOnly, followersOnlyMinutes, slowModeSec]
      properties:
        isEmoteOnly: { type: boolean }
        isSubscribersOnly: { type: boolean }
        isUniqueOnly: { type: boolean }
        followersOnlyMinutes:
          type: integer
          nullable: true
          description: How long a sender must have followed. Null when the mode is off.
        slowModeSec:
          type: integer
          description: 0 when the mode is off.
    AuthenticateEvent:
      type: object
      description: Sets the socket's access token. Send it again after a refresh.
      required: [type, accessToken]
      properties:
        type: { type: string, enum: [authenticate] }
        accessToken: { type: string }
    PingEvent:
      type: object
      description: The server closes a socket that sends nothing for 60 s.
      required: [type]
      properties:
        type: { type: string, enum: [ping] }
    PongEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [pong] }
    ChatJoinEvent:
      type: object
      description: Leaves the current room. The answer is joined or joinRefused.
      required: [type, channelId]
      properties:
        type: { type: string, enum: [join] }
        channelId: { type: string }
    ChatLeaveEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [leave] }
    ChatSendEvent:
      type: object
      description: Sends to the current room. The answer is sendAccepted or sendRefused.
      required: [type, text]
      properties:
        type: { type: string, enum: [send] }
        text: { type: string, maxLength: 500 }
        nonce:
          type: string
          description: Chosen by the client and repeated in the answer.
          x-go-type-skip-optional-pointer: true
    ChatClientEvent:
      description: One message from the app on the chat socket.
      oneOf:
        - $ref: '#/components/schemas/AuthenticateEvent'
        - $ref: '#/components/schemas/ChatJoinEvent'
        - $ref: '#/components/schemas/ChatLeaveEvent'
        - $ref: '#/components/schemas/ChatSendEvent'
        - $ref: '#/components/schemas/PingEvent'
    ChatJoinedEvent:
      type: object
      description: The first event of a room. No event of an earlier room follows it.
      required: [type, channelId, messages]
      properties:
        type: { type: string, enum: [joined] }
        channelId: { type: string }
        messages:
          type: array
          description: The recent, undeleted messages, oldest first.
          items: { $ref: '#/components/schemas/ChatMessage' }
    ChatJoinRefusalCode:
      type: string
      description: A later join can succeed after rate_limited and unavailable.
      enum: [not_found, suspended, rate_limited, unavailable]
    ChatJoinRefusedEvent:
      type: object
      description: No event of any room follows it. With suspended, it can follow joined.
      required: [type, channelId, code]
      properties:
        type: { type: string, enum: [joinRefused] }
        channelId: { type: string }
        code: { $ref: '#/components/schemas/ChatJoinRefusalCode' }
    ChatMessageEvent:
      type: object
      required: [type, message]
      properties:
        type: { type: string, enum: [message] }
        message: { $ref: '#/components/schemas/ChatMessage' }
    ChatDeleteEvent:
      type: object
      required: [type, id]
      properties:
        type: { type: string, enum: [delete] }
        id: { type: string }
    ChatClearEvent:
      type: object
      description: Deletes the messages of userId, or without it every message.
      required: [type]
      properties:
        type: { type: string, enum: [clear] }
        userId:
          type: string
          x-go-type-skip-optional-pointer: true
    ChatRoomStateEvent:
      type: object
      description: The complete state, after a join and after each change.
      required: [type, state]
      properties:
        type: { type: string, enum: [roomState] }
        state: { $ref: '#/components/schemas/ChatRoomState' }
    ChatConnectionEvent:
      type: object
      description: |
        The server lost or regained the room at Twitch. It reconnects by itself. A room counts as
        connected from joined on.
      required: [type, isConnected]
      properties:
        type: { type: string, enum: [connection] }
        isConnected: { type: boolean }
    ChatSendAcceptedEvent:
      type: object
      description: The message also arrives as a message event with this id, earlier or later.
      required: [type, nonce, messageId]
      properties:
        type: { type: string, enum: [sendAccepted] }
        nonce: { type: string }
        messageId: { type: string }
    ChatSendRefusalCode:
      type: string
      description: |
        After unauthorized, refresh the access token, authenticate and send again. After unavailable,
        the message may have been delivered. rejected is any other refusal by Twitch.
      enum:
        - unauthorized
        - sign_in_expired
        - not_joined
        - empty
        - too_long
        - rate_limited
        - duplicate
        - slow_mode
        - followers_only
        - subscribers_only
        - emote_only
        - timed_out
        - banned
        - verification_required
        - held_for_review
        - rejected
        - unavailable
    ChatSendRefusedEvent:
      type: object
      required: [type, nonce, code, detail]
      properties:
        type: { type: string, enum: [sendRefused] }
        nonce: { type: string }
        code: { $ref: '#/components/schemas/ChatSendRefusalCode' }
        detail:
          type: string
          description: Twitch's own explanation for the viewer, or empty.
        retryAfterSec:
          type: integer
          description: Present with rate_limited when the delay is known.
          x-go-type-skip-optional-pointer: true
    ChatServerEvent:
      description: A frame from the server on the chat socket is an array of these.
      oneOf:
        - $ref: '#/components/schemas/ChatJoinedEvent'
        - $ref: '#/components/schemas/ChatJoinRefusedEvent'
        - $ref: '#/components/schemas/ChatMessageEvent'
        - $ref: '#/components/schemas/ChatDeleteEvent'
        - $ref: '#/components/schemas/ChatClearEvent'
        - $ref: '#/components/schemas/ChatRoomStateEvent'
        - $ref: '#/components/schemas/ChatConnectionEvent'
        - $ref: '#/components/schemas/ChatSendAcceptedEvent'
        - $ref: '#/components/schemas/ChatSendRefusedEvent'
        - $ref: '#/components/schemas/PongEvent'
    PhoneInputField:
      type: string
      enum: [search, chat]
    PhoneLinkEvent:
      type: object
      description: The first event on the TV's socket. Each connection gets a new link.
      required: [type, url]
      properties:
        type: { type: string, enum: [link] }
        url: { type: string }
    PhoneConnectedEvent:
      type: object
      description: A phone has claimed the link. Sent once.
      required: [type]
      properties:
        type: { type: string, enum: [phoneConnected] }
    PhoneTextEvent:
      type: object
      description: The phone's field changed (text), or the viewer pressed Enter (submit).
      required: [type, text]
      properties:
        type: { type: string, enum: [text, submit] }
        text:
          type: string
          maxLength: 500
          description: The whole field. A search has at most 100 characters.
    PhoneInputServerEvent:
      description: A frame from the server on the TV's phone input socket is an array of these.
      oneOf:
        - $ref: '#/components/schemas/PhoneLinkEvent'
        - $ref: '#/components/schemas/PhoneConnectedEvent'
        - $ref: '#/components/schemas/PhoneTextEvent'
        - $ref: '#/components/schemas/PongEvent'
    PhoneStatusEvent:
      type: object
      description: |
        The first event on the page's socket is ready, alreadyClaimed or ended. submitted means that
        a submit reached the TV's socket, and tooLong that a text was not relayed.
      required: [type]
      properties:
        type: { type: string, enum: [ready, alreadyClaimed, ended, submitted, tooLong] }
