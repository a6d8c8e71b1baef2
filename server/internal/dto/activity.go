package dto

// Activity summarizes the household's outings of the last 7 days.
type Activity struct {
	Days         []ActivityDay   `json:"days" doc:"7 days in the household's time zone, today last."`
	Week         OutingCounts    `json:"week"`
	PreviousWeek OutingCounts    `json:"previousWeek"`
	Suggestion   *TimeSuggestion `json:"suggestion,omitempty"`
}

// OutingCounts counts calm and overlapped outings.
type OutingCounts struct {
	CalmCount       int `json:"calmCount"`
	OverlappedCount int `json:"overlappedCount"`
}

// ActivityDay counts the outings that started on Date.
type ActivityDay struct {
	Date string `json:"date" format:"date"`
	OutingCounts
}

// TimeSuggestion proposes another start time when overlaps cluster around one time of day.
type TimeSuggestion struct {
	DogID        string `json:"dogId"`
	OverlapTime  string `json:"overlapTime" doc:"HH:mm around which the overlaps began."`
	OverlapCount int    `json:"overlapCount"`
	StartTime    string `json:"startTime" doc:"Suggested HH:mm."`
	DurationMin  int    `json:"durationMin"`
}
