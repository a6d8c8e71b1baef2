package main

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"yardlight/server/internal/timezone"
)

const testPassword = "yardlight"

type testLogin struct {
	Email       string `json:"email"`
	Password    string `json:"password"`
	Description string `json:"description"`
}

type seed struct {
	logins     []testLogin
	createData func(*seeder)
}

var seeds = map[string]seed{
	"none":   {logins: []testLogin{}, createData: func(*seeder) {}},
	"street": {logins: streetLogins, createData: seedStreet},
	"full":   {logins: fullLogins, createData: seedFullCircles},
}

// seedDatabase fills an empty database, and leaves the clock at startTime, or at system time if that is zero.
func (s *devServer) seedDatabase(ctx context.Context, startTime time.Time) error {
	selected, ok := seeds[*seedName]
	if !ok {
		return fmt.Errorf("-seed %q is not street, full or none", *seedName)
	}
	location, err := timezone.Load(*timeZone)
	if err != nil {
		return fmt.Errorf("load -time-zone %q: %w", *timeZone, err)
	}
	var userCount int
	if err := s.DB.QueryRow(ctx, "SELECT count(*) FROM users").Scan(&userCount); err != nil {
		return err
	}
	if userCount == 0 {
		now := cmp.Or(startTime, time.Now()).In(location)
		s.clock.setTime(now.AddDate(0, -1, 0))
		selected.createData(&seeder{devServer: s, ctx: ctx, now: now})
	}
	s.clock.setTime(cmp.Or(startTime, time.Now()))
	s.logins = selected.logins
	return nil
}
