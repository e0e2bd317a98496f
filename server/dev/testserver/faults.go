package testserver

import (
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"testing"

	"github.com/samber/lo"

	"tallylight/server/internal/config"
	"tallylight/server/internal/postgres/postgrestest"
)

// StartReplicaBehindProxy is StartReplica with a proxy before OAuth and Helix. The proxy calls
// onReply when the fake platform has answered a request for path, and forwards the reply afterwards.
func (s *Server) StartReplicaBehindProxy(tb testing.TB, path string, onReply func()) *Server {
	tb.Helper()
	proxy := httputil.NewSingleHostReverseProxy(lo.Must(url.Parse(s.Fake.URL)))
	proxy.Transport = &http.Transport{DisableKeepAlives: true}
	proxy.ModifyResponse = func(response *http.Response) error {
		if response.Request.URL.Path == path {
			onReply()
		}
		return nil
	}
	proxyServer := httptest.NewServer(proxy)
	tb.Cleanup(proxyServer.Close)
	return s.StartReplica(tb, func(cfg *config.Config) {
		cfg.Endpoints.OAuthURL, cfg.Endpoints.HelixURL = proxyServer.URL+"/oauth2", proxyServer.URL+"/helix"
	})
}

// DisconnectDatabase cuts every replica's connections to PostgreSQL. restore returns once s has
// replaced its own.
func (s *Server) DisconnectDatabase(tb testing.TB) (restore func()) {
	tb.Helper()
	allowConnections := postgrestest.DisconnectDatabase(tb, s.Config.DatabaseURL)
	return func() {
		// A pool finds a recently used connection broken only by using it.
		for range postgrestest.DefaultPoolSize {
			s.Get(tb, "/healthz").RequireStatus(tb, http.StatusInternalServerError)
		}
		allowConnections()
	}
}
