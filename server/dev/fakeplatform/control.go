package fakeplatform

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
)

type chatRequest struct {
	Login string   `json:"login" binding:"required,lowercase"`
	Lines []string `json:"lines" binding:"required"`
}

type chatRateRequest struct {
	Login             string  `json:"login"             binding:"required,lowercase"`
	MessagesPerSecond float64 `json:"messagesPerSecond" binding:"omitempty,min=0.001,max=10000"`
}

type activationRequest struct {
	UserCode string `json:"userCode" form:"userCode"`
	Login    string `json:"login"    form:"login"`
	// Outcome is empty to authorize the device as Login.
	Outcome string `json:"outcome" form:"outcome" binding:"omitempty,oneof=decline expire"`
}

type revocationRequest struct {
	Login              string `json:"login"`
	KeepsRefreshTokens bool   `json:"keepsRefreshTokens"`
}

type channelsRequest struct {
	Count int `json:"count" binding:"min=1,max=100000"`
}

type followsRequest struct {
	Login     string `json:"login"`
	Count     int    `json:"count"     binding:"min=0,max=100000"`
	LiveCount int    `json:"liveCount" binding:"min=0,ltefield=Count"`
}

type emotesRequest struct {
	ChannelID string `json:"channelId"`
	Count     int    `json:"count"     binding:"min=0,max=100000"`
}

// SetFollowPoller sets the function that POST /control/polls calls.
func (p *Platform) SetFollowPoller(pollFollows func(context.Context) error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.pollFollows = pollFollows
}

func (p *Platform) registerControlRoutes(routes gin.IRoutes) {
	routes.POST("/reset", handleAction(p.Reset))
	routes.PATCH("/settings", p.handleLocked(p.patchSettings))
	routes.POST("/polls", p.runFollowPoll)
	routes.GET("/requests", func(c *gin.Context) { c.JSON(http.StatusOK, p.GetRequestCounts()) })
	routes.DELETE("/requests", handleAction(p.ClearRequestCounts))
	routes.DELETE("/overrides", handleAction(p.ClearOverrides))
	routes.POST("/overrides", handleControl(func(_ *gin.Context, override Override) error {
		p.AddOverride(override)
		return nil
	}))

	routes.PATCH("/channels/:id", handleControl(func(c *gin.Context, patch ChannelPatch) error {
		return p.UpdateChannel(c.Param("id"), patch)
	}))
	routes.POST("/channels", handleControl(func(_ *gin.Context, request channelsRequest) error {
		p.AddLiveChannels(request.Count)
		return nil
	}))
	routes.PUT("/follows", handleControl(func(_ *gin.Context, request followsRequest) error {
		_, err := p.GenerateFollows(request.Login, request.Count, request.LiveCount)
		return err
	}))
	routes.POST("/activations", handleControl(p.applyActivation))
	routes.POST("/revocations", handleControl(p.applyRevocation))

	routes.POST("/chat", handleControl(p.sendToJoinedRoom))
	routes.PUT("/chat-rate", handleControl(func(_ *gin.Context, request chatRateRequest) error {
		p.SetChatRate(request.Login, request.MessagesPerSecond)
		return nil
	}))
	routes.DELETE("/chat-connections", handleAction(p.DropChatConnections))
	routes.POST("/chat-reconnects", handleAction(p.RequestChatReconnect))
	routes.PUT("/7tv-emotes", handleControl(func(_ *gin.Context, request emotesRequest) error {
		return p.GenerateSevenTVEmotes(request.ChannelID, request.Count)
	}))
}

func (p *Platform) applyActivation(_ *gin.Context, request activationRequest) error {
	switch request.Outcome {
	case "decline":
		return p.DeclineCode(request.UserCode)
	case "expire":
		return p.ExpireCode(request.UserCode)
	default:
		return p.ActivateCode(request.UserCode, request.Login)
	}
}

func (p *Platform) applyRevocation(_ *gin.Context, request revocationRequest) error {
	if request.KeepsRefreshTokens {
		return p.ExpireAccessTokens(request.Login)
	}
	return p.RevokeTokens(request.Login)
}

func (p *Platform) sendToJoinedRoom(_ *gin.Context, request chatRequest) error {
	if p.CountChatConnections(request.Login) == 0 {
		return fmt.Errorf("no IRC connection has joined the channel of login %q", request.Login)
	}
	p.SendChatLines(request.Login, request.Lines...)
	return nil
}

func (p *Platform) patchSettings(c *gin.Context) reply {
	patched := p.settings
	if err := bindStrictJSON(c, &patched); err != nil {
		return reply{http.StatusBadRequest, gin.H{"message": err.Error()}}
	}
	p.settings = patched
	return reply{status: http.StatusNoContent}
}

func (p *Platform) runFollowPoll(c *gin.Context) {
	// The poll calls Helix, so it runs without the mutex.
	p.mutex.Lock()
	pollFollows := p.pollFollows
	p.mutex.Unlock()
	err := errors.New("SetFollowPoller has not been called")
	if pollFollows != nil {
		err = pollFollows(c.Request.Context())
	}
	writeOutcome(c, err, http.StatusInternalServerError)
}

func handleAction(action func()) gin.HandlerFunc {
	return func(c *gin.Context) {
		action()
		c.Status(http.StatusNoContent)
	}
}

func handleControl[T any](apply func(*gin.Context, T) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request T
		err := bindStrictJSON(c, &request)
		if err == nil {
			err = apply(c, request)
		}
		writeOutcome(c, err, http.StatusBadRequest)
	}
}

// bindStrictJSON rejects unknown fields, so that a misspelt one fails instead of doing nothing.
func bindStrictJSON(c *gin.Context, request any) error {
	decoder := json.NewDecoder(c.Request.Body)
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(request); err != nil {
		return err
	}
	return binding.Validator.ValidateStruct(request)
}

func writeOutcome(c *gin.Context, err error, failureStatus int) {
	if err != nil {
		c.JSON(failureStatus, gin.H{"message": err.Error()})
		return
	}
	c.Status(http.StatusNoContent)
}
