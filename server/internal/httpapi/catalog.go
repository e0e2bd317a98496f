package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"tallylight/server/api"
)

func (s *Server) ListLiveStreams(c *gin.Context, params api.ListLiveStreamsParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.ListLiveStreams(ctx, lo.FromPtr(params.Language), lo.FromPtr(params.Cursor))
	})
}

func (s *Server) GetFeatured(c *gin.Context, params api.GetFeaturedParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.GetFeatured(ctx, lo.FromPtr(params.Language))
	})
}

func (s *Server) ListGames(c *gin.Context, params api.ListGamesParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.ListGames(ctx, lo.FromPtr(params.Cursor))
	})
}

func (s *Server) GetGame(c *gin.Context, gameID string, params api.GetGameParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.GetGame(ctx, gameID, lo.FromPtr(params.Language))
	})
}

func (s *Server) ListGameStreams(c *gin.Context, gameID string, params api.ListGameStreamsParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.ListGameStreams(ctx, gameID, lo.FromPtr(params.Language), lo.FromPtr(params.Cursor))
	})
}

func (s *Server) ListGameClips(c *gin.Context, gameID string, params api.ListGameClipsParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.ListGameClips(ctx, gameID, params.Period, lo.FromPtr(params.Cursor))
	})
}

func (s *Server) GetChannel(c *gin.Context, channelID string) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.GetChannel(ctx, channelID)
	})
}

func (s *Server) GetChannelLive(c *gin.Context, channelID string) {
	page, err := s.Catalog.GetChannelLive(c.Request.Context(), channelID)
	writeResult(c, page, err)
}

func (s *Server) ListChannelVideos(c *gin.Context, channelID string, params api.ListChannelVideosParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.ListChannelVideos(ctx, channelID, params.Type, lo.FromPtr(params.Cursor))
	})
}

func (s *Server) ListChannelClips(c *gin.Context, channelID string, params api.ListChannelClipsParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.ListChannelClips(ctx, channelID, lo.FromPtr(params.Cursor))
	})
}

func (s *Server) SearchCatalog(c *gin.Context, params api.SearchCatalogParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.Search(ctx, params.Q)
	})
}

func (s *Server) SearchStreams(c *gin.Context, params api.SearchStreamsParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.SearchStreams(ctx, params.Q, lo.FromPtr(params.Cursor))
	})
}

func (s *Server) SearchChannels(c *gin.Context, params api.SearchChannelsParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.SearchChannels(ctx, params.Q, lo.FromPtr(params.Cursor))
	})
}

func (s *Server) SearchGames(c *gin.Context, params api.SearchGamesParams) {
	s.CatalogReplies.writeResult(c, func(ctx context.Context) (any, error) {
		return s.Catalog.SearchGames(ctx, params.Q, lo.FromPtr(params.Cursor))
	})
}
