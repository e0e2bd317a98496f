package playback_test

import (
	"testing"

	"tallylight/server/dev/testserver"
)

func TestMain(m *testing.M) {
	testserver.RunTests(m)
}
