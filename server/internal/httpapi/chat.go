package httpapi

import (
	"github.com/gin-gonic/gin"

	"tallylight/server/api"
)

func (s *Server) OpenChatSocket(c *gin.Context) {
	s.serveSocket(c, s.Chat.ServeSocket)
}

func (s *Server) ListReplayMessages(c *gin.Context, videoID api.VideoID, params api.ListReplayMessagesParams) {
	page, err := s.Replay.ListMessages(c.Request.Context(), videoID, params.From)
	writeResult(c, page, err)
}

func (s *Server) ListEmotes(c *gin.Context, params api.ListEmotesParams) {
	list, err := s.Emotes.ListEmotes(c.Request.Context(), params.Channel)
	writeResult(c, list, err)
}
