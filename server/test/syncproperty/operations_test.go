package syncproperty

import (
	"net/http"
	"time"

	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

type fields = testserver.Fields

var clockOperations = map[string]func(step){
	"advance by minutes":          func(s step) { s.server.AdvanceClock(drawValue[time.Duration](s, 1, 2, 10) * time.Minute) },
	"advance past auto-return":    func(s step) { s.server.AdvanceClock(31 * time.Minute) },
	"advance past plan retention": func(s step) { s.server.AdvanceClock(40 * 24 * time.Hour) },
}

// apiOperations is keyed by operationId. The server may refuse an operation: the invariant holds then too.
var apiOperations = map[string]func(step){
	"signUp": step.switchToNewAccount,
	"logIn":  step.logIn,
	"logOut": func(s step) {
		s.Post("/auth/logout", nil)
		s.logIn()
	},
	"requestEmailCode": func(s step) { s.RequestCode(s.Email) },
	"verifyEmailCode": func(s step) {
		if response := s.RequestCode(s.Email); response.Status == http.StatusTooManyRequests {
			return
		}
		s.UseSession(s.VerifyCode(s.server.Mail.FindLatestCode(s.Email)))
		s.syncChanges(s.t)
		// The first code sign-in revokes the password that logIn needs.
		s.Put("/me/password", fields{"newPassword": testserver.Password})
	},
	"setPassword": func(s step) {
		s.Put("/me/password", fields{"currentPassword": testserver.Password, "newPassword": testserver.Password})
	},
	"updateUser": func(s step) {
		s.Patch("/me", drawValue(s, fields{"displayName": s.drawName()}, fields{"autoReturnMin": 10}))
	},
	"deleteUser": func(s step) {
		s.Delete("/me")
		s.switchToNewAccount()
	},
	"registerDevice":   func(s step) { s.Post("/devices", fields{"deviceToken": s.drawName(), "platform": "ios"}) },
	"unregisterDevice": func(s step) { s.Delete("/devices") },

	"createHousehold": func(s step) { s.Post("/households", s.drawHome()) },
	"joinHousehold":   func(s step) { s.JoinHousehold(s.drawOther().requireHousehold().InviteCode) },
	"updateHousehold": func(s step) {
		home := s.drawHome()
		s.Patch(s.getHouseholdPath(),
			drawValue(s, fields{"homeLat": home.HomeLat, "homeLng": home.HomeLng}, fields{"name": home.Name}, fields{"timeZone": home.TimeZone}))
	},
	"deleteHousehold":         func(s step) { s.Delete(s.getHouseholdPath()) },
	"regenerateHouseholdCode": func(s step) { s.Post(s.getHouseholdPath()+"/invite-code", nil) },
	"transferAdmin":           func(s step) { s.Put(s.getHouseholdPath()+"/admin", fields{"userId": s.drawMemberID()}) },
	"removeMember":            func(s step) { s.Delete(s.getHouseholdPath() + "/members/" + s.drawMemberID()) },

	"createCircle":         func(s step) { s.Post("/circles", fields{"name": s.drawName()}) },
	"joinCircle":           func(s step) { s.JoinCircle(s.drawOther().drawCircle().InviteCode) },
	"updateCircle":         func(s step) { s.Patch("/circles/"+s.drawCircle().ID, fields{"name": s.drawName()}) },
	"regenerateCircleCode": func(s step) { s.Post("/circles/"+s.drawCircle().ID+"/invite-code", nil) },
	"removeCircleHousehold": func(s step) {
		circle := s.drawCircle()
		s.Delete("/circles/" + circle.ID + "/households/" + drawItem(s.t, circle.HouseholdIDs))
	},

	"createDog": func(s step) { s.Post("/dogs", fields{"name": s.drawName(), "reactivity": s.drawReactivity()}) },
	"updateDog": func(s step) {
		dog := drawItem(s.t, s.snapshot.Profiles.Dogs)
		s.Patch("/dogs/"+dog.ID,
			drawValue(s, fields{"archived": !dog.Archived}, fields{"reactivity": s.drawReactivity()}, fields{"name": s.drawName()}))
	},
	"createTriggerLink": func(s step) {
		neighbor := drawItem(s.t, s.snapshot.Profiles.Neighbors)
		s.Post("/trigger-links", fields{"fromDogId": s.drawDogID(), "toDogId": drawItem(s.t, neighbor.Dogs).ID})
	},
	"deleteTriggerLink": func(s step) { s.Delete("/trigger-links/" + drawItem(s.t, s.snapshot.Profiles.TriggerLinks).ID) },
	"changeDogState": func(s step) {
		queueDuration := s.drawQueueDuration()
		requests := []dto.StateChangeRequest{s.server.NewLetOutRequest(queueDuration), s.server.NewBringInRequest("", queueDuration)}
		s.Post("/dogs/"+s.drawDogID()+"/state", drawItem(s.t, requests))
	},
	"extendOuting": func(s step) {
		s.requireHousehold()
		outingID := drawItem(s.t, s.ListOutings()).ID
		// At the instant of the let-out, an extension would not move the deadline.
		s.server.Clock.Advance(time.Second)
		s.ExtendOuting(outingID, s.drawQueueDuration())
	},
	"createWaitRequest": func(s step) { s.Put("/dogs/"+s.drawDogID()+"/wait-request", nil) },
	"deleteWaitRequest": func(s step) { s.Delete("/dogs/" + s.drawDogID() + "/wait-request") },

	"createPlan": func(s step) {
		s.Post("/plans", fields{
			"dogId": s.drawDogID(), "startTime": "08:00", "durationMin": 15,
			"repeat": drawValue(s, dto.RepeatNone, dto.RepeatDaily), "date": s.server.Clock.Now().AddDate(0, 0, 1).Format(time.DateOnly),
		})
	},
	"updatePlan": func(s step) {
		s.Patch(s.drawPlanPath(), fields{"dogId": s.drawDogID(), "durationMin": drawValue(s, 5, 60)})
	},
	"deletePlan": func(s step) { s.Delete(s.drawPlanPath()) },

	"createMessage": func(s step) {
		circle := s.drawCircle()
		recipientID := drawItem(s.t, []*string{nil, new(drawItem(s.t, circle.HouseholdIDs))})
		s.Post("/circles/"+circle.ID+"/messages", dto.CreateMessageRequest{Text: s.drawName(), ToHouseholdID: recipientID})
	},
	"hideMessage":   func(s step) { s.Post(s.drawMessagePath()+"/hide", nil) },
	"reportMessage": func(s step) { s.Post(s.drawMessagePath()+"/report", nil) },
	"dismissReport": func(s step) { s.Delete(s.drawMessagePath() + "/report") },
	"deleteMessage": func(s step) { s.Delete(s.drawMessagePath()) },
}
