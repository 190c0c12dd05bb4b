openapi: 3.0.3
info:
  title: Cupstamp API
  version: 1.0.0
paths:
  /cafes/{cafe_id}/stats:
    get:
      operationId: getCafeStats
      description: Counts each member's latest public visit. The same for every viewer.
      parameters:
      - in: path
        name: cafe_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cafes
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CafeStats'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
  /health:
    get:
      operationId: getHealth
      description: Answers 200 while the server can query its database, otherwise
        503.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
  /me/changes:
    get:
      operationId: getChanges
      description: |-
        Lists the member's visits and saved cafés that changed after `sinceRevision`.

        Repeat with the returned `revision` while `hasMore` is true. A revision that the server
        has not reached, as after restoring a backup, answers 409 `revision_ahead`: restart from 0.
      parameters:
      - in: query
        name: sinceRevision
        schema:
          type: integer
          minimum: 0
          default: 0
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Changes'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
  /photos/{storage_key}:
    get:
      operationId: getPhoto
      parameters:
      - in: path
        name: storage_key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
  /photos/{storage_key}/thumbnail:
    get:
      operationId: getPhotoThumbnail
      parameters:
      - in: path
        name: storage_key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
  /saved-cafes/{cafe_id}:
    put:
      operationId: putSavedCafe
      description: Saves the café or changes its state. An existing note stays.
      parameters:
      - in: path
        name: cafe_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-cafes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveStateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedCafe'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
    patch:
      operationId: patchSavedCafe
      description: Sets the private note. Answers 410 `deleted` if the café is no
        longer saved.
      parameters:
      - in: path
        name: cafe_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-cafes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPrivateNoteRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedCafe'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
    delete:
      operationId: deleteSavedCafe
      description: Removes the café and its note from the member's map. Visits stay.
      parameters:
      - in: path
        name: cafe_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-cafes
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
  /visits:
    post:
      operationId: postVisits
      description: |-
        Logs a visit with its stamp, and sets the café's save state from `wouldGoBack`.

        A repeated `id` answers 200 with the stored visit, and a deleted one 410 `deleted`.
        A second visit to one café on one date answers 409 `duplicate_visit`.
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewVisitRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnVisit'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnVisit'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
  /visits/{visit_id}:
    get:
      operationId: getVisit
      parameters:
      - in: path
        name: visit_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
    patch:
      operationId: patchVisit
      description: Changes only the fields sent. Answers 409 `duplicate_visit` or
        410 `deleted`.
      parameters:
      - in: path
        name: visit_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVisitFieldsRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnVisit'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
    delete:
      operationId: deleteVisit
      description: Deletes the visit with its stamp and photos. The café's save state
        stays.
      parameters:
      - in: path
        name: visit_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
  /visits/{visit_id}/photos:
    post:
      operationId: postVisitPhotos
      description: |-
        Stores the photo upright and without metadata, at most 1600 px on its long edge.

        A repeated `id` answers 200 with the stored photo, a deleted photo or visit 410 `deleted`,
        and a fifth photo 409 `photo_limit`.
      parameters:
      - in: path
        name: visit_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
  /visits/{visit_id}/photos/{photo_id}:
    delete:
      operationId: deleteVisitPhoto
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: visit_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused; `code` says why.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. A 503 is temporary.
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier of the kind of error.
        message:
          type: string
          description: Text that can be shown to the member.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages for each invalid field.
      required:
      - code
      - fields
      - message
    Cafe:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        address:
          type: string
          nullable: true
        city:
          type: string
        cityId:
          type: integer
        countryCode:
          type: string
        countryName:
          type: string
        timeZone:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        hoursText:
          type: string
          nullable: true
        website:
          type: string
          nullable: true
        isClosed:
          type: boolean
      required:
      - address
      - city
      - cityId
      - countryCode
      - countryName
      - hoursText
      - id
      - isClosed
      - lat
      - lng
      - name
      - timeZone
      - website
    CafeStats:
      type: object
      description: Everything but the count is null below three visitors.
      properties:
        visitorCount:
          type: integer
        goBackPct:
          type: integer
          nullable: true
        avgCup:
          type: number
          format: double
          nullable: true
        avgRoom:
          type: number
          format: double
          nullable: true
      required:
      - avgCup
      - avgRoom
      - goBackPct
      - visitorCount
    CafeWithHours:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        address:
          type: string
          nullable: true
        city:
          type: string
        cityId:
          type: integer
        countryCode:
          type: string
        countryName:
          type: string
        timeZone:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        hoursText:
          type: string
          nullable: true
        website:
          type: string
          nullable: true
        isClosed:
          type: boolean
        openIntervals:
          type: array
          items:
            $ref: '#/components/schemas/OpenInterval'
          nullable: true
          readOnly: true
        hoursValidUntil:
          type: string
          format: date-time
          readOnly: true
      required:
      - address
      - city
      - cityId
      - countryCode
      - countryName
      - hoursText
      - hoursValidUntil
      - id
      - isClosed
      - lat
      - lng
      - name
      - openIntervals
      - timeZone
      - website
    Changes:
      type: object
      properties:
        revision:
          type: integer
          description: The next request's `sinceRevision`.
        hasMore:
          type: boolean
        visits:
          type: array
          items:
            $ref: '#/components/schemas/OwnVisit'
        savedCafes:
          type: array
          items:
            $ref: '#/components/schemas/SavedCafe'
        cafes:
          type: array
          items:
            $ref: '#/components/schemas/CafeWithHours'
        deletedVisitIds:
          type: array
          items:
            type: string
            format: uuid
        deletedSavedCafeIds:
          type: array
          items:
            type: string
            format: uuid
          description: The ids of the cafés that are no longer saved.
      required:
      - cafes
      - deletedSavedCafeIds
      - deletedVisitIds
      - hasMore
      - revision
      - savedCafes
      - visits
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    NewVisitRequest:
      type: object
      properties:
        visitedOn:
          type: string
          format: date
        drink:
          type: string
          nullable: true
          maxLength: 40
        cupScore:
          type: integer
          maximum: 5
          minimum: 1
        roomScore:
          type: integer
          maximum: 5
          minimum: 1
        wouldGoBack:
          type: boolean
        note:
          type: string
          nullable: true
          maxLength: 500
        visibility:
          $ref: '#/components/schemas/VisibilityEnum'
        id:
          type: string
          format: uuid
        cafeId:
          type: string
          format: uuid
      required:
      - cafeId
      - cupScore
      - id
      - roomScore
      - visibility
      - visitedOn
      - wouldGoBack
    OpenInterval:
      type: object
      properties:
        opensAt:
          type: string
          format: date-time
          description: Has the café's UTC offset.
        closesAt:
          type: string
          format: date-time
          description: Has the café's UTC offset.
      required:
      - closesAt
      - opensAt
    OwnVisit:
      type: object
      properties:
        visitedOn:
          type: string
          format: date
        drink:
          type: string
          nullable: true
          maxLength: 40
        cupScore:
          type: integer
          maximum: 5
          minimum: 1
        roomScore:
          type: integer
          maximum: 5
          minimum: 1
        wouldGoBack:
          type: boolean
        note:
          type: string
          nullable: true
          maxLength: 500
        visibility:
          $ref: '#/components/schemas/VisibilityEnum'
        id:
          type: string
          format: uuid
        cafeId:
          type: string
          format: uuid
        hidden:
          type: boolean
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        createdAt:
          type: string
          format: date-time
      required:
      - cafeId
      - createdAt
      - cupScore
      - drink
      - hidden
      - id
      - note
      - photos
      - roomScore
      - visibility
      - visitedOn
      - wouldGoBack
    PatchedPrivateNoteRequest:
      type: object
      properties:
        note:
          type: string
          nullable: true
          maxLength: 500
    PatchedVisitFieldsRequest:
      type: object
      properties:
        visitedOn:
          type: string
          format: date
        drink:
          type: string
          nullable: true
          maxLength: 40
        cupScore:
          type: integer
          maximum: 5
          minimum: 1
        roomScore:
          type: integer
          maximum: 5
          minimum: 1
        wouldGoBack:
          type: boolean
        note:
          type: string
          nullable: true
          maxLength: 500
        visibility:
          $ref: '#/components/schemas/VisibilityEnum'
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        storageKey:
          type: string
          format: uuid
        width:
          type: integer
        height:
          type: integer
        hidden:
          type: boolean
      required:
      - height
      - hidden
      - id
      - storageKey
      - width
    PhotoUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
          description: A JPEG of at most 10 MB and 50 megapixels.
      required:
      - file
      - id
    ProfileSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        handle:
          type: string
      required:
      - displayName
      - handle
      - id
    SaveStateRequest:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/StateEnum'
      required:
      - state
    SavedCafe:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/StateEnum'
        note:
          type: string
          nullable: true
          maxLength: 500
        cafeId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
      required:
      - cafeId
      - note
      - state
      - updatedAt
    StateEnum:
      enum:
      - want_to_try
      - visited
      - go_back
      type: string
    VisibilityEnum:
      enum:
      - public
      - followers
      - private
      type: string
    Visit:
      type: object
      properties:
        visitedOn:
          type: string
          format: date
        drink:
          type: string
          nullable: true
          maxLength: 40
        cupScore:
          type: integer
          maximum: 5
          minimum: 1
        roomScore:
          type: integer
          maximum: 5
          minimum: 1
        wouldGoBack:
          type: boolean
        note:
          type: string
          nullable: true
          maxLength: 500
        visibility:
          $ref: '#/components/schemas/VisibilityEnum'
        id:
          type: string
          format: uuid
        cafeId:
          type: string
          format: uuid
        hidden:
          type: boolean
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        cafe:
          $ref: '#/components/schemas/Cafe'
        profile:
          $ref: '#/components/schemas/ProfileSummary'
      required:
      - cafe
      - cafeId
      - cupScore
      - drink
      - hidden
      - id
      - note
      - photos
      - profile
      - roomScore
      - visibility
      - visitedOn
      - wouldGoBack
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
