package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tallylight/server/api"
)

func (s *Server) GetHealth(c *gin.Context) {
	writeNoContent(c, s.Database.Ping(c.Request.Context()))
}

func (s *Server) GetAppVersion(c *gin.Context) {
	release := s.Config.Release
	c.JSON(http.StatusOK, api.AppVersion{
		LatestVersion: release.LatestVersion,
		DownloadURL:   release.DownloadURL,
		ReleaseNotes:  release.Notes,
	})
}
