package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/plan"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/syncversion"
	"yardlight/server/test/testserver"
)

func (f deviceFixture) newPlanRequest(startTime string, repeat dto.Repeat) dto.CreatePlanRequest {
	return dto.CreatePlanRequest{ID: uuid.NewString(), DogID: f.dogID, StartTime: startTime, DurationMin: 15, Repeat: repeat}
}

func (f deviceFixture) createPlan(startTime string, repeat dto.Repeat) dto.Plan {
	return testserver.Decode[dto.Plan](f.device.Post("/plans", f.newPlanRequest(startTime, repeat)))
}

func (f deviceFixture) postOneTimePlan(date *string) *testserver.Response {
	request := f.newPlanRequest("12:00", dto.RepeatNone)
	request.Date = date
	return f.device.Post("/plans", request)
}

func (f deviceFixture) patchPlan(existing dto.Plan, request dto.UpdatePlanRequest) *testserver.Response {
	return f.device.Patch("/plans/"+existing.ID, request)
}

func (f deviceFixture) fillPlanLimit() (lastPlan dto.Plan) {
	for range 20 {
		lastPlan = f.createPlan("08:00", dto.RepeatDaily)
	}
	return lastPlan
}

func (f deviceFixture) readPlans(viewer *testserver.Household) []dto.Plan {
	return testserver.Read(f.server, func(tx *database.Tx) ([]dto.Plan, error) { return plan.List(tx, viewer.ID, []string{f.home.ID}) })
}

func (f deviceFixture) setDogArchived(archived bool) {
	f.server.Write(func(tx *database.Tx) error { return tx.Exec("UPDATE dogs SET archived = ?", archived).Error })
}

func TestRepeatedPlanCreationCreatesNothing(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	request := f.newPlanRequest("08:00", dto.RepeatDaily)

	for range 2 {
		f.device.Post("/plans", request).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, []dto.Plan{{
		ID: request.ID, DogID: f.dogID, HouseholdID: f.home.ID, StartTime: "08:00", DurationMin: 15,
		Repeat: dto.RepeatDaily, CreatedBy: &f.device.UserID,
	}}, f.readPlans(f.home))
}

func TestNeighborDoesNotReceivePlanAuthor(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)

	f.createPlan("08:00", dto.RepeatDaily)

	assert.Nil(t, f.readPlans(f.server.CreateHousehold(50))[0].CreatedBy)
}

func TestAnotherHouseholdCannotWritePlans(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	stranger := f.server.CreateHousehold(50).Admin
	request := f.newPlanRequest("08:00", dto.RepeatDaily)
	f.device.Post("/plans", request).RequireSuccess()

	stranger.Post("/plans", f.newPlanRequest("09:00", dto.RepeatDaily)).RequireProblem(problem.Forbidden)
	stranger.Post("/plans", request).RequireProblem(problem.IDTaken)
	stranger.Patch("/plans/"+request.ID, dto.UpdatePlanRequest{}).RequireProblem(problem.Forbidden)
	stranger.Delete("/plans/" + request.ID).RequireProblem(problem.Forbidden)
}

func TestOneTimePlanNeedsDateWithinNextYear(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)

	for _, date := range []*string{nil, new(""), new("2027-02-30"), new("2027-01-10"), new("2028-01-12")} {
		f.postOneTimePlan(date).RequireInvalidField("date")
	}
}

func TestPlanDateIsComparedInHouseholdTimeZone(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.setClock(t, "2027-01-11T23:00:00-05:00")

	f.postOneTimePlan(new("2027-01-11")).RequireSuccess()
}

func TestPlanThatBecomesRepeatingLosesOnlyItsDate(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	expected := testserver.Decode[dto.Plan](f.postOneTimePlan(new("2027-01-12")))

	f.patchPlan(expected, dto.UpdatePlanRequest{Repeat: new(dto.RepeatWeekdays)}).RequireSuccess()

	expected.Repeat, expected.Date = dto.RepeatWeekdays, nil
	assert.Equal(t, []dto.Plan{expected}, f.readPlans(f.home))
}

