package twitch

import (
	"context"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strconv"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"tallylight/server/internal/apierror"
	"tallylight/server/internal/upstream"
)

const (
	// maxSkippedPages bounds the requests that listPage spends on consecutive empty pages.
	maxSkippedPages    = 3
	maxParallelBatches = 4
)

// PageRequest selects one page of a list. An empty Cursor selects the first.
type PageRequest struct {
	Size   int
	Cursor string
}

// Page is one page of a list. It converts to the api page type of T, and Items is never nil.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// listPage returns the first page at or after request.Cursor that has items. Helix can send an
// empty page before the end of a list, and can repeat a cursor, which would page forever.
func listPage[T any](
	ctx context.Context, c *Client, path string, query url.Values, request PageRequest,
) (Page[T], error) {
	var seenCursors []string
	for {
		reply, err := callHelix[T](ctx, c, helixRequest{tokens: c.appTokens, path: path, query: addPaging(query, request)})
		if request.Cursor != "" && upstream.HasStatus(err, http.StatusBadRequest) {
			return Page[T]{}, apierror.ErrInvalidCursor
		}
		if err != nil {
			return Page[T]{}, err
		}
		seenCursors = append(seenCursors, request.Cursor)
		request.Cursor = reply.Pagination.Cursor
		if slices.Contains(seenCursors, request.Cursor) {
			request.Cursor = ""
		}
		if len(reply.Data) > 0 || request.Cursor == "" || len(seenCursors) > maxSkippedPages {
			return Page[T]{Items: reply.Data, NextCursor: lo.EmptyableToPtr(request.Cursor)}, nil
		}
	}
}

// listAllPages joins the pages of a list. An item can occur on several pages, or on none.
func listAllPages[T any](ctx context.Context, c *Client, request helixRequest) (helixPage[T], error) {
	var joined helixPage[T]
	seenCursors := map[string]bool{}
	for cursor := ""; !seenCursors[cursor]; {
		seenCursors[cursor] = true
		request.query = addPaging(request.query, PageRequest{Size: maxPageSize, Cursor: cursor})
		reply, err := callHelix[T](ctx, c, request)
		if err != nil {
			return helixPage[T]{}, err
		}
		joined.Data = append(joined.Data, reply.Data...)
		joined.Total = max(joined.Total, reply.Total)
		cursor = reply.Pagination.Cursor
	}
	return joined, nil
}

// fetchInBatches calls fetch with as many distinct ids as Helix accepts at once. It never passes
// an empty batch, which Helix would treat as a request without a filter.
func fetchInBatches[T any](
	ctx context.Context, ids []string, fetch func(ctx context.Context, batch []string) ([]T, error),
) ([]T, error) {
	batches := lo.Chunk(lo.Uniq(lo.Compact(ids)), maxPageSize)
	results := make([][]T, len(batches))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxParallelBatches)
	for index, batch := range batches {
		group.Go(func() (err error) {
			results[index], err = fetch(ctx, batch)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return slices.Concat(results...), nil
}

// fetchByIDs looks up any number of ids at an endpoint that has no pages.
func fetchByIDs[T any](ctx context.Context, c *Client, path, parameter string, ids []string) ([]T, error) {
	return fetchInBatches(ctx, ids, func(ctx context.Context, batch []string) ([]T, error) {
		reply, err := callHelix[T](ctx, c, helixRequest{tokens: c.appTokens, path: path, query: url.Values{parameter: batch}})
		return reply.Data, err
	})
}

func addPaging(query url.Values, request PageRequest) url.Values {
	pagedQuery := url.Values{}
	maps.Copy(pagedQuery, query)
	pagedQuery.Set("first", strconv.Itoa(request.Size))
	if request.Cursor != "" {
		pagedQuery.Set("after", request.Cursor)
	}
	return pagedQuery
}
