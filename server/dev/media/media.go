// Package media embeds the artwork and video that the fake platform serves.
package media

import "embed"

// Files holds one directory for each kind of media.
//
//go:embed avatars badges banners box-art emotes thumbnails video
var Files embed.FS
