package upstream

import (
	"context"
	"io"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestClientClosesAConnectionThatStopsAnswering(t *testing.T) {
	for name, requestURL := range map[string]string{
		"during the TLS handshake": "https://upstream.example",
		"during an HTTP/2 session": "http://upstream.example",
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				clientConn, serverConn := net.Pipe()
				defer serverConn.Close()
				require.NoError(t, serverConn.SetReadDeadline(time.Now().Add(30*time.Second)))
				request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, requestURL, nil)
				require.NoError(t, err)

				go func() {
					_, err := Fetch(newPipeClient(clientConn), request)
					assert.ErrorIs(t, err, ErrUnavailable)
				}()

				_, err = io.Copy(io.Discard, serverConn)
				assert.NoError(t, err)
			})
		})
	}
}

// newPipeClient returns the result of NewHTTPClient, speaking HTTP/2 on conn.
func newPipeClient(conn net.Conn) *http.Client {
	client := NewHTTPClient()
	transport := client.Transport.(*http.Transport)
	transport.Proxy = nil
	transport.DialContext = func(context.Context, string, string) (net.Conn, error) { return conn, nil }
	transport.Protocols = new(http.Protocols)
	transport.Protocols.SetHTTP2(true)
	transport.Protocols.SetUnencryptedHTTP2(true)
	return client
}
