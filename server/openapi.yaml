components:
  schemas:
    Activity:
      additionalProperties: false
      properties:
        days:
          description: 7 days in the household's time zone, today last.
          items:
            $ref: "#/components/schemas/ActivityDay"
          type: array
        previousWeek:
          $ref: "#/components/schemas/OutingCounts"
        suggestion:
          $ref: "#/components/schemas/TimeSuggestion"
        week:
          $ref: "#/components/schemas/OutingCounts"
      required:
        - days
        - week
        - previousWeek
      type: object
    ActivityDay:
      additionalProperties: false
      properties:
        calmCount:
          format: int64
          type: integer
        date:
          format: date
          type: string
        overlappedCount:
          format: int64
          type: integer
      required:
        - date
        - calmCount
        - overlappedCount
      type: object
    Circle:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        householdIds:
          description: Every member household, the caller's included, longest-standing first.
          items:
            type: string
          type: array
        id:
          type: string
        inviteCode:
          description: Organizer household only.
          type: string
        inviteUrl:
          description: Organizer household only.
          type: string
        name:
          type: string
        organizerHouseholdId:
          type: string
        radiusM:
          format: int64
          type: integer
      required:
        - id
        - name
        - organizerHouseholdId
        - radiusM
        - createdAt
        - householdIds
      type: object
    ClientFrame:
      additionalProperties: false
      properties:
        deliveryId:
          type: string
        token:
          type: string
        type:
          enum:
            - authenticate
            - acknowledge
          type: string
      required:
        - type
      type: object
    Conflict:
      additionalProperties: false
      properties:
        coat:
          enum:
            - golden
            - brown
            - black
            - white
            - gray
            - patched
          type: string
        distanceBand:
          enum:
            - under100
            - 100to300
            - 300to500
            - over500
          type: string
        dogId:
          type: string
        dogName:
          type: string
        earShape:
          enum:
            - floppy
            - pointed
            - folded
          type: string
        expectedReturnAt:
          format: date-time
          type: string
        householdId:
          type: string
        householdName:
          type: string
        stateChangedAt:
          format: date-time
          type: string
      required:
        - dogId
        - dogName
        - earShape
        - coat
        - householdId
        - householdName
        - distanceBand
        - stateChangedAt
      type: object
    CreateCircleRequest:
      additionalProperties: false
      properties:
        id:
          description: Client-generated; a repeat creates nothing.
          format: uuid
          type: string
        name:
          maxLength: 40
          minLength: 2
          type: string
      required:
        - name
      type: object
    CreateDogRequest:
      additionalProperties: false
      properties:
        coat:
          default: golden
          enum:
            - golden
            - brown
            - black
            - white
            - gray
            - patched
          type: string
        earShape:
          default: floppy
          enum:
            - floppy
            - pointed
            - folded
          type: string
        id:
          description: Client-generated; a repeat creates nothing.
          format: uuid
          type: string
        name:
          maxLength: 30
          minLength: 1
          type: string
        notes:
          format: multiline
          maxLength: 200
          type: string
        reactivity:
          enum:
            - low
            - medium
            - high
          type: string
      required:
        - name
        - reactivity
      type: object
    CreateHouseholdRequest:
      additionalProperties: false
      properties:
        homeLat:
          format: double
          maximum: 90
          minimum: -90
          type: number
        homeLng:
          format: double
          maximum: 180
          minimum: -180
          type: number
        id:
          description: Client-generated; a repeat creates nothing.
          format: uuid
          type: string
        name:
          maxLength: 40
          minLength: 1
          type: string
        timeZone:
          description: IANA name.
          maxLength: 64
          minLength: 1
          type: string
      required:
        - name
        - homeLat
        - homeLng
        - timeZone
      type: object
    CreateMessageRequest:
      additionalProperties: false
      properties:
        id:
          description: Client-generated; a repeat creates nothing.
          format: uuid
          type: string
        template:
          enum:
            - lettingOut
            - waitTenMinutes
            - allClear
            - thanks
          type: string
        text:
          format: multiline
          maxLength: 280
          minLength: 1
          type: string
        toHouseholdId:
          format: uuid
          type: string
      required:
        - text
      type: object
    CreatePlanRequest:
      additionalProperties: false
      properties:
        date:
          description: Required when repeat is none, otherwise ignored.
          format: date
          type: string
        dogId:
          format: uuid
          type: string
        durationMin:
          format: int64
          maximum: 60
          minimum: 5
          type: integer
        id:
          description: Client-generated; a repeat creates nothing.
          format: uuid
          type: string
        repeat:
          enum:
            - none
            - daily
            - weekdays
          type: string
        startTime:
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          patternDescription: HH:mm
          type: string
      required:
        - dogId
        - startTime
        - durationMin
        - repeat
      type: object
    CreateTriggerLinkRequest:
      additionalProperties: false
      properties:
        fromDogId:
          format: uuid
          type: string
        id:
          description: Client-generated; a repeat creates nothing.
          format: uuid
          type: string
        toDogId:
          format: uuid
          type: string
      required:
        - fromDogId
        - toDogId
      type: object
    Dog:
      additionalProperties: false
      properties:
        archived:
          type: boolean
        coat:
          enum:
            - golden
            - brown
            - black
            - white
            - gray
            - patched
          type: string
        earShape:
          enum:
            - floppy
            - pointed
            - folded
          type: string
        householdId:
          type: string
        id:
          type: string
        name:
          type: string
        notes:
          type: string
        reactivity:
          enum:
            - low
            - medium
            - high
          type: string
      required:
        - id
        - householdId
        - name
        - notes
        - reactivity
        - earShape
        - coat
        - archived
      type: object
    DogState:
      additionalProperties: false
      properties:
        autoReturnAt:
          description: Own dogs that are out only.
          format: date-time
          type: string
        autoReturnMin:
          description: "Own dogs that are out only: the period frozen at the let-out."
          format: int64
          type: integer
        dogId:
          type: string
        expectedReturnAt:
          description: Start plus the median of the last 10 manually ended outings; absent with fewer than 3.
          format: date-time
          type: string
        outingId:
          description: Own dogs that are out only.
          type: string
        state:
          enum:
            - inside
            - out
          type: string
        stateChangedAt:
          format: date-time
          type: string
        stateChangedBy:
          description: Own dogs only; absent after an auto-return.
          type: string
      required:
        - dogId
        - state
        - stateChangedAt
      type: object
    DogStatus:
      additionalProperties: false
      properties:
        dogStates:
          additionalProperties:
            $ref: "#/components/schemas/DogState"
          description: "Keyed by dogId: own dogs, and neighbors' dogs that are out."
          type: object
        waitRequests:
          description: Oldest first.
          items:
            $ref: "#/components/schemas/WaitRequest"
          type: array
      required:
        - dogStates
        - waitRequests
      type: object
    EmailCodeRequest:
      additionalProperties: false
      properties:
        email:
          format: email
          maxLength: 254
          type: string
      required:
        - email
      type: object
    ExtendOutingRequest:
      additionalProperties: false
      properties:
        at:
          description: Device time of the press.
          format: date-time
          type: string
        sentAt:
          description: Device time of this attempt.
          format: date-time
          type: string
      required:
        - at
      type: object
    FieldError:
      additionalProperties: false
      properties:
        field:
          type: string
        message:
          type: string
      required:
        - field
        - message
      type: object
    Household:
      additionalProperties: false
      properties:
        adminUserId:
          type: string
        createdAt:
          format: date-time
          type: string
        homeLat:
          description: Admin only.
          format: double
          type: number
        homeLng:
          description: Admin only.
          format: double
          type: number
        id:
          type: string
        inviteCode:
          description: Admin only.
          type: string
        inviteUrl:
          description: Admin only.
          type: string
        name:
          type: string
        timeZone:
          type: string
      required:
        - id
        - name
        - adminUserId
        - timeZone
        - createdAt
      type: object
    JoinRequest:
      additionalProperties: false
      properties:
        code:
          description: Case, spaces and hyphens are ignored.
          maxLength: 32
          minLength: 1
          type: string
      required:
        - code
      type: object
    LoginRequest:
      additionalProperties: false
      properties:
        email:
          format: email
          maxLength: 254
          type: string
        password:
          format: password
          minLength: 1
          type: string
      required:
        - email
        - password
      type: object
    Member:
      additionalProperties: false
      properties:
        displayName:
          type: string
        joinedAt:
          format: date-time
          type: string
        role:
          enum:
            - admin
            - member
          type: string
        userId:
          type: string
      required:
        - userId
        - displayName
        - role
        - joinedAt
      type: object
    Message:
      additionalProperties: false
      properties:
        circleId:
          type: string
        createdAt:
          format: date-time
          type: string
        cursor:
          description: Lists the messages older than this one.
          type: string
        fromDisplayName:
          type: string
        fromHouseholdId:
          description: Absent once the household is deleted.
          type: string
        fromHouseholdName:
          type: string
        fromUserId:
          description: Absent once the account is deleted; text is then empty.
          type: string
        id:
          type: string
        reported:
          description: The caller has reported this message.
          type: boolean
        template:
          enum:
            - lettingOut
            - waitTenMinutes
            - allClear
            - thanks
          type: string
        text:
          type: string
        toHouseholdId:
          description: Present on a direct message.
          type: string
        toHouseholdName:
          type: string
      required:
        - id
        - circleId
        - text
        - createdAt
        - reported
        - cursor
      type: object
    MessagePage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Message"
          type: array
        nextCursor:
          type: string
      required:
        - items
      type: object
    Neighbor:
      additionalProperties: false
      properties:
        distanceBand:
          enum:
            - under100
            - 100to300
            - 300to500
            - over500
          type: string
        dogs:
          items:
            $ref: "#/components/schemas/NeighborDog"
          type: array
        id:
          description: Household id.
          type: string
        name:
          type: string
        timeZone:
          description: The zone of its plans.
          type: string
      required:
        - id
        - name
        - timeZone
        - distanceBand
        - dogs
      type: object
    NeighborDog:
      additionalProperties: false
      properties:
        coat:
          enum:
            - golden
            - brown
            - black
            - white
            - gray
            - patched
          type: string
        conflictingDogIds:
          description: The caller's dogs that are warned about this dog.
          items:
            type: string
          type: array
        earShape:
          enum:
            - floppy
            - pointed
            - folded
          type: string
        id:
          type: string
        name:
          type: string
        overlapDogIds:
          description: The caller's dogs that have a conflict with this dog in either direction.
          items:
            type: string
          type: array
      required:
        - id
        - name
        - earShape
        - coat
        - conflictingDogIds
        - overlapDogIds
      type: object
    Outing:
      additionalProperties: false
      properties:
        autoReturnAt:
          format: date-time
          type: string
        dogId:
          type: string
        endReason:
          enum:
            - manual
            - auto
          type: string
        endedAt:
          format: date-time
          type: string
        householdId:
          type: string
        id:
          type: string
        misPress:
          description: It ended in under 15 seconds, and counts in no statistic.
          type: boolean
        overlapOverridden:
          type: boolean
        overlapped:
          description: A dog with a conflict in either direction was out at the same time.
          type: boolean
        startedAt:
          format: date-time
          type: string
        startedBy:
          type: string
      required:
        - id
        - dogId
        - householdId
        - startedAt
        - autoReturnAt
        - misPress
        - overlapOverridden
        - overlapped
      type: object
    OutingCounts:
      additionalProperties: false
      properties:
        calmCount:
          format: int64
          type: integer
        overlappedCount:
          format: int64
          type: integer
      required:
        - calmCount
        - overlappedCount
      type: object
    OutingPage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Outing"
          type: array
        nextCursor:
          type: string
      required:
        - items
      type: object
    Plan:
      additionalProperties: false
      properties:
        createdBy:
          description: Own plans only.
          type: string
        date:
          description: Present only when repeat is none.
          format: date
          type: string
        dogId:
          type: string
        durationMin:
          format: int64
          type: integer
        householdId:
          type: string
        id:
          type: string
        repeat:
          enum:
            - none
            - daily
            - weekdays
          type: string
        startTime:
          type: string
      required:
        - id
        - dogId
        - householdId
        - startTime
        - durationMin
        - repeat
      type: object
    Problem:
      additionalProperties: false
      properties:
        code:
          enum:
            - admin_transfer_required
            - already_in_household
            - body_too_large
            - circle_full
            - circle_limit
            - code_rate_limit
            - dog_archived
            - dog_limit
            - email_taken
            - forbidden
            - home_pin_rate_limit
            - household_required
            - id_taken
            - incorrect_code
            - incorrect_credentials
            - incorrect_password
            - internal
            - invalid_input
            - invite_code_not_found
            - join_rate_limit
            - mail_unavailable
            - malformed_request
            - member_limit
            - message_rate_limit
            - method_not_allowed
            - not_found
            - overlap
            - plan_limit
            - request_timeout
            - sign_in_rate_limit
            - sign_up_rate_limit
            - state_conflict
            - storage_full
            - unauthenticated
            - unsupported_media_type
            - write_rate_limit
          type: string
        conflicts:
          description: "With overlap: every conflicting dog that is out."
          items:
            $ref: "#/components/schemas/Conflict"
          type: array
        dogState:
          $ref: "#/components/schemas/DogState"
          description: "With state_conflict: the current state."
        errors:
          items:
            $ref: "#/components/schemas/FieldError"
          type: array
        status:
          format: int64
          type: integer
        title:
          type: string
      required:
        - status
        - code
        - title
      type: object
    Profiles:
      additionalProperties: false
      properties:
        circles:
          items:
            $ref: "#/components/schemas/Circle"
          type: array
        dogs:
          description: Own dogs, archived ones included.
          items:
            $ref: "#/components/schemas/Dog"
          type: array
        household:
          $ref: "#/components/schemas/Household"
        members:
          items:
            $ref: "#/components/schemas/Member"
          type: array
        neighbors:
          description: Sorted by distance band, then name.
          items:
            $ref: "#/components/schemas/Neighbor"
          type: array
        triggerLinks:
          items:
            $ref: "#/components/schemas/TriggerLink"
          type: array
        user:
          $ref: "#/components/schemas/User"
      required:
        - user
        - members
        - dogs
        - circles
        - neighbors
        - triggerLinks
      type: object
    PushPayload:
      additionalProperties: false
      properties:
        body:
          type: string
        circleId:
          type: string
        createdAt:
          format: date-time
          type: string
        deliveryId:
          description: Unique per payload; the device acknowledges it.
          type: string
        dogId:
          description: The recipient's own dog that the buttons act on.
          type: string
        expiresAt:
          format: date-time
          type: string
        id:
          description: "A notification replaces an earlier one or a local reminder with this id: own-dog:{dogId}, still-out:{outingId}, wait:{dogId}, plan:{planId}:{YYYY-MM-DD}. For type nearbyDogOut it is nearby-dog:{dogId}, and for type message it ends with the message's id."
          type: string
        outingId:
          description: That dog's open outing.
          type: string
        silent:
          description: Display without sound or vibration.
          type: boolean
        title:
          type: string
        type:
          enum:
            - ownDogOut
            - ownDogIn
            - memberJoined
            - stillOut
            - nearbyDogOut
            - conflictingDogOut
            - dogWaiting
            - allClear
            - message
            - report
            - planReminder
          type: string
      required:
        - deliveryId
        - id
        - type
        - title
        - body
        - silent
        - createdAt
        - expiresAt
      type: object
    RegisterDeviceRequest:
      additionalProperties: false
      properties:
        deviceToken:
          maxLength: 512
          minLength: 1
          type: string
        platform:
          enum:
            - ios
            - android
          type: string
      required:
        - deviceToken
        - platform
      type: object
    Report:
      additionalProperties: false
      properties:
        isDirect:
          description: The message was sent to one household.
          type: boolean
        message:
          $ref: "#/components/schemas/Message"
          description: Without a recipient, which would identify the reporter.
        reportCount:
          format: int64
          type: integer
      required:
        - message
        - isDirect
        - reportCount
      type: object
    ReportPage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Report"
          type: array
        nextCursor:
          type: string
      required:
        - items
      type: object
    ServerFrame:
      additionalProperties: false
      properties:
        payload:
          $ref: "#/components/schemas/PushPayload"
        type:
          enum:
            - ready
            - sync
            - heartbeat
            - push
          type: string
      required:
        - type
      type: object
    Session:
      additionalProperties: false
      properties:
        passwordRevoked:
          description: This code sign-in removed an unverified password.
          type: boolean
        token:
          type: string
        userId:
          type: string
      required:
        - token
        - userId
      type: object
    SetPasswordRequest:
      additionalProperties: false
      properties:
        currentPassword:
          description: Not needed when the account has no password, or shortly after a code sign-in.
          format: password
          type: string
        newPassword:
          description: At most 72 bytes of UTF-8.
          format: password
          maxLength: 72
          minLength: 8
          type: string
      required:
        - newPassword
      type: object
    SignUpRequest:
      additionalProperties: false
      properties:
        email:
          format: email
          maxLength: 254
          type: string
        password:
          description: At most 72 bytes of UTF-8.
          format: password
          maxLength: 72
          minLength: 8
          type: string
      required:
        - email
        - password
      type: object
    Snapshot:
      additionalProperties: false
      properties:
        cursor:
          type: string
        dogStatus:
          $ref: "#/components/schemas/DogStatus"
        messages:
          description: The latest 50 of each circle, newest first within it.
          items:
            $ref: "#/components/schemas/Message"
          type: array
        plans:
          description: Plans of own dogs, and of neighbors' dogs within 500 m.
          items:
            $ref: "#/components/schemas/Plan"
          type: array
        profiles:
          $ref: "#/components/schemas/Profiles"
      required:
        - cursor
      type: object
    StateChangeRequest:
      additionalProperties: false
      properties:
        acknowledgedDogIds:
          description: Conflicting dogs that the user was shown.
          items:
            type: string
          maxItems: 400
          type: array
        at:
          description: Device time of the press.
          format: date-time
          type: string
        expected:
          enum:
            - inside
            - out
          type: string
        outingId:
          description: The outing to create or to end.
          format: uuid
          type: string
        sentAt:
          description: Device time of this attempt.
          format: date-time
          type: string
        target:
          enum:
            - inside
            - out
          type: string
      required:
        - expected
        - target
        - at
      type: object
    TimeSuggestion:
      additionalProperties: false
      properties:
        dogId:
          type: string
        durationMin:
          format: int64
          type: integer
        overlapCount:
          format: int64
          type: integer
        overlapTime:
          description: HH:mm around which the overlaps began.
          type: string
        startTime:
          description: Suggested HH:mm.
          type: string
      required:
        - dogId
        - overlapTime
        - overlapCount
        - startTime
        - durationMin
      type: object
    TransferAdminRequest:
      additionalProperties: false
      properties:
        userId:
          format: uuid
          type: string
      required:
        - userId
      type: object
    TriggerLink:
      additionalProperties: false
      properties:
        createdBy:
          type: string
        fromDogId:
          type: string
        id:
          type: string
        toDogId:
          type: string
      required:
        - id
        - fromDogId
        - toDogId
      type: object
    UpdateCircleRequest:
      additionalProperties: false
      properties:
        name:
          maxLength: 40
          minLength: 2
          type: string
      required:
        - name
      type: object
    UpdateDogRequest:
      additionalProperties: false
      properties:
        archived:
          type: boolean
        coat:
          enum:
            - golden
            - brown
            - black
            - white
            - gray
            - patched
          type: string
        earShape:
          enum:
            - floppy
            - pointed
            - folded
          type: string
        name:
          maxLength: 30
          minLength: 1
          type: string
        notes:
          format: multiline
          maxLength: 200
          type: string
        reactivity:
          enum:
            - low
            - medium
            - high
          type: string
      type: object
    UpdateHouseholdRequest:
      additionalProperties: false
      properties:
        homeLat:
          description: Sent with homeLng.
          format: double
          maximum: 90
          minimum: -90
          type: number
        homeLng:
          format: double
          maximum: 180
          minimum: -180
          type: number
        name:
          maxLength: 40
          minLength: 1
          type: string
        timeZone:
          description: IANA name.
          maxLength: 64
          minLength: 1
          type: string
      type: object
    UpdatePlanRequest:
      additionalProperties: false
      properties:
        date:
          format: date
          type: string
        dogId:
          format: uuid
          type: string
        durationMin:
          format: int64
          maximum: 60
          minimum: 5
          type: integer
        repeat:
          enum:
            - none
            - daily
            - weekdays
          type: string
        startTime:
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          patternDescription: HH:mm
          type: string
      type: object
    UpdateUserRequest:
      additionalProperties: false
      properties:
        autoReturnMin:
          format: int64
          maximum: 60
          minimum: 10
          type: integer
        displayName:
          maxLength: 30
          minLength: 2
          type: string
        notifyMessages:
          type: boolean
        notifyNearby:
          type: boolean
        notifyPlans:
          type: boolean
        quietEnd:
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9])?$
          patternDescription: HH:mm or empty
          type: string
        quietStart:
          description: Sent with quietEnd. Two empty strings turn quiet hours off.
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9])?$
          patternDescription: HH:mm or empty
          type: string
        timeZone:
          description: IANA name.
          maxLength: 64
          minLength: 1
          type: string
      type: object
    User:
      additionalProperties: false
      properties:
        autoReturnMin:
          format: int64
          type: integer
        createdAt:
          format: date-time
          type: string
        displayName:
          description: Empty until onboarding sets it.
          type: string
        email:
          type: string
        hasPassword:
          type: boolean
        id:
          type: string
        membershipEndReason:
          description: Cleared when the user next creates or joins a household.
          enum:
            - removed
            - householdDeleted
          type: string
        notifyMessages:
          type: boolean
        notifyNearby:
          type: boolean
        notifyPlans:
          type: boolean
        pushEnabled:
          type: boolean
        quietEnd:
          type: string
        quietStart:
          type: string
        timeZone:
          type: string
      required:
        - id
        - displayName
        - email
        - createdAt
        - hasPassword
        - pushEnabled
        - timeZone
        - autoReturnMin
        - notifyNearby
        - notifyMessages
        - notifyPlans
      type: object
    VerifyEmailCodeRequest:
      additionalProperties: false
      properties:
        code:
          description: 6 digits; spaces and hyphens are ignored.
          maxLength: 32
          minLength: 1
          type: string
        email:
          format: email
          maxLength: 254
          type: string
      required:
        - email
        - code
      type: object
    WaitRequest:
      additionalProperties: false
      properties:
        blockingDogIds:
          description: Conflicting dogs that are out.
          items:
            type: string
          type: array
        clearedBy:
          description: "Own requests that were told only: auto if any conflicting dog was auto-returned during the wait, otherwise manual."
          enum:
            - manual
            - auto
          type: string
        createdAt:
          format: date-time
          type: string
        dogId:
          type: string
        expiresAt:
          format: date-time
          type: string
        householdId:
          type: string
        precedingDogIds:
          description: Conflicting dogs ahead in the queue, the next one first.
          items:
            type: string
          type: array
        turnEndsAt:
          description: Present during the 2 minutes after the household was told that it is clear.
          format: date-time
          type: string
      required:
        - dogId
        - householdId
        - createdAt
        - expiresAt
        - blockingDogIds
        - precedingDogIds
      type: object
  securitySchemes:
    bearer:
      bearerFormat: JWT
      scheme: bearer
      type: http
