package httpapi

import (
	"github.com/gin-gonic/gin"

	"tallylight/server/api"
)

func (s *Server) CreateDeviceCode(c *gin.Context) {
	deviceCode, err := s.Auth.CreateDeviceCode(c.Request.Context())
	writeResult(c, deviceCode, err)
}

func (s *Server) ExchangeDeviceCode(c *gin.Context) {
	var body api.TokenRequest
	if !bindJSON(c, &body) {
		return
	}
	signIn, err := s.Auth.ExchangeDeviceCode(c.Request.Context(), body.DeviceCode)
	writeResult(c, signIn, err)
}

func (s *Server) RefreshAccessToken(c *gin.Context) {
	var body api.RefreshRequest
	if !bindJSON(c, &body) {
		return
	}
	accessToken, err := s.Auth.RefreshAccessToken(c.Request.Context(), body.RefreshToken)
	writeResult(c, accessToken, err)
}

func (s *Server) GetSession(c *gin.Context) {
	user, err := s.Auth.GetUser(c.Request.Context(), getAccountID(c))
	writeResult(c, user, err)
}

func (s *Server) DeleteSession(c *gin.Context) {
	writeNoContent(c, s.Auth.DeleteSession(c.Request.Context(), getRequestSession(c)))
}

func (s *Server) DeleteAccount(c *gin.Context) {
	writeNoContent(c, s.Auth.DeleteAccount(c.Request.Context(), getAccountID(c)))
}
