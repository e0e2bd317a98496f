package fakeplatform

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

const (
	commentsPerPage = 59
	commentInterval = 800 * time.Millisecond

	commentRequestsPerSecond = 10
	commentRequestBurst      = 100
	// One comment in deletedCommenterPeriod comes from a deleted user.
	deletedCommenterPeriod = 97
)

func (p *Platform) resolveComments(videoID string, offsetSec int) (any, error) {
	v, found := p.catalog.videosByID[videoID]
	if !found {
		return nil, nil
	}
	offset := time.Duration(offsetSec) * time.Second
	if offset < 0 || offset > v.getDuration() {
		return gin.H{"comments": nil}, errors.New("service error")
	}
	// Past the rate limit, the reply is that of a video without chat.
	commentCount := 0
	if p.commentLimiter.Allow() {
		commentCount = int(v.getDuration() / commentInterval)
	}
	start := int((offset + commentInterval - 1) / commentInterval)
	end := min(start+commentsPerPage, commentCount)
	edges := []gin.H{}
	for index := start; index < end; index++ {
		if message := getScriptMessage(v.art.scene, index); message.text != "" {
			edges = append(edges, gin.H{"node": formatComment(v, index, message)})
		}
	}
	return gin.H{"comments": gin.H{"edges": edges, "pageInfo": gin.H{"hasNextPage": end < commentCount}}}, nil
}

func formatComment(v *video, index int, message chatMessage) gin.H {
	offset, sender := time.Duration(index)*commentInterval, message.sender
	comment := gin.H{
		"id":                   fmt.Sprintf("%s-%d", v.id, index),
		"createdAt":            formatTime(v.broadcast.startedAt.Add(offset)),
		"contentOffsetSeconds": int(offset.Seconds()),
		"commenter":            gin.H{"id": sender.id, "login": sender.Login, "displayName": sender.Name},
		"message": gin.H{
			"userColor": lo.EmptyableToPtr(sender.Color),
			// Twitch sends a badge with empty fields for some users who have none.
			"userBadges": formatEach(lo.CoalesceSliceOrEmpty(sender.Badges, []string{""}), formatCommentBadge),
			"fragments":  formatFragments(message.text),
		},
	}
	if (index+1)%deletedCommenterPeriod == 0 {
		comment["commenter"] = nil
	}
	return comment
}

func formatCommentBadge(badge string) gin.H {
	setID, version, _ := strings.Cut(badge, "/")
	return gin.H{"setID": setID, "version": version}
}

func formatFragments(text string) []gin.H {
	codePoints, position := []rune(text), 0
	var fragments []gin.H
	appendUntil := func(end int, emote any) {
		if end > position {
			fragments = append(fragments, gin.H{"text": string(codePoints[position:end]), "emote": emote})
		}
		position = end
	}
	for _, found := range findEmoteRanges(text) {
		appendUntil(found.start, nil)
		appendUntil(found.end, gin.H{"emoteID": found.emoteID})
	}
	appendUntil(len(codePoints), nil)
	return fragments
}
