package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/playback"
)

func (s *Server) CreatePlayback(c *gin.Context) {
	var request api.PlaybackRequest
	if !bindJSON(c, &request) {
		return
	}
	result, err := s.Playback.CreatePlayback(c.Request.Context(), request)
	writeResult(c, result, err)
}

func (s *Server) GetPlayback(c *gin.Context, playbackID string) {
	forbidCaching(c)
	result, err := s.Playback.GetPlayback(c.Request.Context(), playbackID)
	writeResult(c, result, err)
}

func (s *Server) GetLiveEdge(c *gin.Context, playbackID string) {
	forbidCaching(c)
	result, err := s.Playback.GetLiveEdge(c.Request.Context(), playbackID)
	writeResult(c, result, err)
}

func (s *Server) GetMultivariantPlaylist(c *gin.Context, playbackID string, params api.GetMultivariantPlaylistParams) {
	selection := playback.Selection{Quality: params.Quality, MaxHeight: params.MaxHeight}
	lowLatency := lo.FromPtr(params.LowLatency)
	playlist, err := s.Playback.GetMultivariantPlaylist(c.Request.Context(), playbackID, selection, lowLatency)
	writePlaylist(c, playlist, err)
}

func (s *Server) GetMediaPlaylist(c *gin.Context, playbackID string, index int, params api.GetMediaPlaylistParams) {
	playlist, err := s.Playback.GetMediaPlaylist(c.Request.Context(), playbackID, index, lo.FromPtr(params.LowLatency))
	writePlaylist(c, playlist, err)
}

func (s *Server) GetClipFile(c *gin.Context, playbackID string, params api.GetClipFileParams) {
	selection := playback.Selection{Quality: params.Quality, MaxHeight: params.MaxHeight}
	clipURL, err := s.Playback.GetClipURL(c.Request.Context(), playbackID, selection)
	if err != nil {
		writeError(c, err)
		return
	}
	c.Redirect(http.StatusFound, clipURL)
}

func writePlaylist(c *gin.Context, playlist []byte, err error) {
	forbidCaching(c)
	if err != nil {
		writeError(c, err)
		return
	}
	c.Data(http.StatusOK, "application/vnd.apple.mpegurl", playlist)
}
