// Package twitch is the only package that knows Twitch's wire formats.
package twitch

import (
	"net/http"

	"tallylight/server/api"
	"tallylight/server/internal/config"
)

// Client calls Twitch's OAuth, Helix, GQL and usher services.
type Client struct {
	credentials config.Twitch
	endpoints   config.Endpoints
	httpClient  *http.Client
	appTokens   *appTokenSource
	users       *lookup[User]
	games       *lookup[api.Game]
}

// NewClient returns a Client. It sends no request until the first call.
func NewClient(credentials config.Twitch, endpoints config.Endpoints, httpClient *http.Client) *Client {
	c := &Client{
		credentials: credentials,
		endpoints:   endpoints,
		httpClient:  httpClient,
		appTokens:   newAppTokenSource(credentials, endpoints, httpClient),
	}
	c.users, c.games = newLookup("channel", c.fetchUsers), newLookup("game", c.fetchGames)
	return c
}
