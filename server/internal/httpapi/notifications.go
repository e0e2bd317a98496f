package httpapi

import (
	"github.com/gin-gonic/gin"

	"tallylight/server/api"
)

func (s *Server) OpenNotificationSocket(c *gin.Context) {
	s.serveSocket(c, s.Notifications.ServeSocket)
}

func (s *Server) PutRegistration(c *gin.Context) {
	var body api.Registration
	if !bindJSON(c, &body) {
		return
	}
	writeNoContent(c, s.Notifications.SaveRegistration(c.Request.Context(), getRequestSession(c), body))
}

func (s *Server) DeleteRegistration(c *gin.Context) {
	writeNoContent(c, s.Notifications.DeleteRegistration(c.Request.Context(), getRequestSession(c)))
}

func (s *Server) MuteChannel(c *gin.Context, channelID api.ChannelID) {
	writeNoContent(c, s.Follows.MuteChannel(c.Request.Context(), getAccountID(c), channelID))
}

func (s *Server) UnmuteChannel(c *gin.Context, channelID api.ChannelID) {
	writeNoContent(c, s.Follows.UnmuteChannel(c.Request.Context(), getAccountID(c), channelID))
}
