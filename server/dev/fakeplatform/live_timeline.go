package fakeplatform

import (
	"slices"
	"time"
)

const (
	segmentDuration = 2 * time.Second
	segmentsPerLoop = int(loopDuration / segmentDuration)
	windowLength    = 15
	prefetchCount   = 2
	// publishDelay is the time from the end of a segment until it is listed.
	publishDelay = 3 * time.Second
	// leadInDuration of video precedes a broadcast, so that its first playlist has a full window.
	leadInDuration = 40 * time.Second

	// An ad is extended to the end of a loop, so that every discontinuity is at a loop's start.
	minAdLength = 15
	// initialPreRollLength is the number of segments in the first playlist of a pre-roll.
	initialPreRollLength = 3
)

// segmentRange holds segment indexes, which count from the start of the lead-in. end is exclusive.
type segmentRange struct {
	start, end int
}

func (r segmentRange) contains(index int) bool { return r.start <= index && index < r.end }

func newAdRange(start int) segmentRange {
	return segmentRange{start, roundUpToLoop(start + minAdLength)}
}

func roundUpToLoop(index int) int {
	return (index + segmentsPerLoop - 1) / segmentsPerLoop * segmentsPerLoop
}

func (b *broadcast) getSegmentTime(index int) time.Time {
	return b.startedAt.Add(time.Duration(index)*segmentDuration - leadInDuration)
}

// countSegments returns the number of segments published so far.
func (b *broadcast) countSegments() int {
	return int((b.getEndTime().Sub(b.getSegmentTime(0)) - publishDelay) / segmentDuration)
}

func (b *broadcast) startAdBreak() {
	b.adBreaks = append(b.adBreaks, newAdRange(roundUpToLoop(b.countSegments()+prefetchCount)))
}

// liveSession is the view of a broadcast that one usher reply gives.
type liveSession struct {
	broadcast   *broadcast
	scene       string
	createdAt   time.Time
	hasPrefetch bool
	// preRoll starts at media sequence 0. It is the zero range without a pre-roll.
	preRoll segmentRange
}

func newLiveSession(ch *channel, hasPrefetch bool) liveSession {
	session := liveSession{broadcast: ch.broadcast, scene: ch.Art.scene, createdAt: time.Now(), hasPrefetch: hasPrefetch}
	if ch.hasPreRoll {
		session.preRoll = newAdRange(ch.broadcast.countSegments() - initialPreRollLength)
	}
	return session
}

func (s liveSession) listAds() []segmentRange {
	return slices.Concat([]segmentRange{s.preRoll}, s.broadcast.adBreaks)
}

func (s liveSession) isAd(index int) bool {
	return slices.ContainsFunc(s.listAds(), func(ad segmentRange) bool { return ad.contains(index) })
}

// getWindow returns the listed segments. Once an ad is listed, the start stands still until the
// whole ad can leave at once.
func (s liveSession) getWindow() segmentRange {
	end := s.broadcast.countSegments()
	start := end - windowLength
	for _, ad := range s.listAds() {
		if ad.start < end && end-windowLength < ad.end {
			start = min(start, ad.start-windowLength)
		}
	}
	return segmentRange{max(start, s.preRoll.start), end}
}
