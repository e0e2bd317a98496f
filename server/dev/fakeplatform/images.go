package fakeplatform

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"

	"github.com/gin-gonic/gin"

	"tallylight/server/dev/media"
)

const (
	sizeTemplate      = "{width}x{height}"
	videoSizeTemplate = "%{width}x%{height}"
)

// sizedImagePattern does not match a name whose size template was left unfilled.
var sizedImagePattern = regexp.MustCompile(`^([a-z0-9-]+)-\d+x\d+\.jpg$`)

func registerImageRoutes(routes gin.IRoutes) {
	for _, directory := range []string{"avatars", "banners", "box-art", "thumbnails"} {
		routes.GET("/"+directory+"/:file", func(c *gin.Context) { serveSizedImage(c, directory) })
	}
}

// serveSizedImage sends the same WebP file for every size. Only the URL has Twitch's form.
func serveSizedImage(c *gin.Context, directory string) {
	match := sizedImagePattern.FindStringSubmatch(c.Param("file"))
	if match == nil {
		c.Status(http.StatusNotFound)
		return
	}
	serveImage(c, directory+"/"+match[1]+".webp")
}

func serveImage(c *gin.Context, path string) {
	c.Header("Cache-Control", "max-age=300")
	http.ServeFileFS(c.Writer, c.Request, media.Files, path)
}

// allowMediaOrigins lets a page on any origin load media. As on Twitch, it cannot load live playlists.
func allowMediaOrigins(c *gin.Context) {
	if strings.HasPrefix(c.Request.URL.Path, "/media/") {
		c.Header("Access-Control-Allow-Origin", "*")
	}
}

func (p *Platform) getImageURL(directory, name, size string) string {
	return fmt.Sprintf("%s/media/%s/%s-%s.jpg", p.URL, directory, name, size)
}

func (p *Platform) getAvatarURL(ch *channel) string {
	return p.getImageURL("avatars", ch.Art.String(), "300x300")
}

func (p *Platform) getThumbnailURL(art artwork, size string) string {
	return p.getImageURL("thumbnails", art.String(), size)
}

func (p *Platform) getBoxArtURL(g *game, size string) string {
	return p.getImageURL("box-art", strings.ReplaceAll(strings.ToLower(g.Name), " ", "-"), size)
}
