package twitch

import (
	"context"
	"net/url"
	"time"

	"github.com/samber/lo"

	"tallylight/server/api"
)

// Follow is a user's follow of a channel on Twitch.
type Follow struct {
	ChannelID  string    `json:"broadcaster_id"`
	FollowedAt time.Time `json:"followed_at"`
}

// ListFollows returns a user's follows. isComplete is false when Twitch has omitted some.
func (c *Client) ListFollows(
	ctx context.Context, tokens TokenSource, userID string,
) (follows []Follow, isComplete bool, err error) {
	list, err := listAllPages[Follow](ctx, c, newFollowsRequest(tokens, userID))
	follows = lo.UniqBy(list.Data, func(follow Follow) string { return follow.ChannelID })
	return follows, len(follows) >= list.Total, err
}

// ListRecentFollows returns the newest follows of a user, as many as one request gives.
func (c *Client) ListRecentFollows(ctx context.Context, tokens TokenSource, userID string) ([]Follow, error) {
	request := newFollowsRequest(tokens, userID)
	request.query = addPaging(request.query, PageRequest{Size: maxPageSize})
	page, err := callHelix[Follow](ctx, c, request)
	return page.Data, err
}

// ListFollowedStreams returns the streams of a user's follows and of extraChannelIDs, by viewers and
// without avatars. Every request counts against the user's rate limit, not the app's.
func (c *Client) ListFollowedStreams(
	ctx context.Context, tokens TokenSource, userID string, extraChannelIDs []string,
) ([]api.Stream, error) {
	request := helixRequest{tokens: tokens, path: "/streams/followed", query: url.Values{"user_id": {userID}}}
	followed, err := listAllPages[helixStream](ctx, c, request)
	if err != nil {
		return nil, err
	}
	extra, err := c.fetchStreams(ctx, tokens, extraChannelIDs)
	if err != nil {
		return nil, err
	}
	return convertStreams(append(followed.Data, extra...)), nil
}

// ListLatestVideos returns the archives and highlights among the latest count videos of channel.
func (c *Client) ListLatestVideos(
	ctx context.Context, tokens TokenSource, channel User, count int,
) ([]api.Video, error) {
	query := addPaging(url.Values{"user_id": {channel.ID}}, PageRequest{Size: count})
	page, err := callHelix[helixVideo](ctx, c, helixRequest{tokens: tokens, path: "/videos", query: query})
	return lo.FilterMap(page.Data, func(video helixVideo, _ int) (api.Video, bool) {
		return convertVideo(video, channel), video.Type.Valid()
	}), err
}

func newFollowsRequest(tokens TokenSource, userID string) helixRequest {
	return helixRequest{tokens: tokens, path: "/channels/followed", query: url.Values{"user_id": {userID}}}
}
