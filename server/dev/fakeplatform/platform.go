// Package fakeplatform imitates Twitch, BTTV, FFZ and 7TV on the wire, so that development and tests
// run the production client code. docs/fake-platform.md lists its data and controls.
package fakeplatform

import (
	"context"
	"errors"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"
	"golang.org/x/time/rate"

	"tallylight/server/internal/config"
)

// Credentials are the only credentials that the platform accepts.
var Credentials = config.Twitch{
	ClientID:     "fake-client-id",
	ClientSecret: "fake-client-secret",
	GQLClientID:  "fake-gql-client-id",
}

// Options configures a Platform.
type Options struct {
	// Addr is the host and port of the HTTP listener.
	Addr string
	// HasScriptedChat runs the chat script in every live channel, at a rate that suits its audience.
	HasScriptedChat bool
}

// Platform is a running fake. Its methods are safe for concurrent use.
type Platform struct {
	// URL is the base of every HTTP path.
	URL string

	startedAt      time.Time
	httpServer     *http.Server
	goroutines     errgroup.Group
	traffic        traffic
	irc            *ircServer
	commentLimiter *rate.Limiter

	// mutex guards the fields below, and everything that they point to.
	mutex        sync.Mutex
	catalog      *catalog
	settings     settings
	grants       grants
	variantsByID map[string]*liveVariant
	pollFollows  func(context.Context) error
}

// Start serves the platform until Close is called.
func Start(ctx context.Context, options Options) (*Platform, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", options.Addr)
	if err != nil {
		return nil, err
	}
	// Only the server connects to IRC, and it runs in this process.
	ircListener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, errors.Join(err, listener.Close())
	}
	p := &Platform{
		URL:            "http://" + listener.Addr().String(),
		startedAt:      time.Now().Truncate(time.Second),
		grants:         newGrants(),
		variantsByID:   map[string]*liveVariant{},
		commentLimiter: rate.NewLimiter(commentRequestsPerSecond, commentRequestBurst),
	}
	p.irc = startIRCServer(p, ircListener, options.HasScriptedChat)
	p.Reset()
	p.httpServer = &http.Server{Handler: p.newRouter()}
	p.goroutines.Go(func() error { return p.httpServer.Serve(listener) })
	return p, nil
}

// Close ends every connection.
func (p *Platform) Close() error {
	closeErr := errors.Join(p.httpServer.Close(), p.irc.close())
	if err := p.goroutines.Wait(); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return closeErr
}

// Reset restores the initial catalog, settings and chat rates, and clears overrides and request
// counts. Tokens stay valid and connections stay open.
func (p *Platform) Reset() {
	p.ClearOverrides()
	p.ClearRequestCounts()
	p.irc.clearRates()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.catalog = loadCatalog(p.startedAt)
	p.settings = defaultSettings
}

// Endpoints returns the platform's replacement for each upstream address.
func (p *Platform) Endpoints() config.Endpoints {
	return config.Endpoints{
		OAuthURL:    p.URL + "/oauth2",
		HelixURL:    p.URL + "/helix",
		GQLURL:      p.URL + "/gql",
		UsherURL:    p.URL + "/usher",
		EmoteCDNURL: p.URL + "/media/emotes/twitch",
		IRCAddr:     p.irc.listener.Addr().String(),
		BTTVURL:     p.URL + "/bttv",
		BTTVCDNURL:  p.URL + "/media/emotes/bttv",
		FFZURL:      p.URL + "/ffz",
		SevenTVURL:  p.URL + "/7tv",
	}
}

// LoadServerConfig returns the configuration of a server that uses this platform. variables override
// the development defaults.
func (p *Platform) LoadServerConfig(variables map[string]string) (config.Config, error) {
	cfg, err := config.Load(lo.Assign(map[string]string{
		"JWT_SECRET":           "development-only-jwt-signing-secret",
		"TOKEN_ENCRYPTION_KEY": "development-only-token-encryption-key",
		"TWITCH_CLIENT_ID":     Credentials.ClientID,
		"TWITCH_CLIENT_SECRET": Credentials.ClientSecret,
		"TWITCH_GQL_CLIENT_ID": Credentials.GQLClientID,
		// This platform's bucket never empties, and browser tests run uncached from one address.
		"HELIX_REQUESTS_PER_MINUTE": "10000000",
	}, variables))
	cfg.Endpoints = p.Endpoints()
	return cfg, err
}

func (p *Platform) newRouter() http.Handler {
	router := gin.New()
	// Routes registered before the middleware are neither counted nor overridden.
	p.registerControlRoutes(router.Group("/control"))
	p.registerPages(router)

	router.Use(allowMediaOrigins, p.traffic.interceptRequest)
	p.registerOAuthRoutes(router.Group("/oauth2"))
	p.registerHelixRoutes(router.Group("/helix"))
	router.POST("/gql", p.handleLocked(p.executeGQL))
	p.registerUsherRoutes(router.Group("/usher"))
	router.GET("/playlists/:file", p.handleLocked(p.getLivePlaylist))
	p.registerProviderRoutes(router)
	registerImageRoutes(router.Group("/media"))
	registerEmoteImageRoutes(router.Group("/media"))
	p.registerVideoRoutes(router.Group("/media"))
	return router
}
