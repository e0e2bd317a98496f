package fakeplatform

import (
	"cmp"
	"encoding/base64"
	"fmt"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
)

const (
	defaultPageSize = 20
	// maxPageSize limits both `first` and the values of a repeated parameter.
	maxPageSize  = 100
	cursorFormat = "offset:%d"
)

// pagedList is a whole list, of which a request selects one page.
type pagedList[T any] struct {
	items  []T
	format func(T) gin.H
	// pageSize applies without `first`, and defaults to defaultPageSize.
	pageSize int
	hasTotal bool
}

func (list pagedList[T]) getPage(request helixRequest) reply {
	pageSize, err := strconv.Atoi(request.DefaultQuery("first", strconv.Itoa(cmp.Or(list.pageSize, defaultPageSize))))
	if err != nil || pageSize < 1 || pageSize > maxPageSize {
		return newAPIError(http.StatusBadRequest, `parameter "first" must be from 1 to %d`, maxPageSize)
	}
	start, err := decodeCursor(request.Query("after"))
	if err != nil || start < 0 {
		return newAPIError(http.StatusBadRequest, "Invalid cursor")
	}
	start = min(start, len(list.items))
	end := min(start+pageSize, len(list.items))

	pagination := gin.H{}
	if end < len(list.items) {
		nextStart := end
		if request.hasPageOverlap && pageSize > 1 {
			nextStart--
		}
		pagination["cursor"] = base64.RawURLEncoding.EncodeToString(fmt.Appendf(nil, cursorFormat, nextStart))
	}
	body := gin.H{"data": formatEach(list.items[start:end], list.format), "pagination": pagination}
	if list.hasTotal {
		body["total"] = len(list.items)
	}
	return newOKReply(body)
}

func decodeCursor(cursor string) (offset int, err error) {
	if cursor == "" {
		return 0, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err == nil {
		_, err = fmt.Sscanf(string(decoded), cursorFormat, &offset)
	}
	return offset, err
}
