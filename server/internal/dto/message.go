package dto

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
)

// Template names the quick template that a message came from.
type Template string

// Values of Template.
const (
	TemplateLettingOut     Template = "lettingOut"
	TemplateWaitTenMinutes Template = "waitTenMinutes"
	TemplateAllClear       Template = "allClear"
	TemplateThanks         Template = "thanks"
)

// Schema implements huma.SchemaProvider.
func (Template) Schema(huma.Registry) *huma.Schema {
	return newEnumSchema(TemplateLettingOut, TemplateWaitTenMinutes, TemplateAllClear, TemplateThanks)
}

// Message is a message in a circle's thread.
type Message struct {
	ID                string    `json:"id"`
	CircleID          string    `json:"circleId"`
	FromHouseholdID   *string   `json:"fromHouseholdId,omitempty" doc:"Absent once the household is deleted."`
	FromHouseholdName string    `json:"fromHouseholdName,omitempty"`
	FromUserID        *string   `json:"fromUserId,omitempty" doc:"Absent once the account is deleted; text is then empty."`
	FromDisplayName   string    `json:"fromDisplayName,omitempty"`
	ToHouseholdID     *string   `json:"toHouseholdId,omitempty" doc:"Present on a direct message."`
	ToHouseholdName   string    `json:"toHouseholdName,omitempty"`
	Template          *Template `json:"template,omitempty"`
	Text              string    `json:"text"`
	CreatedAt         time.Time `json:"createdAt"`
	Reported          bool      `json:"reported" doc:"The caller has reported this message."`
	Cursor            string    `json:"cursor" doc:"Lists the messages older than this one."`
}

// MessagePage is a page of messages, newest first.
type MessagePage struct {
	Items      []Message `json:"items"`
	NextCursor string    `json:"nextCursor,omitempty"`
}

// CreateMessageRequest posts a message to a circle, or to one household in it.
type CreateMessageRequest struct {
	ID            string    `json:"id,omitempty" format:"uuid" doc:"Client-generated; a repeat creates nothing."`
	Text          string    `json:"text" format:"multiline" minLength:"1" maxLength:"280"`
	Template      *Template `json:"template,omitempty"`
	ToHouseholdID *string   `json:"toHouseholdId,omitempty" format:"uuid"`
}

// Report is a reported message as the organizer sees it. It never names a reporter.
type Report struct {
	Message     Message `json:"message" doc:"Without a recipient, which would identify the reporter."`
	IsDirect    bool    `json:"isDirect" doc:"The message was sent to one household."`
	ReportCount int     `json:"reportCount"`
}

// ReportPage is a page of reports, newest message first.
type ReportPage struct {
	Items      []Report `json:"items"`
	NextCursor string   `json:"nextCursor,omitempty"`
}
