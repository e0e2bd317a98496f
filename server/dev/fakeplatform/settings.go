package fakeplatform

import "time"

// settings are the behaviours of the platform that a test can change.
type settings struct {
	DeviceCodeIntervalSec  int  `json:"deviceCodeIntervalSec"  binding:"min=0"`
	AccessTokenLifetimeSec int  `json:"accessTokenLifetimeSec" binding:"min=1"`
	HasPageOverlap         bool `json:"hasPageOverlap"`
	EmbedsSevenTVSet       bool `json:"embedsSevenTvSet"`
}

var defaultSettings = settings{DeviceCodeIntervalSec: 5, AccessTokenLifetimeSec: 14820}

// SetDeviceCodeInterval sets the minimum time between two polls of a new device code, in whole
// seconds. With 0, no poll gets slow_down.
func (p *Platform) SetDeviceCodeInterval(interval time.Duration) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.settings.DeviceCodeIntervalSec = int(interval.Seconds())
}

// SetAccessTokenLifetime sets the lifetime of new user access tokens, in whole seconds.
func (p *Platform) SetAccessTokenLifetime(lifetime time.Duration) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.settings.AccessTokenLifetimeSec = int(lifetime.Seconds())
}

// SetPageOverlap makes each Helix page start with the last item of the previous page, as happens
// on Twitch when a list changes between two requests.
func (p *Platform) SetPageOverlap(hasOverlap bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.settings.HasPageOverlap = hasOverlap
}
