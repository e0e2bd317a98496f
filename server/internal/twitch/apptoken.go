package twitch

import (
	"context"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/clientcredentials"
	"golang.org/x/sync/singleflight"

	"tallylight/server/internal/config"
)

// appTokenSource is the TokenSource of calls made for no particular user. Unlike
// oauth2.ReuseTokenSource, it can replace a token that Twitch rejects before its expiry.
type appTokenSource struct {
	config     clientcredentials.Config
	httpClient *http.Client
	token      atomic.Pointer[oauth2.Token]
	requests   singleflight.Group
	rateLimit  atomic.Pointer[rateLimit]
}

// rateLimit is a 429 of the app token's bucket, which all viewers share.
type rateLimit struct {
	resetAt time.Time
	err     error
}

type appRequestHookKey struct{}

// WithAppRequestHook returns a context in which each Helix request with the app token first calls hook.
// Calls can be concurrent.
func WithAppRequestHook(ctx context.Context, hook func()) context.Context {
	return context.WithValue(ctx, appRequestHookKey{}, hook)
}

func callAppRequestHook(ctx context.Context) {
	if hook, found := ctx.Value(appRequestHookKey{}).(func()); found {
		hook()
	}
}

func newAppTokenSource(credentials config.Twitch, endpoints config.Endpoints, httpClient *http.Client) *appTokenSource {
	return &appTokenSource{
		httpClient: httpClient,
		config: clientcredentials.Config{
			ClientID:     credentials.ClientID,
			ClientSecret: credentials.ClientSecret,
			TokenURL:     endpoints.OAuthURL + "/token",
			AuthStyle:    oauth2.AuthStyleInParams,
		},
	}
}

// recordRateLimit makes GetAccessToken return err until its reset time, if err is a 429 of the bucket.
func (s *appTokenSource) recordRateLimit(err error) {
	if resetAt, isKnown := parseRateLimitReset(err); isKnown {
		s.rateLimit.Store(&rateLimit{resetAt: resetAt, err: err})
	}
}

func (s *appTokenSource) GetAccessToken(ctx context.Context, rejectedToken string) (string, error) {
	if limit := s.rateLimit.Load(); limit != nil && time.Now().Before(limit.resetAt) {
		return "", limit.err
	}
	current := s.token.Load()
	if current.Valid() && current.AccessToken != rejectedToken {
		return current.AccessToken, nil
	}
	if _, err, _ := s.requests.Do("", func() (any, error) { return nil, s.replaceToken(ctx, current) }); err != nil {
		return "", err
	}
	return s.token.Load().AccessToken, nil
}

// replaceToken does nothing if another caller has already replaced previous.
func (s *appTokenSource) replaceToken(ctx context.Context, previous *oauth2.Token) error {
	if s.token.Load() != previous {
		return nil
	}
	token, err := s.config.Token(context.WithValue(context.WithoutCancel(ctx), oauth2.HTTPClient, s.httpClient))
	if err != nil {
		return fmt.Errorf("request app token: %w", wrapOAuthError(err))
	}
	s.token.Store(token)
	return nil
}
