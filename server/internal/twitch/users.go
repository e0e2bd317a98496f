package twitch

import (
	"context"
	"net/http"

	"github.com/maypok86/otter/v2"
	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/upstream"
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

// GetUsers returns users by id, from the cache where possible. An unknown id has no entry.
func (c *Client) GetUsers(ctx context.Context, userIDs []string) (map[string]User, error) {
	// Concurrent callers share a load, so one caller's cancellation must not end it.
	return c.users.BulkGet(context.WithoutCancel(ctx), userIDs, otter.BulkLoaderFunc[string, User](c.fetchUsers))
}

// GetUser returns one user, or an error with api.ErrorCodeNotFound.
func (c *Client) GetUser(ctx context.Context, userID string) (User, error) {
	users, err := c.GetUsers(ctx, []string{userID})
	// Helix replies 400 to a malformed id.
	if err != nil && !upstream.HasStatus(err, http.StatusBadRequest) {
		return User{}, err
	}
	user, found := users[userID]
	if !found {
		return User{}, apierror.New(api.ErrorCodeNotFound, "channel %q does not exist", userID)
	}
	return user, nil
}

func (c *Client) fetchUsers(ctx context.Context, userIDs []string) (map[string]User, error) {
	users, err := fetchByIDs[User](ctx, c, "/users", "id", userIDs)
	return lo.KeyBy(users, func(user User) string { return user.ID }), err
}
