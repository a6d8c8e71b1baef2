package contract

import (
	"yardlight/server/test/testserver"
)

// webSocketOperationID has no row, because it authenticates with a frame instead of a header.
const webSocketOperationID = "openWebSocket"

// statuses holds the expected HTTP status of each role, in this order:
// anonymous, stranger, removedNeighbor, neighbor, removedMember, member, admin.
type statuses [roleCount]int

// operationRow holds a valid request that names the records of the home household.
type operationRow struct {
	expectedStatuses statuses
	request          request
}

func (f *fixture) listOperationRows() map[string]operationRow {
	var (
		home        = parameters{"id": f.home.ID, "userId": f.clients[member].UserID}
		circle      = parameters{"id": f.circle.ID, "householdId": f.home.ID}
		dog         = parameters{"id": f.insideDog.ID}
		link        = parameters{"id": f.linkID}
		outing      = parameters{"id": f.outingID}
		plan        = parameters{"id": f.planID}
		message     = parameters{"id": f.messageID}
		email       = f.clients[stranger].Email
		now         = f.server.Clock.Now()
		homeFields  = fields{"name": "The Okafors", "homeLat": 40.0123, "homeLng": -75.0012, "timeZone": "UTC"}
		planFields  = fields{"dogId": f.insideDog.ID, "startTime": "09:00", "durationMin": 10, "repeat": "none", "date": "2027-01-12"}
		stateFields = fields{"expected": "inside", "target": "out", "at": now, "sentAt": now}
	)
	return map[string]operationRow{
		"getHealth":        {statuses{204, 204, 204, 204, 204, 204, 204}, request{}},
		"signUp":           {statuses{201, 201, 201, 201, 201, 201, 201}, request{nil, fields{"email": "new@example.com", "password": "new-password"}}},
		"logIn":            {statuses{200, 200, 200, 200, 200, 200, 200}, request{nil, fields{"email": email, "password": testserver.Password}}},
		"requestEmailCode": {statuses{204, 204, 204, 204, 204, 204, 204}, request{nil, fields{"email": "new@example.com"}}},
		"verifyEmailCode":  {statuses{200, 200, 200, 200, 200, 200, 200}, request{nil, fields{"email": email, "code": f.emailCode}}},

		"logOut":           {statuses{401, 204, 204, 204, 204, 204, 204}, request{}},
		"updateUser":       {statuses{401, 200, 200, 200, 200, 200, 200}, request{nil, fields{"quietStart": "22:00", "quietEnd": "07:00"}}},
		"deleteUser":       {statuses{401, 204, 204, 204, 204, 204, 204}, request{}},
		"setPassword":      {statuses{401, 204, 204, 204, 204, 204, 204}, request{nil, fields{"currentPassword": testserver.Password, "newPassword": "new-password"}}},
		"registerDevice":   {statuses{401, 204, 204, 204, 204, 204, 204}, request{nil, fields{"deviceToken": "new-token", "platform": "ios"}}},
		"unregisterDevice": {statuses{401, 204, 204, 204, 204, 204, 204}, request{}},
		"getSnapshot":      {statuses{401, 200, 200, 200, 200, 200, 200}, request{}},

		"createHousehold":         {statuses{401, 409, 409, 409, 201, 409, 409}, request{nil, homeFields}},
		"joinHousehold":           {statuses{401, 409, 409, 409, 200, 200, 200}, request{nil, fields{"code": f.home.InviteCode}}},
		"updateHousehold":         {statuses{401, 403, 403, 403, 403, 403, 200}, request{home, homeFields}},
		"deleteHousehold":         {statuses{401, 403, 403, 403, 403, 403, 204}, request{home, nil}},
		"regenerateHouseholdCode": {statuses{401, 403, 403, 403, 403, 403, 200}, request{home, nil}},
		"transferAdmin":           {statuses{401, 403, 403, 403, 403, 403, 200}, request{home, fields{"userId": home["userId"]}}},
		"removeMember":            {statuses{401, 403, 403, 403, 403, 204, 204}, request{home, nil}},

		"createCircle":          {statuses{401, 201, 201, 201, 403, 201, 201}, request{nil, fields{"name": "Oak Street"}}},
		"joinCircle":            {statuses{401, 200, 200, 200, 403, 200, 200}, request{nil, fields{"code": f.circle.InviteCode}}},
		"updateCircle":          {statuses{401, 403, 403, 403, 403, 200, 200}, request{circle, fields{"name": "Oak Street"}}},
		"regenerateCircleCode":  {statuses{401, 403, 403, 403, 403, 200, 200}, request{circle, nil}},
		"removeCircleHousehold": {statuses{401, 403, 403, 403, 403, 204, 204}, request{circle, nil}},

		"createDog":         {statuses{401, 201, 201, 201, 403, 201, 201}, request{nil, fields{"name": "Moose", "reactivity": "high"}}},
		"updateDog":         {statuses{401, 403, 403, 403, 403, 200, 200}, request{dog, fields{"name": "Moose"}}},
		"createTriggerLink": {statuses{401, 403, 403, 403, 403, 201, 201}, request{nil, fields{"fromDogId": f.insideDog.ID, "toDogId": f.neighborDog.ID}}},
		"deleteTriggerLink": {statuses{401, 204, 204, 204, 403, 204, 204}, request{link, nil}},
		"changeDogState":    {statuses{401, 403, 403, 403, 403, 200, 200}, request{dog, stateFields}},
		"createWaitRequest": {statuses{401, 403, 403, 403, 403, 200, 200}, request{dog, nil}},
		"deleteWaitRequest": {statuses{401, 403, 403, 403, 403, 204, 204}, request{dog, nil}},
		"extendOuting":      {statuses{401, 403, 403, 403, 403, 200, 200}, request{outing, fields{"at": now, "sentAt": now}}},
		"listOutings":       {statuses{401, 200, 200, 200, 403, 200, 200}, request{}},
		"getActivity":       {statuses{401, 200, 200, 200, 403, 200, 200}, request{}},

		"createPlan": {statuses{401, 403, 403, 403, 403, 201, 201}, request{nil, planFields}},
		"updatePlan": {statuses{401, 403, 403, 403, 403, 200, 200}, request{plan, planFields}},
		"deletePlan": {statuses{401, 403, 403, 403, 403, 204, 204}, request{plan, nil}},

		"listMessages":  {statuses{401, 403, 403, 200, 403, 200, 200}, request{circle, nil}},
		"createMessage": {statuses{401, 403, 403, 201, 403, 201, 201}, request{circle, fields{"text": "Thanks!"}}},
		"hideMessage":   {statuses{401, 403, 403, 204, 403, 204, 204}, request{message, nil}},
		"reportMessage": {statuses{401, 403, 403, 204, 403, 204, 403}, request{message, nil}},
		"dismissReport": {statuses{401, 403, 403, 403, 403, 204, 204}, request{message, nil}},
		"deleteMessage": {statuses{401, 403, 403, 403, 403, 204, 204}, request{message, nil}},
		"listReports":   {statuses{401, 403, 403, 403, 403, 200, 200}, request{circle, nil}},
	}
}

// hasInviteCode reports whether the row of operation holds an invite code, which admits an outsider.
func hasInviteCode(operation operation) bool {
	return operation.ID == "joinHousehold" || operation.ID == "joinCircle"
}
