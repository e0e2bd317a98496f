package httpapi

import (
	"fmt"
	"net"
	"strings"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/time/rate"

	"tallylight/server/internal/apierror"
	"tallylight/server/internal/cache"
	"tallylight/server/internal/socket"
)

const (
	// burstSeconds is how many seconds' worth of requests one client may send at once.
	burstSeconds      = 4
	maxTrackedClients = 100_000
)

// ipv6NetworkMask covers one household, whose devices can use any address within it.
var ipv6NetworkMask = net.CIDRMask(64, 128)

// getClientKey returns the client's IPv4 address or IPv6 network.
func getClientKey(c *gin.Context) string {
	address := net.ParseIP(c.ClientIP())
	if address.To4() == nil {
		address = address.Mask(ipv6NetworkMask)
	}
	return address.String()
}

// limitRequestRate gives each client a token bucket. Playlists are exempt, because a player does not
// wait for a reset time.
func limitRequestRate(requestsPerSecond int) gin.HandlerFunc {
	limiters := cache.NewMap[*rate.Limiter](maxTrackedClients, burstSeconds*time.Second)
	newLimiter := func() *rate.Limiter {
		return rate.NewLimiter(rate.Limit(requestsPerSecond), requestsPerSecond*burstSeconds)
	}
	return func(c *gin.Context) {
		if strings.HasSuffix(c.FullPath(), ".m3u8") {
			return
		}
		if !limiters.GetOrCreate(getClientKey(c), newLimiter).Allow() {
			writeError(c, apierror.NewRateLimited(time.Now().Add(time.Second)))
		}
	}
}

// serveSocket lets a client keep as many sockets open as it may send requests at once.
func (s *Server) serveSocket(c *gin.Context, handle func(*socket.Conn)) {
	clientKey, maxSockets := getClientKey(c), s.Config.RequestsPerSecond*burstSeconds
	if !s.openSockets.addSocket(clientKey, maxSockets) {
		err := apierror.NewRateLimited(time.Now().Add(time.Second))
		err.Message = fmt.Sprintf("the client address already has %d open sockets", maxSockets)
		writeError(c, err)
		return
	}
	isOpen := s.Sockets.Serve(c.Writer, c.Request, func(conn *socket.Conn) {
		defer s.openSockets.removeSocket(clientKey)
		handle(conn)
	})
	if !isOpen {
		s.openSockets.removeSocket(clientKey)
	}
}

// socketCounter counts each client's open sockets. Its zero value is ready to use.
type socketCounter struct {
	mutex            sync.Mutex
	countByClientKey map[string]int
}

// addSocket reports whether the client had fewer than maxSockets.
func (s *socketCounter) addSocket(clientKey string, maxSockets int) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.countByClientKey[clientKey] >= maxSockets {
		return false
	}
	if s.countByClientKey == nil {
		s.countByClientKey = map[string]int{}
	}
	s.countByClientKey[clientKey]++
	return true
}

func (s *socketCounter) removeSocket(clientKey string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.countByClientKey[clientKey]--
	if s.countByClientKey[clientKey] == 0 {
		delete(s.countByClientKey, clientKey)
	}
}
