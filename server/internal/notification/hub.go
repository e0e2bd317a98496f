package notification

import (
	"sync"

	"github.com/samber/lo"
)

// Hub wakes this replica's sockets. A signal carries no data: a socket reads what is new from the
// database, so signals can be merged or repeated.
type Hub struct {
	mutex              sync.Mutex
	signalsByAccountID map[string][]chan struct{}
}

// NewHub returns a Hub without sockets.
func NewHub() *Hub {
	return &Hub{signalsByAccountID: map[string][]chan struct{}{}}
}

// WakeAccount signals the sockets of one account.
func (h *Hub) WakeAccount(accountID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sendSignals(h.signalsByAccountID[accountID])
}

// WakeAll signals every socket.
func (h *Hub) WakeAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, signals := range h.signalsByAccountID {
		sendSignals(signals)
	}
}

func (h *Hub) subscribe(accountID string) (signals <-chan struct{}, unsubscribe func()) {
	signal := make(chan struct{}, 1)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.signalsByAccountID[accountID] = append(h.signalsByAccountID[accountID], signal)
	return signal, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.signalsByAccountID[accountID] = lo.Without(h.signalsByAccountID[accountID], signal)
		if len(h.signalsByAccountID[accountID]) == 0 {
			delete(h.signalsByAccountID, accountID)
		}
	}
}

func sendSignals(signals []chan struct{}) {
	for _, signal := range signals {
		select {
		case signal <- struct{}{}:
		default:
		}
	}
}
