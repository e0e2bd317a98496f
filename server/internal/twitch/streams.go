package twitch

import (
	"cmp"
	"context"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"

	"tallylight/server/api"
)

const (
	sizeTemplate  = "{width}x{height}"
	thumbnailSize = "440x248"
	posterSize    = "1280x720"
	// previewLifetime is how often Twitch replaces the image behind a stream's preview URL.
	previewLifetime = 5 * time.Minute

	featuredStreamsQuery = `query{featuredStreams(first:10,acceptedMature:false){stream{broadcaster{id}}}}`
)

// StreamFilter restricts a list of streams. An empty field matches every stream.
type StreamFilter struct {
	GameID    string
	Languages []string
}

type helixStream struct {
	ID           string    `json:"id"`
	UserID       string    `json:"user_id"`
	UserLogin    string    `json:"user_login"`
	UserName     string    `json:"user_name"`
	GameID       string    `json:"game_id"`
	GameName     string    `json:"game_name"`
	Title        string    `json:"title"`
	ViewerCount  int       `json:"viewer_count"`
	StartedAt    time.Time `json:"started_at"`
	Language     string    `json:"language"`
	ThumbnailURL string    `json:"thumbnail_url"`
}

// ListStreams returns a page of live streams by viewers, without avatars.
func (c *Client) ListStreams(ctx context.Context, filter StreamFilter, request PageRequest) (Page[api.Stream], error) {
	query := url.Values{"language": filter.Languages}
	if filter.GameID != "" {
		query.Set("game_id", filter.GameID)
	}
	page, err := listPage[helixStream](ctx, c, "/streams", query, request)
	return Page[api.Stream]{Items: convertStreams(page.Items), NextCursor: page.NextCursor}, err
}

// GetStreams returns the streams of the live channels among channelIDs, by viewers, without avatars.
func (c *Client) GetStreams(ctx context.Context, channelIDs []string) ([]api.Stream, error) {
	streams, err := c.fetchStreams(ctx, c.appTokens, channelIDs)
	return convertStreams(streams), err
}

func (c *Client) fetchStreams(ctx context.Context, tokens TokenSource, channelIDs []string) ([]helixStream, error) {
	return fetchInBatches(ctx, channelIDs, func(ctx context.Context, batch []string) ([]helixStream, error) {
		request := helixRequest{tokens: tokens, path: "/streams", query: url.Values{"user_id": batch}}
		streams, err := listAllPages[helixStream](ctx, c, request)
		return streams.Data, err
	})
}

// AddAvatars sets the AvatarURL of each stream.
func (c *Client) AddAvatars(ctx context.Context, streams []api.Stream) error {
	users, err := c.GetUsers(ctx, lo.Map(streams, func(stream api.Stream, _ int) string { return stream.ChannelID }))
	for index, stream := range streams {
		streams[index].AvatarURL = users[stream.ChannelID].AvatarURL
	}
	return err
}

// ListFeaturedStreams returns the streams of Twitch's front page in its order, without avatars.
func (c *Client) ListFeaturedStreams(ctx context.Context) ([]api.Stream, error) {
	data, err := callGQL[struct {
		FeaturedStreams []struct {
			Stream struct {
				Broadcaster struct {
					ID string `json:"id"`
				} `json:"broadcaster"`
			} `json:"stream"`
		} `json:"featuredStreams"`
	}](ctx, c, featuredStreamsQuery, map[string]any{})
	if err != nil {
		return nil, err
	}
	var channelIDs []string
	for _, entry := range data.FeaturedStreams {
		channelIDs = append(channelIDs, entry.Stream.Broadcaster.ID)
	}
	streams, err := c.GetStreams(ctx, channelIDs)
	slices.SortFunc(streams, func(a, b api.Stream) int {
		return cmp.Compare(slices.Index(channelIDs, a.ChannelID), slices.Index(channelIDs, b.ChannelID))
	})
	return streams, err
}

// convertStreams returns one stream for each channel, by viewers.
func convertStreams(helixStreams []helixStream) []api.Stream {
	distinct := lo.UniqBy(helixStreams, func(stream helixStream) string { return stream.UserID })
	streams := lo.Map(distinct, func(stream helixStream, _ int) api.Stream {
		return api.Stream{
			ID:           stream.ID,
			ChannelID:    stream.UserID,
			Login:        stream.UserLogin,
			DisplayName:  cmp.Or(stream.UserName, stream.UserLogin),
			Title:        stream.Title,
			GameID:       stream.GameID,
			GameName:     stream.GameName,
			ViewerCount:  stream.ViewerCount,
			StartedAt:    stream.StartedAt,
			Language:     stream.Language,
			ThumbnailURL: buildPreviewURL(stream.ThumbnailURL, thumbnailSize),
			PosterURL:    buildPreviewURL(stream.ThumbnailURL, posterSize),
		}
	})
	slices.SortStableFunc(streams, func(a, b api.Stream) int { return cmp.Compare(b.ViewerCount, a.ViewerCount) })
	return streams
}

// buildPreviewURL fills in size and adds a version. A channel's preview URL never changes, so
// without the version the app's image cache would keep the first frame that it loaded.
func buildPreviewURL(template, size string) string {
	previewURL, err := url.Parse(strings.Replace(template, sizeTemplate, size, 1))
	if err != nil || template == "" {
		return ""
	}
	query := previewURL.Query()
	query.Set("v", strconv.FormatInt(time.Now().Truncate(previewLifetime).Unix(), 10))
	previewURL.RawQuery = query.Encode()
	return previewURL.String()
}
