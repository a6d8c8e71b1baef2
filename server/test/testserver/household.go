package testserver

import (
	"fmt"

	"yardlight/server/internal/dto"
)

// The location from which CreateHousehold measures, and the time zone of its households.
const (
	OriginLat = 40.0
	OriginLng = -75.0
	TimeZone  = "America/New_York"
)

const metersPerDegreeLat = 111_195

// Household is a household as its admin saw it at creation.
type Household struct {
	dto.Household
	Admin *Client
	// Path is /households/{id}.
	Path string
}

// Circle is a circle as its organizer saw it at creation.
type Circle struct {
	dto.Circle
	// Path is /circles/{id}.
	Path string
}

// NewHouseholdRequest describes a home distanceM north of the origin. The server's rounding of
// coordinates moves it by up to 6 m.
func NewHouseholdRequest(distanceM float64) dto.CreateHouseholdRequest {
	return dto.CreateHouseholdRequest{
		Name:     fmt.Sprintf("Household at %.0f m", distanceM),
		HomeLat:  OriginLat + distanceM/metersPerDegreeLat,
		HomeLng:  OriginLng,
		TimeZone: TimeZone,
	}
}

// CreateHousehold creates a user and their household, distanceM north of the origin.
func (s *Server) CreateHousehold(distanceM float64) *Household {
	s.t.Helper()
	admin := s.CreateUser()
	created := Decode[dto.Household](admin.Post("/households", NewHouseholdRequest(distanceM)))
	return &Household{Household: created, Admin: admin, Path: "/households/" + created.ID}
}

// AddMember creates a user who joins the household with InviteCode.
func (h *Household) AddMember() *Client {
	h.Admin.server.t.Helper()
	member := h.Admin.server.CreateUser()
	member.JoinHousehold(h.InviteCode).RequireSuccess()
	return member
}

// CreateCircle creates a circle that the household organizes and that neighbors join in order.
func (h *Household) CreateCircle(neighbors ...*Household) Circle {
	h.Admin.server.t.Helper()
	created := Decode[dto.Circle](h.Admin.Post("/circles", dto.CreateCircleRequest{Name: "Maple Street"}))
	for _, neighbor := range neighbors {
		created.HouseholdIDs = Decode[dto.Circle](neighbor.Admin.JoinCircle(created.InviteCode)).HouseholdIDs
	}
	return Circle{Circle: created, Path: "/circles/" + created.ID}
}

// JoinHousehold sends POST /households/join.
func (c *Client) JoinHousehold(code string) *Response {
	return c.Post("/households/join", dto.JoinRequest{Code: code})
}

// JoinCircle sends POST /circles/join.
func (c *Client) JoinCircle(code string) *Response {
	return c.Post("/circles/join", dto.JoinRequest{Code: code})
}

// RemoveMember sends DELETE /households/{id}/members/{userId}.
func (c *Client) RemoveMember(household *Household, member *Client) *Response {
	return c.Delete(household.Path + "/members/" + member.UserID)
}

// RemoveHousehold sends DELETE /circles/{id}/households/{householdId}.
func (c *Client) RemoveHousehold(circle Circle, household *Household) *Response {
	return c.Delete(circle.Path + "/households/" + household.ID)
}
