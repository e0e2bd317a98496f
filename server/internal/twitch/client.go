// Package twitch is the only package that knows Twitch's wire formats.
package twitch

import (
	"net/http"
	"time"

	"github.com/maypok86/otter/v2"

	"tallylight/server/internal/config"
)

// Client calls Twitch's OAuth, Helix, GQL and usher services.
type Client struct {
	credentials config.Twitch
	endpoints   config.Endpoints
	httpClient  *http.Client
	appTokens   *appTokenSource
	users       *otter.Cache[string, User]
}

// NewClient returns a Client. It sends no request until the first call.
func NewClient(credentials config.Twitch, endpoints config.Endpoints, httpClient *http.Client) *Client {
	return &Client{
		credentials: credentials,
		endpoints:   endpoints,
		httpClient:  httpClient,
		appTokens:   newAppTokenSource(credentials, endpoints, httpClient),
		users: otter.Must(&otter.Options[string, User]{
			MaximumSize:      100_000,
			ExpiryCalculator: otter.ExpiryWriting[string, User](time.Hour),
		}),
	}
}
