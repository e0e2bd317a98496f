package testserver

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestReplicaServesAfterTheFirstServerStops(t *testing.T) {
	t.Parallel()
	server := Start(t)
	replica := server.StartReplica(t)

	server.Stop()

	replica.Get(t, "/healthz").RequireStatus(t, http.StatusNoContent)
}

func TestValidationRejectsAReplyWithoutARequiredField(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/games", nil)
	response := Response{
		Status: http.StatusOK,
		Header: http.Header{"Content-Type": {"application/json"}},
		Body:   []byte(`{"items":[]}`),
	}

	require.ErrorContains(t, validateResponse(request, response), "nextCursor")
}
