package twitch

import (
	"context"

	"github.com/samber/lo"

	"tallylight/server/api"
)

// User is a Twitch user, and so also a channel.
type User struct {
	ID              string `json:"id"`
	Login           string `json:"login"`
	DisplayName     string `json:"display_name"`
	Description     string `json:"description"`
	AvatarURL       string `json:"profile_image_url"`
	OfflineImageURL string `json:"offline_image_url"`
}

// ToChannel returns the user as an offline channel without a game.
func (u User) ToChannel() api.Channel {
	return api.Channel{ID: u.ID, Login: u.Login, DisplayName: u.DisplayName, AvatarURL: u.AvatarURL}
}

// GetUsers returns users by id, from the cache where possible. An unknown id has no entry.
func (c *Client) GetUsers(ctx context.Context, userIDs []string) (map[string]User, error) {
	return c.users.getRecords(ctx, userIDs)
}

// GetUser returns one user, or an error with api.ErrorCodeNotFound.
func (c *Client) GetUser(ctx context.Context, userID string) (User, error) {
	return c.users.getRecord(ctx, userID)
}

func (c *Client) fetchUsers(ctx context.Context, userIDs []string) (map[string]User, error) {
	users, err := fetchByIDs[User](ctx, c, "/users", "id", userIDs)
	return lo.KeyBy(users, func(user User) string { return user.ID }), err
}