func TestPlanThatStopsRepeatingNeedsDate(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)

	f.patchPlan(f.createPlan("08:00", dto.RepeatDaily), dto.UpdatePlanRequest{Repeat: new(dto.RepeatNone)}).RequireInvalidField("date")
}

func TestConcurrentCreationsStopAt20PlansPerDog(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)

	countsByStatus := testserver.SendConcurrently(23, func(int) *testserver.Response {
		return f.device.Post("/plans", f.newPlanRequest("08:00", dto.RepeatDaily))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusConflict: 3}, countsByStatus)
}

func TestPlanCannotMoveToDogAtLimit(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.fillPlanLimit()
	request := f.newPlanRequest("09:00", dto.RepeatDaily)
	request.DogID = insertDogRow(f.server, f.home, f.device)
	otherDogPlan := testserver.Decode[dto.Plan](f.device.Post("/plans", request))

	f.patchPlan(otherDogPlan, dto.UpdatePlanRequest{DogID: &f.dogID}).RequireProblem(problem.PlanLimit)
}

func TestPlanOfDogAtLimitCanBeEdited(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)

	f.patchPlan(f.fillPlanLimit(), dto.UpdatePlanRequest{StartTime: new("09:00")}).RequireSuccess()
}

func TestPastPlanCountsOnlyWhenMovedToCurrentDate(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	pastPlan := testserver.Decode[dto.Plan](f.postOneTimePlan(new("2027-01-11")))
	f.server.AdvanceClock(day)
	f.fillPlanLimit()

	f.patchPlan(pastPlan, dto.UpdatePlanRequest{DurationMin: new(20)}).RequireSuccess()
	f.patchPlan(pastPlan, dto.UpdatePlanRequest{Date: new("2027-01-13")}).RequireProblem(problem.PlanLimit)
}

func TestArchivedDogHasNoVisibleOrNewPlans(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.createPlan("08:00", dto.RepeatDaily)

	f.setDogArchived(true)

	assert.Empty(t, f.readPlans(f.home))
	f.postOneTimePlan(new("2027-01-12")).RequireProblem(problem.DogArchived)
}

func TestCleanUpJobDeletesOnlyLongPastPlans(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.postOneTimePlan(new("2027-01-11")).RequireSuccess()
	expected := []dto.Plan{f.createPlan("08:00", dto.RepeatDaily), testserver.Decode[dto.Plan](f.postOneTimePlan(new("2027-01-12")))}

	f.server.AdvanceClock(15 * day)

	assert.Equal(t, expected, f.readPlans(f.home))
}

func TestPlanChangeReplacesNeighborsPlansVersion(t *testing.T) {
	t.Parallel()
	for name, change := range map[string]func(deviceFixture, dto.Plan){
		"creation": func(f deviceFixture, _ dto.Plan) { f.createPlan("08:00", dto.RepeatDaily) },
		"update": func(f deviceFixture, existing dto.Plan) {
			f.patchPlan(existing, dto.UpdatePlanRequest{DurationMin: new(5)})
		},
		"deletion": func(f deviceFixture, existing dto.Plan) { f.device.Delete("/plans/" + existing.ID) },
		"clean-up": func(f deviceFixture, _ dto.Plan) { f.server.AdvanceClock(15 * day) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newDeviceFixture(t)
			existing := testserver.Decode[dto.Plan](f.postOneTimePlan(new("2027-01-11")))
			neighbor := f.server.CreateHousehold(50)
			f.home.CreateCircle(neighbor)
			previous := readVersions(f.server, neighbor.Admin, syncversion.Plans)

			change(f, existing)

			assert.NotEqual(t, previous, readVersions(f.server, neighbor.Admin, syncversion.Plans))
		})
	}
}

func TestPlanOutlivesAccountOfFormerMember(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	author := f.home.AddMember()
	author.Post("/plans", f.newPlanRequest("08:00", dto.RepeatDaily)).RequireSuccess()
	author.RemoveMember(f.home, author).RequireSuccess()
	previousVersions := readVersions(f.server, f.device, syncversion.Plans)

	author.Delete("/me").RequireSuccess()

	assert.Nil(t, f.readPlans(f.home)[0].CreatedBy)
	assert.NotEqual(t, previousVersions, readVersions(f.server, f.device, syncversion.Plans))
}
