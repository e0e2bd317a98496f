package httpapi

import (
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/golang-jwt/jwt/v5/request"
	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/auth"
)

const sessionKey = "session"

type route struct {
	method string
	// path is in Gin's syntax.
	path string
}

// getSecuredRoutes returns the operations of openapi.yaml that have a security requirement.
var getSecuredRoutes = sync.OnceValue(func() map[route]bool {
	spec := lo.Must(openapi3.NewLoader().LoadFromData(api.Spec))
	toGinSyntax := strings.NewReplacer("{", ":", "}", "")
	isSecured := map[route]bool{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			isSecured[route{method, toGinSyntax.Replace(path)}] = len(lo.FromPtrOr(operation.Security, spec.Security)) > 0
		}
	}
	return isSecured
})

// requireBearerToken authenticates the requests to secured routes.
func requireBearerToken(service *auth.Service) gin.HandlerFunc {
	isSecured := getSecuredRoutes()
	return func(c *gin.Context) {
		if !isSecured[route{c.Request.Method, c.FullPath()}] {
			return
		}
		// One device's HTTP cache serves all of its accounts.
		forbidCaching(c)
		accessToken, err := request.BearerExtractor{}.ExtractToken(c.Request)
		if err != nil {
			writeError(c, apierror.New(api.ErrorCodeUnauthorized, "the Authorization header has no bearer token"))
			return
		}
		session, err := service.Authenticate(c.Request.Context(), accessToken)
		if err != nil {
			writeError(c, err)
			return
		}
		c.Set(sessionKey, session)
	}
}

// getRequestSession panics on a route that openapi.yaml does not secure.
func getRequestSession(c *gin.Context) auth.Session {
	return c.MustGet(sessionKey).(auth.Session)
}

func getAccountID(c *gin.Context) string {
	return getRequestSession(c).AccountID
}
