package httpapi

import (
	"crypto/rand"
	"mime"
	"net/http"
	"path"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/phoneinput"
	"tallylight/server/internal/socket"
)

const (
	// phoneKeyCookie identifies a phone's browser across reloads and reconnects.
	phoneKeyCookie = "phone_key"

	phonePagePolicy = "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; " +
		"connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)

func (s *Server) OpenPhoneInputSocket(c *gin.Context, params api.OpenPhoneInputSocketParams) {
	if !params.Field.Valid() {
		writeError(c, apierror.New(api.ErrorCodeInvalidRequest, "field must be search or chat, but is %q", params.Field))
		return
	}
	s.serveSocket(c, func(conn *socket.Conn) {
		s.PhoneInput.ServeTV(conn, params.Field, lo.FromPtr(params.Language))
	})
}

func (s *Server) GetPhonePage(c *gin.Context, linkID string, params api.GetPhonePageParams) {
	page, err := s.PhoneInput.RenderPage(c.Request.Context(), linkID, lo.FromPtr(params.Language))
	if err != nil {
		writeError(c, err)
		return
	}
	if _, err := c.Cookie(phoneKeyCookie); err != nil && !page.HasEnded {
		c.SetCookieData(&http.Cookie{
			Name:     phoneKeyCookie,
			Value:    rand.Text(),
			HttpOnly: true,
			Secure:   strings.HasPrefix(s.Config.PublicURL, "https:"),
			// Strict would omit the cookie when the camera app opens the link a second time.
			SameSite: http.SameSiteLaxMode,
		})
	}
	writePhoneContent(c, lo.Ternary(page.HasEnded, http.StatusNotFound, http.StatusOK), ".html", page.HTML)
}

func (s *Server) GetPhoneAsset(c *gin.Context, fileName string) {
	content, err := phoneinput.ReadAsset(fileName)
	if err != nil {
		writeError(c, err)
		return
	}
	writePhoneContent(c, http.StatusOK, path.Ext(fileName), content)
}

func (s *Server) OpenPhonePageSocket(c *gin.Context, linkID string) {
	phoneKey, err := c.Cookie(phoneKeyCookie)
	if err != nil {
		writeError(c, apierror.New(api.ErrorCodeInvalidRequest, "cookie %s is missing", phoneKeyCookie))
		return
	}
	s.serveSocket(c, func(conn *socket.Conn) {
		s.PhoneInput.ServePhone(conn, linkID, phoneKey)
	})
}

// writePhoneContent keeps the page's URL, which is a secret, away from caches and other sites.
func writePhoneContent(c *gin.Context, status int, extension string, content []byte) {
	c.Header("Content-Security-Policy", phonePagePolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Content-Type-Options", "nosniff")
	forbidCaching(c)
	c.Data(status, mime.TypeByExtension(extension), content)
}
