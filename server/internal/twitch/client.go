// Package twitch is the only package that knows Twitch's wire formats.
package twitch

import (
	"net/http"
	"time"

	"github.com/maypok86/otter/v2"

	"tallylight/server/api"
	"tallylight/server/internal/config"
)

// Client calls Twitch's OAuth, Helix, GQL and usher services.
type Client struct {
	credentials config.Twitch
	endpoints   config.Endpoints
	httpClient  *http.Client
	appTokens   *appTokenSource
	users       *otter.Cache[string, User]
	games       *otter.Cache[string, api.Game]
}

// NewClient returns a Client. It sends no request until the first call.
func NewClient(credentials config.Twitch, endpoints config.Endpoints, httpClient *http.Client) *Client {
	return &Client{
		credentials: credentials,
		endpoints:   endpoints,
		httpClient:  httpClient,
		appTokens:   newAppTokenSource(credentials, endpoints, httpClient),
		users:       newLookupCache[User](),
		games:       newLookupCache[api.Game](),
	}
}

// newLookupCache returns a cache for records that rarely change.
func newLookupCache[V any]() *otter.Cache[string, V] {
	return otter.Must(&otter.Options[string, V]{
		MaximumSize:      100_000,
		ExpiryCalculator: otter.ExpiryWriting[string, V](time.Hour),
	})
}
