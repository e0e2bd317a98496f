package fakeplatform

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

var (
	rootFieldPattern = regexp.MustCompile(`^[^{]*\{\s*(\w+)`)
	argumentPattern  = regexp.MustCompile(`(\w+)\s*:\s*\$(\w+)`)
	namePattern      = regexp.MustCompile(`\w+`)
)

// gqlArguments holds the arguments that a query passes as variables, by argument name.
type gqlArguments map[string]any

func (a gqlArguments) getString(name string) string {
	value, _ := a[name].(string)
	return value
}

// executeGQL is not a GraphQL engine: it resolves one root field, and keeps the fields whose names
// occur in the query.
func (p *Platform) executeGQL(c *gin.Context) reply {
	var request struct {
		Query     string         `json:"query"`
		Variables map[string]any `json:"variables"`
	}
	switch err := c.ShouldBindJSON(&request); {
	case c.GetHeader("Client-Id") != Credentials.GQLClientID:
		return newAPIError(http.StatusBadRequest, `The "Client-ID" header is invalid.`)
	case c.GetHeader("Authorization") != "":
		return newAPIError(http.StatusUnauthorized, `The "Authorization" token is invalid.`)
	case err != nil:
		return newAPIError(http.StatusBadRequest, "%v", err)
	}
	arguments := gqlArguments{}
	for _, match := range argumentPattern.FindAllStringSubmatch(request.Query, -1) {
		arguments[match[1]] = request.Variables[match[2]]
	}
	rootField := lo.LastOrEmpty(rootFieldPattern.FindStringSubmatch(request.Query))

	body := gin.H{"extensions": gin.H{"durationMilliseconds": 1, "requestID": generateOpaqueID()}}
	value, err := p.resolveRootField(rootField, arguments)
	if err != nil {
		body["errors"] = []gin.H{{"message": err.Error()}}
	}
	if err == nil || value != nil {
		body["data"] = gin.H{rootField: selectFields(value, namePattern.FindAllString(request.Query, -1))}
	}
	return newOKReply(body)
}

// resolveRootField returns nil for an unknown login, id or slug.
func (p *Platform) resolveRootField(field string, arguments gqlArguments) (any, error) {
	switch field {
	case "streamPlaybackAccessToken":
		return p.resolveStreamToken(arguments.getString("channelName")), nil
	case "videoPlaybackAccessToken":
		return p.resolveVideoToken(arguments.getString("id")), nil
	case "clip":
		return p.resolveClip(arguments.getString("slug")), nil
	case "video":
		offsetSec, _ := arguments["contentOffsetSeconds"].(float64)
		return p.resolveComments(arguments.getString("id"), int(offsetSec))
	case "featuredStreams":
		return formatEach(findAll(p.catalog.channelsByLogin, p.catalog.Featured), p.formatFeaturedStream), nil
	case "user":
		return p.resolveUser(arguments.getString("id")), nil
	default:
		return nil, fmt.Errorf("cannot query field %q on type Query", field)
	}
}

func selectFields(value any, names []string) any {
	switch value := value.(type) {
	case gin.H:
		selected := gin.H{}
		for name, child := range value {
			if slices.Contains(names, name) {
				selected[name] = selectFields(child, names)
			}
		}
		return selected
	case []gin.H:
		return lo.Map(value, func(item gin.H, _ int) any { return selectFields(item, names) })
	default:
		return value
	}
}

func (p *Platform) formatFeaturedStream(ch *channel) gin.H {
	if !ch.isLive() {
		return gin.H{"stream": nil}
	}
	return gin.H{"stream": gin.H{
		"id":              ch.broadcast.id,
		"title":           ch.Title,
		"viewersCount":    ch.ViewerCount,
		"createdAt":       formatTime(ch.broadcast.startedAt),
		"previewImageURL": p.getThumbnailURL(ch.Art, sizeTemplate),
		"game":            gin.H{"id": ch.GameID, "displayName": p.catalog.getGameName(ch)},
		"broadcaster":     gin.H{"id": ch.ID, "login": ch.Login, "displayName": ch.Name},
	}}
}

func (p *Platform) resolveUser(userID string) any {
	ch, found := p.catalog.channelsByID[userID]
	if !found {
		return nil
	}
	user := gin.H{"id": ch.ID, "bannerImageURL": nil, "followers": gin.H{"totalCount": ch.FollowerCount}}
	if ch.ID != EmptyChannelID {
		user["bannerImageURL"] = p.getImageURL("banners", ch.Art.scene, "1920x480")
	}
	return user
}
