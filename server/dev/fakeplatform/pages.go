package fakeplatform

import (
	"embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

// maxListedChannels keeps the control page short after channels have been generated.
const maxListedChannels = 60

//go:embed pages
var pageFiles embed.FS

var pageTemplates = template.Must(template.ParseFS(pageFiles, "pages/*"))

// channelView is a copy of what a page shows of a channel.
type channelView struct {
	ID, Login, Name, AvatarURL, Title, GameID string
	IsLive                                    bool
	FollowCount                               int
	Followers                                 []string
}

func (p *Platform) registerPages(router *gin.Engine) {
	router.SetHTMLTemplate(pageTemplates)
	router.GET("/control", func(c *gin.Context) { p.renderPage(c, http.StatusOK, "control.gohtml", nil) })
	router.GET("/activate", func(c *gin.Context) {
		p.renderPage(c, http.StatusOK, "activate.gohtml", gin.H{"UserCode": c.Query("device-code")})
	})
	router.POST("/activate", p.submitActivation)
}

func (p *Platform) submitActivation(c *gin.Context) {
	var request activationRequest
	err := c.ShouldBind(&request)
	if err == nil {
		err = p.applyActivation(c, request)
	}
	if err != nil {
		p.renderPage(c, http.StatusBadRequest, "activate.gohtml", gin.H{"UserCode": request.UserCode, "HasFailed": true})
		return
	}
	p.renderPage(c, http.StatusOK, "activate.gohtml", gin.H{"Completed": request})
}

func (p *Platform) renderPage(c *gin.Context, status int, name string, values gin.H) {
	c.HTML(status, name, lo.Assign(p.buildCatalogView(), values))
}

func (p *Platform) buildCatalogView() gin.H {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return gin.H{
		"Accounts": lo.Map(p.catalog.Accounts, p.buildChannelView),
		"Channels": lo.Map(lo.Slice(p.catalog.Channels, 0, maxListedChannels), p.buildChannelView),
		"Games":    p.catalog.Games,
	}
}

func (p *Platform) buildChannelView(ch *channel, _ int) channelView {
	return channelView{
		ID: ch.ID, Login: ch.Login, Name: ch.Name, AvatarURL: p.getAvatarURL(ch),
		Title: ch.Title, GameID: ch.GameID, IsLive: ch.isLive(), FollowCount: len(ch.follows),
		Followers: lo.FilterMap(p.catalog.Accounts, func(account *channel, _ int) (string, bool) {
			return account.Login, account.isFollowing(ch)
		}),
	}
}
