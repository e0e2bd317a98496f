package fakeplatform

import (
	"cmp"
	"strconv"
	"strings"

	"github.com/samber/lo"
)

var chatData = decodeDataFile[chatFile]("chat.yaml")

type chatFile struct {
	Chatters []chatter           `yaml:"chatters"`
	Script   []scriptLine        `yaml:"script"`
	Remarks  map[string][]string `yaml:"remarks"`
}

type scriptLine struct {
	Chatter string `yaml:"chatter"`
	Kind    string `yaml:"kind"`
	Text    string `yaml:"text"`
}

type chatter struct {
	Name   string   `yaml:"name"`
	Login  string   `yaml:"login"`
	Color  string   `yaml:"color"`
	Badges []string `yaml:"badges"`

	id string
}

// chatMessage is one line of live chat or of a video's comments.
type chatMessage struct {
	id     string
	sender chatter
	// kind is empty for a plain message.
	kind string
	text string
}

// getScriptMessage returns the message at index of the endless script of scene, without an id.
func getScriptMessage(scene string, index int) chatMessage {
	line := getCyclic(chatData.Script, index)
	sender, found := lo.Find(chatData.Chatters, func(c chatter) bool { return c.Name == line.Chatter })
	if !found {
		sender = getCyclic(chatData.Chatters, index)
	}
	sender.Login = cmp.Or(sender.Login, strings.ToLower(sender.Name))
	sender.id = strconv.Itoa(deriveValue(sender.Login, 80_000_000, 90_000_000))
	return chatMessage{sender: sender, kind: line.Kind, text: cmp.Or(line.Text, getRemark(scene, index))}
}

// getRemark returns "" unless the line at index stands for a remark.
func getRemark(scene string, index int) string {
	if !isRemark(getCyclic(chatData.Script, index)) {
		return ""
	}
	loopCount, lineIndex := index/len(chatData.Script), index%len(chatData.Script)
	remarkIndex := loopCount*lo.CountBy(chatData.Script, isRemark) + lo.CountBy(chatData.Script[:lineIndex], isRemark)
	return getCyclic(chatData.Remarks[scene], remarkIndex)
}

func isRemark(line scriptLine) bool { return line.Kind == "" && line.Text == "" }
