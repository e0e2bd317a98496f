package httpapi

import (
	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"tallylight/server/api"
)

func (s *Server) ListFollowedStreams(c *gin.Context) {
	page, err := s.Follows.GetOverview(c.Request.Context(), getAccountID(c))
	writeResult(c, page, err)
}

func (s *Server) GetFollowIDs(c *gin.Context) {
	ids, err := s.Follows.GetIDs(c.Request.Context(), getAccountID(c))
	writeResult(c, ids, err)
}

func (s *Server) ListFollowedVideos(c *gin.Context, params api.ListFollowedVideosParams) {
	page, err := s.Follows.ListVideos(c.Request.Context(), getAccountID(c), lo.FromPtr(params.Cursor))
	writeResult(c, page, err)
}

func (s *Server) ListFollowedChannels(c *gin.Context, params api.ListFollowedChannelsParams) {
	page, err := s.Follows.ListChannels(c.Request.Context(), getAccountID(c), lo.FromPtr(params.Cursor))
	writeResult(c, page, err)
}

func (s *Server) FollowChannel(c *gin.Context, channelID api.ChannelID) {
	writeNoContent(c, s.Follows.FollowChannel(c.Request.Context(), getAccountID(c), channelID))
}

func (s *Server) UnfollowChannel(c *gin.Context, channelID api.ChannelID) {
	writeNoContent(c, s.Follows.UnfollowChannel(c.Request.Context(), getAccountID(c), channelID))
}

func (s *Server) FollowGame(c *gin.Context, gameID api.GameID) {
	writeNoContent(c, s.Follows.FollowGame(c.Request.Context(), getAccountID(c), gameID))
}

func (s *Server) UnfollowGame(c *gin.Context, gameID api.GameID) {
	writeNoContent(c, s.Follows.UnfollowGame(c.Request.Context(), getAccountID(c), gameID))
}
