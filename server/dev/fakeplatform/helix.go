package fakeplatform

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
)

var (
	userIDPattern = regexp.MustCompile(`^\d+$`)
	loginPattern  = regexp.MustCompile(`^\w{1,25}$`)
	// singleValuePattern rejects a comma-joined list.
	singleValuePattern = regexp.MustCompile(`^[^,]+$`)

	patternsByParameter = map[string]*regexp.Regexp{
		"user_id":        userIDPattern,
		"broadcaster_id": userIDPattern,
		"login":          loginPattern,
		"user_login":     loginPattern,
		"id":             singleValuePattern,
		"game_id":        singleValuePattern,
		"language":       singleValuePattern,
	}
)

// helixRequest is an authenticated request.
type helixRequest struct {
	*gin.Context
	scopes []string
	// user is nil for an app token.
	user           *channel
	hasPageOverlap bool
}

type helixHandler func(helixRequest) reply

func (p *Platform) registerHelixRoutes(routes gin.IRoutes) {
	for path, handler := range map[string]helixHandler{
		"/streams":            p.listStreams,
		"/streams/followed":   requireScope(followsScope, requireOwnUserID(p.listFollowedStreams)),
		"/channels":           requireParameter("broadcaster_id", p.listChannels),
		"/channels/followed":  requireScope(followsScope, requireOwnUserID(listFollowedChannels)),
		"/users":              p.listUsers,
		"/games":              p.listGames,
		"/games/top":          p.listTopGames,
		"/videos":             p.listVideos,
		"/clips":              p.listClips,
		"/search/channels":    requireParameter("query", p.searchChannels),
		"/search/categories":  requireParameter("query", p.searchCategories),
		"/chat/emotes":        requireParameter("broadcaster_id", p.listChannelEmotes),
		"/chat/emotes/global": p.listGlobalEmotes,
		"/chat/badges":        requireParameter("broadcaster_id", p.listChannelBadges),
		"/chat/badges/global": p.listGlobalBadges,
	} {
		routes.GET(path, p.handleHelix(handler))
	}
	routes.POST("/chat/messages", p.handleHelix(requireScope(chatScope, p.sendChatMessage)))
}

// newAPIError returns the error form of Helix and GQL.
func newAPIError(status int, format string, args ...any) reply {
	return reply{status, gin.H{
		"error": http.StatusText(status), "status": status, "message": fmt.Sprintf(format, args...),
	}}
}

func (p *Platform) handleHelix(handler helixHandler) gin.HandlerFunc {
	return p.handleLocked(func(c *gin.Context) reply {
		accessToken, hasToken := strings.CutPrefix(c.GetHeader("Authorization"), "Bearer ")
		issued, user, isValid := p.findValidToken(accessToken)
		switch {
		case !hasToken:
			return newAPIError(http.StatusUnauthorized, "OAuth token is missing")
		case !isValid:
			return newAPIError(http.StatusUnauthorized, "Invalid OAuth token")
		case c.GetHeader("Client-Id") != Credentials.ClientID:
			return newAPIError(http.StatusUnauthorized, "Client ID and OAuth token do not match")
		}
		// The bucket never empties: a 429 comes only from an override.
		c.Header("Ratelimit-Limit", "800")
		c.Header("Ratelimit-Remaining", "799")
		c.Header("Ratelimit-Reset", strconv.FormatInt(time.Now().Unix()+1, 10))
		for name, pattern := range patternsByParameter {
			if err := validateValues(name, c.QueryArray(name), pattern); err != nil {
				return newAPIError(http.StatusBadRequest, "%v", err)
			}
		}
		return handler(helixRequest{Context: c, scopes: issued.scopes, user: user, hasPageOverlap: p.settings.HasPageOverlap})
	})
}

func validateValues(name string, values []string, pattern *regexp.Regexp) error {
	if len(values) > maxPageSize {
		return fmt.Errorf("parameter %q has %d values, and the maximum is %d", name, len(values), maxPageSize)
	}
	for _, value := range values {
		if !pattern.MatchString(value) {
			return fmt.Errorf("parameter %q has the malformed value %q", name, value)
		}
	}
	return nil
}

func requireScope(scope string, handler helixHandler) helixHandler {
	return func(request helixRequest) reply {
		if !slices.Contains(request.scopes, scope) {
			return newAPIError(http.StatusUnauthorized, "Missing scope: %s", scope)
		}
		return handler(request)
	}
}

func requireParameter(name string, handler helixHandler) helixHandler {
	return func(request helixRequest) reply {
		if request.Query(name) == "" {
			return newAPIError(http.StatusBadRequest, "Missing required parameter %q", name)
		}
		return handler(request)
	}
}

func requireOwnUserID(handler helixHandler) helixHandler {
	return requireParameter("user_id", func(request helixRequest) reply {
		if request.Query("user_id") != request.user.ID {
			return newAPIError(http.StatusUnauthorized, "user_id must match the user of the OAuth token")
		}
		return handler(request)
	})
}

// matchesFilter reports whether the repeated parameter is absent or lists value.
func (r helixRequest) matchesFilter(name, value string) bool {
	values := r.QueryArray(name)
	return len(values) == 0 || slices.Contains(values, value)
}

// countValues returns how many of the parameters are present, and their total number of values.
func (r helixRequest) countValues(names ...string) (parameterCount, valueCount int) {
	for _, name := range names {
		count := len(r.QueryArray(name))
		parameterCount += min(1, count)
		valueCount += count
	}
	return parameterCount, valueCount
}
