package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallylight/server/api"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/config"
)

func TestAppVersionDescribesTheConfiguredRelease(t *testing.T) {
	t.Parallel()
	expected := api.AppVersion{LatestVersion: "1.2.0", DownloadURL: "https://tv.example/get", ReleaseNotes: "Faster chat"}
	server := testserver.Start(t, func(cfg *config.Config) {
		cfg.Release = config.Release{LatestVersion: "1.2.0", DownloadURL: "https://tv.example/get", Notes: "Faster chat"}
	})

	assert.Equal(t, expected, testserver.Decode[api.AppVersion](t, server.Get(t, versionPath)))
}

func TestHealthFailsWithoutDetailDuringADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.DisconnectDatabase(t)

	actual := server.Get(t, "/healthz").RequireError(t, http.StatusInternalServerError, api.ErrorCodeInternal)

	assert.Equal(t, "internal server error", actual.Message)
}

func TestHealthRecoversAfterADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	restoreDatabase := server.DisconnectDatabase(t)

	restoreDatabase()

	server.Get(t, "/healthz").RequireStatus(t, http.StatusNoContent)
}
