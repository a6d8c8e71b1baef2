// Package timezone loads IANA time zones.
package timezone

import (
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no zone database.

	"yardlight/server/internal/problem"
)

// time.LoadLocation also accepts any file of the host's zone directory, such as "posixrules",
// which the phones that receive the name cannot resolve.
var namePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// locationsByName saves the file read that time.LoadLocation makes on every call.
var locationsByName sync.Map

// Load returns the zone called name, or a Problem for the field timeZone.
func Load(name string) (*time.Location, error) {
	if location, ok := locationsByName.Load(name); ok {
		return location.(*time.Location), nil
	}
	if namePattern.MatchString(name) && name != "Local" && name != "Factory" {
		if location, err := time.LoadLocation(name); err == nil {
			locationsByName.Store(name, location)
			return location, nil
		}
	}
	return nil, problem.NewInvalidField("timeZone", "expected an IANA time zone name")
}
