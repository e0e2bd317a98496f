package fakeplatform

import (
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

func (p *Platform) findChannels(ids, logins []string) []*channel {
	logins = lo.Map(logins, func(login string, _ int) string { return strings.ToLower(login) })
	return lo.Union(findAll(p.catalog.channelsByID, ids), findAll(p.catalog.channelsByLogin, logins))
}

func (p *Platform) listStreams(request helixRequest) reply {
	channels := p.catalog.Channels
	if _, valueCount := request.countValues("user_id", "user_login"); valueCount > 0 {
		channels = p.findChannels(request.QueryArray("user_id"), request.QueryArray("user_login"))
		sortByViewers(channels)
	}
	channels = lo.Filter(channels, func(ch *channel, _ int) bool {
		return ch.isLive() && request.matchesFilter("game_id", ch.GameID) && request.matchesFilter("language", ch.Language)
	})
	return pagedList[*channel]{items: channels, format: p.formatStream}.getPage(request)
}

func (p *Platform) listFollowedStreams(request helixRequest) reply {
	channels := request.user.listLiveFollows()
	sortByViewers(channels)
	return pagedList[*channel]{items: channels, format: p.formatStream, pageSize: maxPageSize}.getPage(request)
}

func (p *Platform) formatStream(ch *channel) gin.H {
	return gin.H{
		"id":            ch.broadcast.id,
		"user_id":       ch.ID,
		"user_login":    ch.Login,
		"user_name":     ch.Name,
		"game_id":       ch.GameID,
		"game_name":     p.catalog.getGameName(ch),
		"type":          "live",
		"title":         ch.Title,
		"viewer_count":  ch.ViewerCount,
		"started_at":    formatTime(ch.broadcast.startedAt),
		"language":      ch.Language,
		"thumbnail_url": p.getThumbnailURL(ch.Art, sizeTemplate),
		"tags":          []string{},
		"tag_ids":       []string{},
		"is_mature":     false,
	}
}

func listFollowedChannels(request helixRequest) reply {
	follows := request.user.follows
	if channelID := request.Query("broadcaster_id"); channelID != "" {
		follows = lo.Filter(follows, func(f follow, _ int) bool { return f.channel.ID == channelID })
	}
	return pagedList[follow]{items: follows, format: formatFollow, hasTotal: true}.getPage(request)
}

func formatFollow(f follow) gin.H {
	return gin.H{
		"broadcaster_id":    f.channel.ID,
		"broadcaster_login": f.channel.Login,
		"broadcaster_name":  f.channel.Name,
		"followed_at":       formatTime(f.followedAt),
	}
}

func (p *Platform) listChannels(request helixRequest) reply {
	ids := request.QueryArray("broadcaster_id")
	return newOKReply(gin.H{"data": formatEach(findAll(p.catalog.channelsByID, ids), p.formatChannel)})
}

func (p *Platform) formatChannel(ch *channel) gin.H {
	return gin.H{
		"broadcaster_id":                ch.ID,
		"broadcaster_login":             ch.Login,
		"broadcaster_name":              ch.Name,
		"broadcaster_language":          ch.Language,
		"game_id":                       ch.GameID,
		"game_name":                     p.catalog.getGameName(ch),
		"title":                         ch.Title,
		"delay":                         0,
		"tags":                          []string{},
		"content_classification_labels": []string{},
		"is_branded_content":            false,
	}
}

func (p *Platform) listUsers(request helixRequest) reply {
	if err := validateValues("id", request.QueryArray("id"), userIDPattern); err != nil {
		return newAPIError(http.StatusBadRequest, "%v", err)
	}
	users := p.findChannels(request.QueryArray("id"), request.QueryArray("login"))
	switch _, valueCount := request.countValues("id", "login"); {
	case valueCount == 0 && request.user != nil:
		users = []*channel{request.user}
	case valueCount == 0 || valueCount > maxPageSize:
		return newAPIError(http.StatusBadRequest, "id and login must have from 1 to %d values in total", maxPageSize)
	}
	return newOKReply(gin.H{"data": formatEach(users, func(user *channel) gin.H {
		formatted := p.formatUser(user)
		if user == request.user && slices.Contains(request.scopes, emailScope) {
			formatted["email"] = user.Login + "@example.com"
		}
		return formatted
	})})
}

func (p *Platform) formatUser(user *channel) gin.H {
	return gin.H{
		"id":                user.ID,
		"login":             user.Login,
		"display_name":      user.Name,
		"type":              "",
		"broadcaster_type":  lo.Ternary(user.isPartner(), "partner", ""),
		"description":       user.Description,
		"profile_image_url": p.getAvatarURL(user),
		"offline_image_url": p.getThumbnailURL(user.Art, "1920x1080"),
		"view_count":        0,
		"created_at":        formatTime(p.startedAt.Add(-deriveValue(user.ID+"age", 500*day, 3000*day))),
	}
}

func (p *Platform) searchChannels(request helixRequest) reply {
	query := strings.ToLower(request.Query("query"))
	// Helix matches the phrase "pixel pia" to pixelpia and pixel_pia.
	hasPrefix := func(name string) bool {
		return lo.SomeBy([]string{" ", "", "_"}, func(separator string) bool {
			return strings.HasPrefix(strings.ToLower(name), strings.ReplaceAll(query, " ", separator))
		})
	}
	channels := lo.Filter(p.catalog.Channels, func(ch *channel, _ int) bool {
		matchesName := hasPrefix(ch.Login) || hasPrefix(ch.Name)
		if request.Query("live_only") == "true" {
			return ch.isLive() && (matchesName || hasPrefix(p.catalog.getGameName(ch)))
		}
		return matchesName
	})
	return pagedList[*channel]{items: channels, format: p.formatSearchResult}.getPage(request)
}

func (p *Platform) formatSearchResult(ch *channel) gin.H {
	startedAt := ""
	if ch.isLive() {
		startedAt = formatTime(ch.broadcast.startedAt)
	}
	return gin.H{
		"id":                   ch.ID,
		"broadcaster_login":    ch.Login,
		"display_name":         ch.Name,
		"broadcaster_language": ch.Language,
		"game_id":              ch.GameID,
		"game_name":            p.catalog.getGameName(ch),
		"is_live":              ch.isLive(),
		"tags":                 []string{},
		"tag_ids":              []string{},
		"thumbnail_url":        p.getAvatarURL(ch),
		"title":                ch.Title,
		"started_at":           startedAt,
	}
}
