package twitch

import (
	"context"

	"github.com/samber/lo"
)

const channelProfileQuery = `query($id:ID){user(id:$id){bannerImageURL followers{totalCount}}}`

// ChannelProfile holds the parts of a channel's page that Helix lacks. Each can be absent.
type ChannelProfile struct {
	BannerURL     string
	FollowerCount *int
}

type helixChannel struct {
	ID       string `json:"broadcaster_id"`
	GameName string `json:"game_name"`
}

// GetChannelProfile returns a channel's banner and follower count.
func (c *Client) GetChannelProfile(ctx context.Context, channelID string) (ChannelProfile, error) {
	data, err := callGQL[struct {
		User struct {
			BannerImageURL string `json:"bannerImageURL"`
			Followers      struct {
				TotalCount *int `json:"totalCount"`
			} `json:"followers"`
		} `json:"user"`
	}](ctx, c, channelProfileQuery, map[string]any{"id": channelID})
	if err != nil {
		return ChannelProfile{}, err
	}
	return ChannelProfile{BannerURL: data.User.BannerImageURL, FollowerCount: data.User.Followers.TotalCount}, nil
}

// GetLastGameNames returns, by channel id, the game that each channel streams or last streamed.
func (c *Client) GetLastGameNames(ctx context.Context, channelIDs []string) (map[string]string, error) {
	channels, err := fetchByIDs[helixChannel](ctx, c, "/channels", "broadcaster_id", channelIDs)
	gameNames := lo.SliceToMap(channels, func(channel helixChannel) (string, string) {
		return channel.ID, channel.GameName
	})
	return gameNames, err
}
