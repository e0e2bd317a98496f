package fakeplatform

import (
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

func (p *Platform) listGames(request helixRequest) reply {
	if _, valueCount := request.countValues("id", "name", "igdb_id"); valueCount == 0 || valueCount > maxPageSize {
		return newAPIError(http.StatusBadRequest, "id, name and igdb_id must have from 1 to %d values", maxPageSize)
	}
	games := lo.Filter(p.catalog.Games, func(g *game, _ int) bool {
		return slices.Contains(request.QueryArray("id"), g.ID) || slices.Contains(request.QueryArray("name"), g.Name)
	})
	return newOKReply(gin.H{"data": formatEach(games, p.formatGame)})
}

func (p *Platform) listTopGames(request helixRequest) reply {
	viewersByGameID := map[string]int{}
	for _, ch := range p.catalog.Channels {
		if ch.isLive() {
			viewersByGameID[ch.GameID] += ch.ViewerCount
		}
	}
	games := slices.SortedStableFunc(slices.Values(p.catalog.Games), func(a, b *game) int {
		return viewersByGameID[b.ID] - viewersByGameID[a.ID]
	})
	return pagedList[*game]{items: games, format: p.formatGame}.getPage(request)
}

func (p *Platform) formatGame(g *game) gin.H {
	return gin.H{"id": g.ID, "name": g.Name, "box_art_url": p.getBoxArtURL(g, sizeTemplate), "igdb_id": ""}
}

func (p *Platform) searchCategories(request helixRequest) reply {
	words := strings.Fields(strings.ToLower(request.Query("query")))
	games := lo.Filter(p.catalog.Games, func(g *game, _ int) bool {
		return lo.EveryBy(words, func(word string) bool { return strings.Contains(strings.ToLower(g.Name), word) })
	})
	formatCategory := func(g *game) gin.H {
		return gin.H{"id": g.ID, "name": g.Name, "box_art_url": p.getBoxArtURL(g, "52x72")}
	}
	return pagedList[*game]{items: games, format: formatCategory}.getPage(request)
}
