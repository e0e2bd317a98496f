package fakeplatform

import (
	"cmp"
	"encoding/base64"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	defaultPageSize = 20
	// maxPageSize limits both `first` and the values of a repeated parameter.
	maxPageSize  = 100
	cursorFormat = "offset:%d"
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
		"/streams":           p.listStreams,
		"/streams/followed":  requireScope(followsScope, requireOwnUserID(p.listFollowedStreams)),
		"/channels":          p.listChannels,
		"/channels/followed": requireScope(followsScope, requireOwnUserID(p.listFollowedChannels)),
		"/users":             p.listUsers,
		"/games":             p.listGames,
		"/games/top":         p.listTopGames,
		"/videos":            p.listVideos,
		"/clips":             p.listClips,
		"/search/channels":   p.searchChannels,
		"/search/categories": p.searchCategories,
	} {
		routes.GET(path, p.handleHelix(handler))
	}
}

func newHelixError(status int, format string, args ...any) reply {
	return reply{status, gin.H{
		"error": http.StatusText(status), "status": status, "message": fmt.Sprintf(format, args...),
	}}
}

func newMissingParameterError(name string) reply {
	return newHelixError(http.StatusBadRequest, "Missing required parameter %q", name)
}

func (p *Platform) handleHelix(handler helixHandler) gin.HandlerFunc {
	return p.handleLocked(func(c *gin.Context) reply {
		accessToken, hasToken := strings.CutPrefix(c.GetHeader("Authorization"), "Bearer ")
		issued, user, isValid := p.findValidToken(accessToken)
		switch {
		case !hasToken:
			return newHelixError(http.StatusUnauthorized, "OAuth token is missing")
		case !isValid:
			return newHelixError(http.StatusUnauthorized, "Invalid OAuth token")
		case c.GetHeader("Client-Id") != Credentials.ClientID:
			return newHelixError(http.StatusUnauthorized, "Client ID and OAuth token do not match")
		}
		// The bucket never empties: a 429 comes only from an override.
		c.Header("Ratelimit-Limit", "800")
		c.Header("Ratelimit-Remaining", "799")
		c.Header("Ratelimit-Reset", strconv.FormatInt(time.Now().Unix()+1, 10))
		for name, pattern := range patternsByParameter {
			if err := validateValues(name, c.QueryArray(name), pattern); err != nil {
				return newHelixError(http.StatusBadRequest, "%v", err)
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
			return newHelixError(http.StatusUnauthorized, "Missing scope: %s", scope)
		}
		return handler(request)
	}
}

func requireOwnUserID(handler helixHandler) helixHandler {
	return func(request helixRequest) reply {
		switch request.Query("user_id") {
		case "":
			return newMissingParameterError("user_id")
		case request.user.ID:
			return handler(request)
		default:
			return newHelixError(http.StatusUnauthorized, "user_id must match the user of the OAuth token")
		}
	}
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

// pagedList is a whole list, of which a request selects one page.
type pagedList[T any] struct {
	items  []T
	format func(T) gin.H
	// pageSize applies without `first`, and defaults to defaultPageSize.
	pageSize int
	hasTotal bool
}

func (list pagedList[T]) getPage(request helixRequest) reply {
	pageSize, err := strconv.Atoi(request.DefaultQuery("first", strconv.Itoa(cmp.Or(list.pageSize, defaultPageSize))))
	if err != nil || pageSize < 1 || pageSize > maxPageSize {
		return newHelixError(http.StatusBadRequest, `parameter "first" must be from 1 to %d`, maxPageSize)
	}
	start, err := decodeCursor(request.Query("after"))
	if err != nil || start < 0 {
		return newHelixError(http.StatusBadRequest, "Invalid cursor")
	}
	start = min(start, len(list.items))
	end := min(start+pageSize, len(list.items))

	pagination := gin.H{}
	if end < len(list.items) {
		nextStart := end
		if request.hasPageOverlap && pageSize > 1 {
			nextStart--
		}
		pagination["cursor"] = base64.RawURLEncoding.EncodeToString(fmt.Appendf(nil, cursorFormat, nextStart))
	}
	body := gin.H{"data": formatEach(list.items[start:end], list.format), "pagination": pagination}
	if list.hasTotal {
		body["total"] = len(list.items)
	}
	return newOKReply(body)
}

func decodeCursor(cursor string) (offset int, err error) {
	if cursor == "" {
		return 0, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err == nil {
		_, err = fmt.Sscanf(string(decoded), cursorFormat, &offset)
	}
	return offset, err
}
