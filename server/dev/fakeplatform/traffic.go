package fakeplatform

import (
	"bytes"
	"cmp"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
)

// Override changes the reply to matching requests. Without Status and Body, the normal reply is sent.
type Override struct {
	PathPrefix string `json:"pathPrefix" binding:"startswith=/"`
	// RequestContains also requires a text in the raw query or the body, such as a GQL field.
	RequestContains string `json:"requestContains"`
	// Status defaults to 200 when Body is set.
	Status  int               `json:"status"  binding:"omitempty,min=200,max=599"`
	Headers map[string]string `json:"headers"`
	Body    string            `json:"body"`
	DelayMs int               `json:"delayMs" binding:"min=0"`
	// TruncateBody closes the connection after half of the body.
	TruncateBody bool `json:"truncateBody"`
	// Count is the number of requests to change. With 0, there is no limit.
	Count int `json:"count" binding:"min=0"`
}

// traffic counts requests and applies overrides.
type traffic struct {
	mutex        sync.Mutex
	overrides    []*Override
	countsByPath map[string]int
}

// AddOverride adds an override. When several match a request, the oldest applies.
func (p *Platform) AddOverride(override Override) {
	p.traffic.mutex.Lock()
	defer p.traffic.mutex.Unlock()
	p.traffic.overrides = append(p.traffic.overrides, &override)
}

// ClearOverrides removes every override.
func (p *Platform) ClearOverrides() {
	p.traffic.mutex.Lock()
	defer p.traffic.mutex.Unlock()
	p.traffic.overrides = nil
}

// GetRequestCounts returns the number of requests received, by path.
func (p *Platform) GetRequestCounts() map[string]int {
	p.traffic.mutex.Lock()
	defer p.traffic.mutex.Unlock()
	return maps.Clone(p.traffic.countsByPath)
}

// CountRequests returns the number of requests received whose path starts with pathPrefix.
func (p *Platform) CountRequests(pathPrefix string) int {
	total := 0
	for path, count := range p.GetRequestCounts() {
		if strings.HasPrefix(path, pathPrefix) {
			total += count
		}
	}
	return total
}

// ClearRequestCounts sets every request count to 0.
func (p *Platform) ClearRequestCounts() {
	p.traffic.mutex.Lock()
	defer p.traffic.mutex.Unlock()
	p.traffic.countsByPath = map[string]int{}
}

func (t *traffic) countRequest(path string) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.countsByPath[path]++
}

func (t *traffic) interceptRequest(c *gin.Context) {
	body, err := c.GetRawData()
	if err != nil {
		c.AbortWithStatus(http.StatusBadRequest)
		return
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	override, found := t.consumeOverride(c.Request.URL.Path, c.Request.URL.RawQuery+"\n"+string(body))
	// A test that sees the count may clear the overrides, so the override is taken first.
	t.countRequest(c.Request.URL.Path)
	if found {
		applyOverride(c, override)
	}
}

func (t *traffic) consumeOverride(path, content string) (Override, bool) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	for index, override := range t.overrides {
		if !strings.HasPrefix(path, override.PathPrefix) || !strings.Contains(content, override.RequestContains) {
			continue
		}
		if override.Count == 1 {
			t.overrides = slices.Delete(t.overrides, index, index+1)
		}
		override.Count = max(0, override.Count-1)
		return *override, true
	}
	return Override{}, false
}

func applyOverride(c *gin.Context, override Override) {
	select {
	case <-time.After(time.Duration(override.DelayMs) * time.Millisecond):
	case <-c.Request.Context().Done():
		c.Abort()
		return
	}
	for name, value := range override.Headers {
		c.Header(name, value)
	}
	if override.TruncateBody {
		writer := &bufferedWriter{ResponseWriter: c.Writer}
		c.Writer = writer
		defer writer.writeFirstHalf()
	}
	if override.Status == 0 && override.Body == "" {
		c.Next()
		return
	}
	body := []byte(override.Body)
	contentType := http.DetectContentType(body)
	if json.Valid(body) {
		contentType = gin.MIMEJSON
	}
	c.Data(cmp.Or(override.Status, http.StatusOK), contentType, body)
	c.Abort()
}

type bufferedWriter struct {
	gin.ResponseWriter
	body bytes.Buffer
}

func (w *bufferedWriter) Write(data []byte) (int, error) { return w.body.Write(data) }

// writeFirstHalf declares the full length, so that net/http closes the connection after the handler.
func (w *bufferedWriter) writeFirstHalf() {
	w.Header().Set("Content-Length", strconv.Itoa(w.body.Len()))
	// A write error also leaves the client with an incomplete body.
	_, _ = w.ResponseWriter.Write(w.body.Bytes()[:w.body.Len()/2])
}
