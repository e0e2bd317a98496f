// Package mailer sends the server's one mail, the notice that a sign-in has expired.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"tallylight/server/internal/config"
	"tallylight/server/internal/postgres"
)

const (
	sendTimeout = 10 * time.Second
	retryDelay  = 15 * time.Minute
	// maxNoticeAge is when an undeliverable notice is discarded.
	maxNoticeAge = 24 * time.Hour

	noticeSubject = "Your Tallylight sign-in expired"
	noticeBody    = `Hello %s,

Your Twitch sign-in on Tallylight expired, so notifications have stopped.

To get them again, open Tallylight on your TV, go to Users and add your
account again. Your follows, history and settings are kept.

If you disconnected Tallylight yourself, there is nothing to do.
You will not get a reminder.
`
)

// Mailer empties the outbox of expiry notices.
type Mailer struct {
	Notices *postgres.NoticeStore
	SMTP    config.SMTP
}

// SendNotices sends the notices that are due, until one fails. That one is retried after retryDelay.
func (m *Mailer) SendNotices(ctx context.Context) error {
	for {
		notice, found, err := m.Notices.ClaimNotice(ctx, retryDelay)
		if err != nil || !found {
			return err
		}
		if err := m.deliverNotice(ctx, notice); err != nil {
			return fmt.Errorf("send expiry notice of account %q: %w", notice.AccountID, err)
		}
	}
}

func (m *Mailer) deliverNotice(ctx context.Context, notice postgres.ExpiryNotice) error {
	// A shutdown between the send and the deletion would send the notice twice.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), 3*sendTimeout)
	defer cancel()
	err := m.sendMessage(ctx, notice)
	if err != nil && time.Since(notice.CreatedAt) < maxNoticeAge {
		return err
	}
	return errors.Join(err, m.Notices.DeleteNotice(ctx, notice.AccountID))
}

func (m *Mailer) sendMessage(ctx context.Context, notice postgres.ExpiryNotice) error {
	message := mail.NewMsg()
	if err := errors.Join(message.From(m.SMTP.From), message.To(notice.Email)); err != nil {
		return err
	}
	message.Subject(noticeSubject)
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(noticeBody, notice.DisplayName))

	client, err := m.newClient()
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, message)
}

func (m *Mailer) newClient() (*mail.Client, error) {
	options := []mail.Option{mail.WithPort(m.SMTP.Port), mail.WithTimeout(sendTimeout)}
	if m.SMTP.Username == "" {
		// STARTTLS stays mandatory with a password; a relay that needs none may lack it.
		options = append(options, mail.WithTLSPolicy(mail.TLSOpportunistic))
	} else {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(m.SMTP.Username), mail.WithPassword(m.SMTP.Password))
	}
	return mail.NewClient(m.SMTP.Host, options...)
}
