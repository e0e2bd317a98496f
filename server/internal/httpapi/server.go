// Package httpapi serves the routes of openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/auth"
	"tallylight/server/internal/catalog"
	"tallylight/server/internal/chat"
	"tallylight/server/internal/config"
	"tallylight/server/internal/emote"
	"tallylight/server/internal/follow"
	"tallylight/server/internal/notification"
	"tallylight/server/internal/phoneinput"
	"tallylight/server/internal/playback"
	"tallylight/server/internal/socket"
)

// Server implements api.ServerInterface, with one file for each resource.
type Server struct {
	Config   config.Config
	Logger   *slog.Logger
	Database *pgxpool.Pool
	Sockets  *socket.Upgrader
	Playback *playback.Service

	Catalog        *catalog.Service
	CatalogReplies *ReplyCache
	PhoneInput     *phoneinput.Service
	Auth           *auth.Service
	Follows        *follow.Service
	Notifications  *notification.Service
	Chat           *chat.Relay
	Replay         *chat.Replay
	Emotes         *emote.Service

	openSockets socketCounter
}

// NewRouter returns the handler of every route.
func NewRouter(server *Server) (http.Handler, error) {
	router := gin.New()
	if err := router.SetTrustedProxies(server.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logFailures(server.Logger), recoverPanics())
	if len(server.Config.AllowedOrigins) > 0 {
		router.Use(allowOrigins(server.Config.AllowedOrigins))
	}
	router.Use(limitRequestRate(server.Config.RequestsPerSecond), limitRequest, requireBearerToken(server.Auth))
	router.Use(limitHelixRate(server.Config.HelixRequestsPerMinute))
	router.NoRoute(func(c *gin.Context) {
		writeError(c, apierror.New(api.ErrorCodeNotFound, "no route matches the method and path"))
	})
	api.RegisterHandlersWithOptions(router, server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			writeError(c, apierror.New(api.ErrorCodeInvalidRequest, "%v", err))
		},
	})
	return router, nil
}
