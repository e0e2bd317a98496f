package catalog

import (
	"cmp"
	"context"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/twitch"
)

// GetChannel returns a channel with the first page of each of its rows.
func (s *Service) GetChannel(ctx context.Context, channelID string) (api.ChannelDetail, error) {
	user, err := s.twitch.GetUser(ctx, channelID)
	if err != nil {
		return api.ChannelDetail{}, err
	}
	detail := api.ChannelDetail{Channel: user.ToChannel(), Description: user.Description}
	profile, lastGameName := new(twitch.ChannelProfile), new(string)
	parts := &partGroup{logger: s.logger}
	loadPart(parts, &profile, func() (twitch.ChannelProfile, error) { return s.getChannelProfile(ctx, channelID) })
	loadPart(parts, &lastGameName, func() (string, error) { return s.getLastGameName(ctx, channelID) })
	loadPart(parts, &detail.Live, func() (api.StreamPage, error) { return s.GetChannelLive(ctx, channelID) })
	loadPart(parts, &detail.Broadcasts, func() (api.VideoPage, error) {
		return s.ListChannelVideos(ctx, channelID, api.VideoTypeArchive, "")
	})
	loadPart(parts, &detail.Highlights, func() (api.VideoPage, error) {
		return s.ListChannelVideos(ctx, channelID, api.VideoTypeHighlight, "")
	})
	loadPart(parts, &detail.Clips, func() (api.ClipPage, error) { return s.ListChannelClips(ctx, channelID, "") })
	parts.wait()

	detail.BannerURL = cmp.Or(profile.BannerURL, user.OfflineImageURL)
	detail.FollowerCount = profile.FollowerCount
	detail.Channel.GameName = *lastGameName
	if detail.Live != nil && len(detail.Live.Items) > 0 {
		detail.Channel.IsLive = true
		detail.Channel.GameName = detail.Live.Items[0].GameName
	}
	return detail, nil
}

// GetChannelLive returns the channel's stream, or no item when it is offline. While Twitch fails it
// returns the error, never an older answer.
func (s *Service) GetChannelLive(ctx context.Context, channelID string) (api.StreamPage, error) {
	page, err := s.liveStates.Get(ctx, channelID, func(ctx context.Context) (twitch.Page[api.Stream], error) {
		if _, err := s.twitch.GetUser(ctx, channelID); err != nil {
			return twitch.Page[api.Stream]{}, err
		}
		streams, err := s.twitch.GetStreams(ctx, []string{channelID})
		s.addAvatars(ctx, streams)
		return twitch.Page[api.Stream]{Items: streams}, err
	})
	return api.StreamPage(page), err
}

// ListChannelVideos returns a page of a channel's videos of videoType, newest first.
func (s *Service) ListChannelVideos(
	ctx context.Context, channelID string, videoType api.VideoType, cursor string,
) (api.VideoPage, error) {
	if !videoType.Valid() {
		return api.VideoPage{}, apierror.New(api.ErrorCodeInvalidRequest,
			"type must be archive or highlight, but is %q", videoType)
	}
	key := buildKey(channelID, videoType, cursor)
	page, err := s.videos.Get(ctx, key, func(ctx context.Context) (twitch.Page[api.Video], error) {
		return s.twitch.ListVideos(ctx, channelID, videoType, newPageRequest(rowPageSize, cursor))
	})
	return api.VideoPage(page), err
}

// ListChannelClips returns a page of a channel's clips by views.
func (s *Service) ListChannelClips(ctx context.Context, channelID, cursor string) (api.ClipPage, error) {
	key := buildKey("channel", channelID, cursor)
	page, err := s.clips.Get(ctx, key, func(ctx context.Context) (twitch.Page[api.Clip], error) {
		return s.twitch.ListChannelClips(ctx, channelID, newPageRequest(rowPageSize, cursor))
	})
	return api.ClipPage(page), err
}

func (s *Service) getChannelProfile(ctx context.Context, channelID string) (twitch.ChannelProfile, error) {
	return s.profiles.Get(ctx, channelID, func(ctx context.Context) (twitch.ChannelProfile, error) {
		return s.twitch.GetChannelProfile(ctx, channelID)
	})
}

func (s *Service) getLastGameName(ctx context.Context, channelID string) (string, error) {
	return s.lastGameNames.Get(ctx, channelID, func(ctx context.Context) (string, error) {
		gameNames, err := s.twitch.GetLastGameNames(ctx, []string{channelID})
		return gameNames[channelID], err
	})
}
