package fakeplatform

import (
	"slices"
	"strconv"
	"time"

	"github.com/samber/lo"
)

const firstGeneratedID = 7_000_000

// Account is a generated user with a valid token pair.
type Account struct {
	ID           string
	Login        string
	AccessToken  string
	RefreshToken string
	ExpiresAt    time.Time
	Scopes       []string
}

// AddLiveChannels adds count generated live channels, and returns their ids. They have fewer
// viewers than any channel of the data file.
func (p *Platform) AddLiveChannels(count int) []string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return getChannelIDs(p.catalog.generateChannels(count, count))
}

// GenerateFollows replaces the follows of login with count generated channels, and returns their
// ids. The first liveCount of them are live.
func (p *Platform) GenerateFollows(login string, count, liveCount int) ([]string, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	user, err := p.catalog.findLogin(login)
	if err != nil {
		return nil, err
	}
	channels := p.catalog.generateChannels(count, liveCount)
	user.follows = p.catalog.createFollows(channels)
	return getChannelIDs(channels), nil
}

// SetFollow follows or unfollows a channel now, as the user would on Twitch's website.
func (p *Platform) SetFollow(login, channelID string, isFollowing bool) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	user, err := p.catalog.findLogin(login)
	if err != nil {
		return err
	}
	ch, err := p.catalog.findChannel(channelID)
	if err != nil {
		return err
	}
	user.follows = lo.Reject(user.follows, func(f follow, _ int) bool { return f.channel == ch })
	if isFollowing {
		user.follows = slices.Insert(user.follows, 0, follow{channel: ch, followedAt: time.Now()})
	}
	return nil
}

// CreateAccounts adds count signed-in users, each with the current follows of CouchPilot.
func (p *Platform) CreateAccounts(count int) []Account {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	template := p.catalog.channelsByLogin[CouchPilot]
	return lo.Times(count, func(int) Account {
		id := p.catalog.getNextID()
		user := &channel{ID: id, Name: "viewer_" + id, Art: template.Art, follows: template.follows}
		p.catalog.indexChannel(user)
		issued := p.issueUserToken(id, []string{followsScope, chatScope})
		return Account{
			ID: id, Login: user.Login, Scopes: issued.scopes,
			AccessToken: issued.accessToken, RefreshToken: issued.refreshToken, ExpiresAt: issued.expiresAt,
		}
	})
}

func (c *catalog) generateChannels(count, liveCount int) []*channel {
	games := lo.Without(c.Games, c.gamesByID[EmptyGameID])
	channels := lo.Times(count, func(index int) *channel {
		id := c.getNextID()
		playedGame, indexInGame := getCyclic(games, index), index/len(games)
		ch := &channel{
			ID: id, Name: "streamer_" + id, GameID: playedGame.ID, Language: "en",
			Art:           artwork{scene: playedGame.Scene}.addOffset(indexInGame),
			Title:         getCyclic(c.Titles[playedGame.Scene].Archives, indexInGame),
			ViewerCount:   50 - 50*index/count,
			FollowerCount: deriveValue(id+"followers", 50, 900),
		}
		if index < liveCount {
			ch.Uptime = deriveValue(id+"uptime", 10*time.Minute, 6*time.Hour).Truncate(time.Second)
		}
		c.initializeBroadcaster(ch)
		return ch
	})
	c.Channels = append(c.Channels, channels...)
	sortByViewers(c.Channels)
	return channels
}

func (c *catalog) getNextID() string {
	return strconv.Itoa(firstGeneratedID + len(c.channelsByID))
}

func getChannelIDs(channels []*channel) []string {
	return lo.Map(channels, func(ch *channel, _ int) string { return ch.ID })
}
