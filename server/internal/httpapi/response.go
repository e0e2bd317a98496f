package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:       http.StatusBadRequest,
	api.ErrorCodeAuthorizationPending: http.StatusBadRequest,
	api.ErrorCodeSlowDown:             http.StatusBadRequest,
	api.ErrorCodeAccessDenied:         http.StatusBadRequest,
	api.ErrorCodeExpired:              http.StatusBadRequest,
	api.ErrorCodeUnauthorized:         http.StatusUnauthorized,
	api.ErrorCodeSignInExpired:        http.StatusUnauthorized,
	api.ErrorCodeSubscriberOnly:       http.StatusForbidden,
	api.ErrorCodeRegionBlocked:        http.StatusForbidden,
	api.ErrorCodePlaybackRefused:      http.StatusForbidden,
	api.ErrorCodeNotFound:             http.StatusNotFound,
	api.ErrorCodeChannelOffline:       http.StatusNotFound,
	api.ErrorCodeRequestTooLarge:      http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:          http.StatusTooManyRequests,
	api.ErrorCodeInternal:             http.StatusInternalServerError,
	api.ErrorCodeUpstreamUnavailable:  http.StatusBadGateway,
}

// writeResult replies with err, or else with result as JSON.
func writeResult(c *gin.Context, result any, err error) {
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, result)
}

// writeNoContent replies with err, or else with 204.
func writeNoContent(c *gin.Context, err error) {
	if err != nil {
		writeError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// writeError replies with the code of err and records err for logFailures.
func writeError(c *gin.Context, err error) {
	c.Errors = append(c.Errors, &gin.Error{Err: err})
	apiErr := apierror.Classify(err)
	body := api.Error{Code: apiErr.Code, Message: apiErr.Message}
	if apiErr.Code == api.ErrorCodeRateLimited {
		body.ResetAt = &apiErr.ResetAt
		delaySec := max(1, math.Ceil(time.Until(apiErr.ResetAt).Seconds()))
		c.Header("Retry-After", strconv.Itoa(int(delaySec)))
	}
	c.AbortWithStatusJSON(statusByErrorCode[apiErr.Code], body)
}

// bindJSON decodes the request body. When it returns false, it has replied with the error.
func bindJSON(c *gin.Context, body any) bool {
	err := c.ShouldBindJSON(body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		writeError(c, errBodyTooLarge)
	} else if err != nil {
		writeError(c, apierror.New(api.ErrorCodeInvalidRequest, "decode request body: %v", err))
	}
	return err == nil
}

func forbidCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}
