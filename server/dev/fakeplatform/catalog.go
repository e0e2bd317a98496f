package fakeplatform

import (
	"bytes"
	"cmp"
	"embed"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"
	"go.yaml.in/yaml/v3"
)

const day = 24 * time.Hour

//go:embed data
var dataFiles embed.FS

// catalog is the content of data/catalog.yaml, with the changes that controls have made.
type catalog struct {
	Games    []*game                `yaml:"games"`
	Featured []string               `yaml:"featured"`
	Titles   map[string]sceneTitles `yaml:"titles"`
	// Accounts are the test logins, which never stream.
	Accounts []*channel `yaml:"accounts"`
	// Channels is sorted by viewers, descending.
	Channels []*channel `yaml:"channels"`

	// epoch is the instant from which uptimes and ages count back.
	epoch           time.Time
	gamesByID       map[string]*game
	channelsByID    map[string]*channel
	channelsByLogin map[string]*channel
	videosByID      map[string]*video
	clipsByID       map[string]*clip
}

type game struct {
	ID    string `yaml:"id"`
	Name  string `yaml:"name"`
	Scene string `yaml:"scene"`
}

// decodeDataFile panics on an error, since the files are embedded.
func decodeDataFile[T any](name string) *T {
	decoder := yaml.NewDecoder(bytes.NewReader(lo.Must(dataFiles.ReadFile("data/" + name))))
	decoder.KnownFields(true)
	var content T
	lo.Must0(decoder.Decode(&content), "decode %s", name)
	return &content
}

func loadCatalog(epoch time.Time) *catalog {
	c := decodeDataFile[catalog]("catalog.yaml")
	c.epoch = epoch
	c.gamesByID = lo.KeyBy(c.Games, func(g *game) string { return g.ID })
	c.channelsByID = map[string]*channel{}
	c.channelsByLogin = map[string]*channel{}
	c.videosByID = map[string]*video{}
	c.clipsByID = map[string]*clip{}
	for _, ch := range c.Channels {
		c.initializeBroadcaster(ch)
	}
	for _, account := range c.Accounts {
		c.indexChannel(account)
		account.follows = c.createFollows(findAll(c.channelsByLogin, account.InitialFollows))
	}
	sortByViewers(c.Channels)
	return c
}

func (c *catalog) indexChannel(ch *channel) {
	ch.Login = cmp.Or(ch.Login, strings.ToLower(ch.Name))
	c.channelsByID[ch.ID] = ch
	c.channelsByLogin[ch.Login] = ch
}

func (c *catalog) initializeBroadcaster(ch *channel) {
	c.indexChannel(ch)
	if !ch.HasNoRecordings {
		c.addRecordings(ch)
	}
	if ch.Uptime > 0 {
		c.startBroadcast(ch, "4"+ch.ID+"00", c.epoch.Add(-ch.Uptime))
	}
}

// createFollows returns a follow of each channel, newest first and all older than the epoch.
func (c *catalog) createFollows(channels []*channel) []follow {
	return lo.Map(channels, func(ch *channel, index int) follow {
		return follow{channel: ch, followedAt: c.epoch.Add(-time.Duration(1+index) * 7 * time.Hour)}
	})
}

func (c *catalog) findChannel(channelID string) (*channel, error) {
	ch, found := c.channelsByID[channelID]
	if !found {
		return nil, fmt.Errorf("channel %q does not exist", channelID)
	}
	return ch, nil
}

func (c *catalog) hasPartner(channelID string) bool {
	ch, found := c.channelsByID[channelID]
	return found && ch.isPartner()
}

func (c *catalog) findLogin(login string) (*channel, error) {
	ch, found := c.channelsByLogin[strings.ToLower(login)]
	if !found {
		return nil, fmt.Errorf("login %q does not exist", login)
	}
	return ch, nil
}

// getGameName returns "" for a channel that has never streamed.
func (c *catalog) getGameName(ch *channel) string {
	return lo.FromPtr(c.gamesByID[ch.GameID]).Name
}

func sortByViewers(channels []*channel) {
	slices.SortStableFunc(channels, func(a, b *channel) int { return b.ViewerCount - a.ViewerCount })
}

// findAll returns the value of each distinct key, and skips unknown keys.
func findAll[T any](index map[string]*T, keys []string) []*T {
	return lo.FilterMap(lo.Uniq(keys), func(key string, _ int) (*T, bool) {
		value, found := index[key]
		return value, found
	})
}

// getCyclic returns the item at index, wrapping around at the end of items.
func getCyclic[T any](items []T, index int) T {
	return items[index%len(items)]
}