info:
  title: Yardlight API
  version: 1.0.0
openapi: 3.1.0
paths:
  /activity:
    get:
      operationId: getActivity
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Activity"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Summarize the last 7 days
  /auth/code/request:
    post:
      operationId: requestEmailCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailCodeRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: E-mail a one-time code
  /auth/code/verify:
    post:
      operationId: verifyEmailCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VerifyEmailCodeRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Sign in with a one-time code
  /auth/login:
    post:
      operationId: logIn
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LoginRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Sign in with a password
  /auth/logout:
    post:
      operationId: logOut
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Revoke the session
  /auth/signup:
    post:
      operationId: signUp
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignUpRequest"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Create an account
  /circles:
    post:
      operationId: createCircle
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateCircleRequest"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Circle"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a circle
  /circles/join:
    post:
      operationId: joinCircle
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/JoinRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Circle"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Join a circle
  /circles/{id}:
    patch:
      operationId: updateCircle
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateCircleRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Circle"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Rename a circle
  /circles/{id}/households/{householdId}:
    delete:
      operationId: removeCircleHousehold
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: householdId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Remove a household, or leave
  /circles/{id}/invite-code:
    post:
      operationId: regenerateCircleCode
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Circle"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Replace the invite code
  /circles/{id}/messages:
    get:
      operationId: listMessages
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
        - description: nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page.
            maxLength: 200
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessagePage"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List messages
    post:
      operationId: createMessage
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateMessageRequest"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Post a message
  /circles/{id}/reports:
    get:
      operationId: listReports
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
        - description: nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page.
            maxLength: 200
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportPage"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List reported messages
  /devices:
    delete:
      operationId: unregisterDevice
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Unregister the session's device
    post:
      operationId: registerDevice
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RegisterDeviceRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Register the session's device
  /dogs:
    post:
      operationId: createDog
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateDogRequest"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Dog"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Add a dog
  /dogs/{id}:
    patch:
      operationId: updateDog
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateDogRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Dog"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit, archive or restore a dog
  /dogs/{id}/state:
    post:
      operationId: changeDogState
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StateChangeRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DogState"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Let a dog out or bring it in
  /dogs/{id}/wait-request:
    delete:
      operationId: deleteWaitRequest
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Remove a dog from the wait queue
    put:
      operationId: createWaitRequest
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WaitRequest"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Add a dog to the wait queue
  /healthz:
    get:
      operationId: getHealth
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Check the database connection
  /households:
    post:
      operationId: createHousehold
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateHouseholdRequest"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Household"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a household
  /households/join:
    post:
      operationId: joinHousehold
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/JoinRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Household"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Join a household
  /households/{id}:
    delete:
      operationId: deleteHousehold
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete the household
    patch:
      operationId: updateHousehold
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateHouseholdRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Household"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Change the name or home pin
  /households/{id}/admin:
    put:
      operationId: transferAdmin
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TransferAdminRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Household"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Transfer the admin role
  /households/{id}/invite-code:
    post:
      operationId: regenerateHouseholdCode
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Household"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Replace the invite code
  /households/{id}/members/{userId}:
    delete:
      operationId: removeMember
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: userId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Remove a member, or leave
  /me:
    delete:
      operationId: deleteUser
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete the account
    patch:
      operationId: updateUser
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateUserRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Change settings
  /me/password:
    put:
      operationId: setPassword
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SetPasswordRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Set the password
  /messages/{id}:
    delete:
      operationId: deleteMessage
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete a message
  /messages/{id}/hide:
    post:
      operationId: hideMessage
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Hide a message from the caller
  /messages/{id}/report:
    delete:
      operationId: dismissReport
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Dismiss a message's reports
    post:
      operationId: reportMessage
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Report a message to the organizer
  /outings:
    get:
      operationId: listOutings
      parameters:
        - description: nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page.
            maxLength: 200
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OutingPage"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the household's outings
  /outings/{id}/extend:
    post:
      operationId: extendOuting
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExtendOutingRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DogState"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Move the auto-return deadline
  /plans:
    post:
      operationId: createPlan
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreatePlanRequest"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a plan
  /plans/{id}:
    delete:
      operationId: deletePlan
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete a plan
    patch:
      operationId: updatePlan
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdatePlanRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit a plan
  /sync:
    get:
      operationId: getSnapshot
      parameters:
        - description: "The cursor of the last response. Absent or unreadable: every section."
          explode: false
          in: query
          name: since
          schema:
            description: "The cursor of the last response. Absent or unreadable: every section."
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Snapshot"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the changed sections, or 204
  /trigger-links:
    post:
      operationId: createTriggerLink
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateTriggerLinkRequest"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TriggerLink"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a trigger link
  /trigger-links/{id}:
    delete:
      operationId: deleteTriggerLink
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete a trigger link
  /ws:
    get:
      operationId: openWebSocket
      responses:
        "101":
          content:
            application/json:
              schema:
                oneOf:
                  - $ref: "#/components/schemas/ClientFrame"
                  - $ref: "#/components/schemas/ServerFrame"
          description: JSON text frames in both directions
      summary: Open the WebSocket
