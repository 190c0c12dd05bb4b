openapi: 3.0.3
info:
  title: Cupstamp API
  version: 1.0.0
paths:
  /activity:
    get:
      operationId: getActivity
      description: Lists the follows, requests, likes and comments that the caller
        got, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - activity
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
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
  /activity/read:
    post:
      operationId: postReadActivity
      description: Marks the notifications up to `latestId` as read.
      tags:
      - activity
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadActivityRequest'
        required: true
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
  /activity/unread:
    get:
      operationId: getUnreadActivity
      tags:
      - activity
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadActivity'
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
  /auth/email/request:
    post:
      operationId: requestCode
      description: Sends a sign-in code. The answer does not show whether the address
        has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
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
  /auth/email/verify:
    post:
      operationId: verifyCode
      description: Starts a session. The first sign-in of an address creates its profile.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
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
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Issues new tokens and extends the session. Safe to repeat.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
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
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes the session's tokens and closes its socket. Safe to repeat.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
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
  /blocks:
    get:
      operationId: getBlocks
      description: Lists the members whom the caller blocked, newest block first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - blocks
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileSummaryPage'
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
  /blocks/{profile_id}:
    put:
      operationId: putBlock
      description: Removes both follows and hides each member from the other.
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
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
    delete:
      operationId: deleteBlock
      description: Unblocks the member. The follows are not restored.
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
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
  /cafes:
    get:
      operationId: getCafes
      description: Lists the given cafés in one page, in any order, without those
        that are not found.
      parameters:
      - in: query
        name: ids
        schema:
          type: string
          minLength: 1
        description: At most 50 comma-separated ids.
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
                $ref: '#/components/schemas/CafeWithHoursPage'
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
    post:
      operationId: postCafes
      description: |-
        Adds a café that only its creator sees until they log a visit that others may see.

        A repeated id returns the stored café.
      tags:
      - cafes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCafeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CafeWithHours'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CafeWithHours'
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
  /cafes/{cafe_id}:
    get:
      operationId: getCafe
      description: Returns a café with its stats and its open intervals for 14 days.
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
                $ref: '#/components/schemas/CafeDetail'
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
  /cafes/{cafe_id}/photos:
    get:
      operationId: getCafePhotos
      description: Lists the photos of the visits to a café that are not private,
        latest visit first.
      parameters:
      - in: path
        name: cafe_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - cafes
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CafePhotoPage'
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
  /cafes/{cafe_id}/visits:
    get:
      operationId: getCafeVisits
      description: Lists the visits to a café, most recently logged first.
      parameters:
      - in: path
        name: cafe_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - cafes
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitPage'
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
  /comments/{comment_id}:
    delete:
      operationId: deleteComment
      description: For the comment's author and the visit's owner.
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
      - in: path
        name: comment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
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
  /exports:
    get:
      operationId: getExports
      description: Lists the member's unexpired exports. There is at most one.
      tags:
      - exports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportPage'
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
    post:
      operationId: postExports
      description: Starts an export that replaces the previous one, unless one is
        being built.
      tags:
      - exports
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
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
  /exports/{export_id}/archive:
    get:
      operationId: getExportArchive
      parameters:
      - in: path
        name: export_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/zip:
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
  /feeds/community:
    get:
      operationId: getCommunityFeed
      description: Lists everyone's public visits, last logged first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - feeds
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedVisitPage'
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
  /feeds/following:
    get:
      operationId: getFollowingFeed
      description: Lists the visits of the members whom the caller follows, last logged
        first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - feeds
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedVisitPage'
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
  /follow-requests:
    get:
      operationId: getFollowRequests
      description: Lists the members who wait for approval, newest request first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - follow-requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileSummaryPage'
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
  /followers/{profile_id}:
    put:
      operationId: putFollower
      description: Approves the member's request. Changes nothing if there is none.
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - followers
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
    delete:
      operationId: deleteFollower
      description: Removes the follower, or declines the request.
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - followers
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
  /follows/{profile_id}:
    put:
      operationId: putFollow
      description: Follows the member, or asks to if they approve new followers.
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - follows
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
    delete:
      operationId: deleteFollow
      description: Unfollows the member, or withdraws the request.
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - follows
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
  /geocode:
    get:
      operationId: getGeocode
      description: Lists the best-matching cities and districts whose name starts
        with `q`.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 100
        description: Such as "lodz" or "Paris, France".
        required: true
      tags:
      - geocode
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CityPage'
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
  /imports:
    post:
      operationId: postImports
      description: Starts matching the file's rows, and replaces the previous import.
        Saves no café.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedImport'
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
  /imports/{import_id}:
    get:
      operationId: getImport
      parameters:
      - in: path
        name: import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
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
  /imports/{import_id}/cities:
    put:
      operationId: putImportCities
      description: Matches again, with the rows that have no position looked up in
        these cities.
      parameters:
      - in: path
        name: import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportCitiesRequest'
        required: true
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
  /imports/{import_id}/confirm:
    post:
      operationId: postImportConfirmation
      description: Starts saving the chosen rows; the status becomes `saved`. Safe
        to repeat.
      parameters:
      - in: path
        name: import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportConfirmationRequest'
        required: true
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
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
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
      operationId: patchMe
      description: Edits the profile. Setting a name and a handle completes onboarding.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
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
      operationId: deleteMe
      description: Deletes the account at once, with all its records, files and sessions.
      parameters:
      - in: query
        name: handle
        schema:
          type: string
          minLength: 1
          pattern: ^[a-z0-9_]{3,20}$
        description: The member's own handle, as confirmation. Omitted before onboarding.
      tags:
      - me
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
  /moderation/cafes/{cafe_id}:
    get:
      operationId: getCafeCorrection
      description: Also returns a member's private café, while that member's report
        on it is open.
      parameters:
      - in: path
        name: cafe_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Cafe'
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
      operationId: patchCafeCorrection
      description: Corrects or closes the café and settles its open reports. Visits
        and stamps stay.
      parameters:
      - in: path
        name: cafe_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCafeCorrectionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Cafe'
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
  /moderation/photos/{storage_key}:
    get:
      operationId: getReportedPhoto
      description: Serves a photo listed by an open report, whatever its visit's visibility.
      parameters:
      - in: path
        name: storage_key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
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
  /places/nearest-cities:
    get:
      operationId: getNearestCities
      description: Lists the three nearest cities that have cafés.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - places
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearbyCityPage'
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
  /places/search:
    get:
      operationId: getPlaceSearch
      description: |-
        Lists the cafés within 25 km, nearest first. `q` alone also finds cafés further away.

        With `openNow`, a page can be short or empty although `next` is not null.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: Optional in a search by `q` alone.
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        description: Optional in a search by `q` alone.
      - in: query
        name: openNow
        schema:
          type: boolean
          default: false
        description: Only cafés known to be open.
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 80
        description: Words of the name.
      - in: query
        name: recommended
        schema:
          type: boolean
          default: false
        description: Only cafés that a followee would go back to.
      tags:
      - places
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlacePage'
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
  /places/similar:
    get:
      operationId: getSimilarCafes
      description: Lists up to three cafés with a similar name within 300 m, or any
        name within 25 m.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: name
        schema:
          type: string
          minLength: 1
          maxLength: 80
        required: true
      tags:
      - places
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CafePage'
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
  /profiles:
    get:
      operationId: getProfileSearch
      description: Finds members by name or handle, without case or accents.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 100
        description: Part of a name or handle.
        required: true
      tags:
      - profiles
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileRowPage'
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
  /profiles/{profile_id}:
    get:
      operationId: getProfile
      description: The counts cover only the visits and members that the caller may
        see.
      parameters:
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileDetail'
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
  /profiles/{profile_id}/followers:
    get:
      operationId: getProfileFollowers
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileRowPage'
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
  /profiles/{profile_id}/following:
    get:
      operationId: getProfileFollowing
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileRowPage'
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
  /profiles/{profile_id}/visits:
    get:
      operationId: getProfileVisits
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedVisitPage'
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
  /profiles/suggestions:
    get:
      operationId: getProfileSuggestions
      description: Lists active members whom the caller does not follow or has just
        followed.
      tags:
      - profiles
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileRowPage'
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
  /realtime/tickets:
    post:
      operationId: postSocketTicket
      description: Issues a ticket that opens `/realtime?ticket=` once, within 30
        seconds.
      tags:
      - realtime
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SocketTicket'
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
  /reports:
    get:
      operationId: getReports
      description: 'For moderators: lists the open reports, grouped by target, oldest
        first.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportGroupPage'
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
    post:
      operationId: postReports
      description: Hides nothing by itself. Reporting a target again answers 200 with
        the open report.
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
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
  /reports/{report_id}/dismiss:
    post:
      operationId: postDismissReport
      description: Settles all open reports on the target and leaves it as it is.
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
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
  /reports/{report_id}/hide:
    post:
      operationId: postHideReportedContent
      description: Hides the visit, photo or comment, and settles all open reports
        on it.
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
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
  /reports/{report_id}/suspend:
    post:
      operationId: postSuspendReportedAuthor
      description: Suspends the target's author, and settles all open reports on the
        target.
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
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
  /saved-cafes/{cafe_id}:
    put:
      operationId: putSavedCafe
      description: Saves the café or changes its state. An existing note stays.
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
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
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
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
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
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
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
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
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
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
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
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
  /visits/{visit_id}/comments:
    get:
      operationId: getComments
      description: Lists the visit's comments, oldest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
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
                $ref: '#/components/schemas/CommentPage'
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
    post:
      operationId: postComments
      description: A repeated `id` answers 200 with the stored comment, or 410 if
        it was deleted.
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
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
              $ref: '#/components/schemas/NewCommentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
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
  /visits/{visit_id}/interactions:
    get:
      operationId: getInteractions
      description: Counts the visit's likes and comments.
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
                $ref: '#/components/schemas/Interactions'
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
  /visits/{visit_id}/like:
    put:
      operationId: putLike
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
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
    delete:
      operationId: deleteLike
      parameters:
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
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
      - in: header
        name: X-Write-Sequence
        schema:
          type: integer
        description: A number below the session's highest answers 409 `stale_write`.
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
    CafeDetail:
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
        stats:
          allOf:
          - $ref: '#/components/schemas/CafeStats'
          readOnly: true
        recommendation:
          allOf:
          - $ref: '#/components/schemas/Recommendation'
          nullable: true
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
      - recommendation
      - stats
      - timeZone
      - website
    CafePage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Cafe'
      required:
      - next
      - results
    CafePhoto:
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
        visitId:
          type: string
          format: uuid
        visitedOn:
          type: string
          format: date
        profile:
          $ref: '#/components/schemas/ProfileSummary'
      required:
      - height
      - hidden
      - id
      - profile
      - storageKey
      - visitId
      - visitedOn
      - width
    CafePhotoPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/CafePhoto'
      required:
      - next
      - results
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
    CafeWithHoursPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/CafeWithHours'
      required:
      - next
      - results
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
    City:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        city:
          type: string
          description: For a district, its city.
        region:
          type: string
          nullable: true
        countryCode:
          type: string
        countryName:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        cafeCount:
          type: integer
        address:
          type: string
          nullable: true
          description: Always null for a city.
        hoursText:
          type: string
          nullable: true
          description: Always null for a city.
      required:
      - address
      - cafeCount
      - city
      - countryCode
      - countryName
      - hoursText
      - id
      - lat
      - lng
      - name
      - region
    CityPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/City'
      required:
      - next
      - results
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        profile:
          $ref: '#/components/schemas/ProfileSummary'
        text:
          type: string
        hidden:
          type: boolean
          description: Only its author sees a hidden comment.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - hidden
      - id
      - profile
      - text
    CommentPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
      required:
      - next
      - results
    CreatedImport:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Export:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        processedCount:
          type: integer
          description: Progress of the running step.
        totalCount:
          type: integer
          description: 0 until the step has started.
        status:
          $ref: '#/components/schemas/ExportStatusEnum'
        sizeBytes:
          type: integer
          description: 0 until the status is `ready`.
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
      - createdAt
      - expiresAt
      - fileName
      - id
      - processedCount
      - sizeBytes
      - status
      - totalCount
    ExportPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Export'
      required:
      - next
      - results
    ExportStatusEnum:
      enum:
      - building
      - ready
      - failed
      type: string
    FeedVisit:
      type: object
      description: A visit with the counts of its likes and comments.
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
        likeCount:
          type: integer
        commentCount:
          type: integer
        isLiked:
          type: boolean
      required:
      - cafe
      - cafeId
      - commentCount
      - cupScore
      - drink
      - hidden
      - id
      - isLiked
      - likeCount
      - note
      - photos
      - profile
      - roomScore
      - visibility
      - visitedOn
      - wouldGoBack
    FeedVisitPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/FeedVisit'
      required:
      - next
      - results
    FollowStateEnum:
      enum:
      - none
      - requested
      - following
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Import:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        processedCount:
          type: integer
          description: Progress of the running step.
        totalCount:
          type: integer
          description: 0 until the step has started.
        status:
          $ref: '#/components/schemas/ImportStatusEnum'
        savedCount:
          type: integer
          description: Cafés that were saved or given a note.
        cities:
          type: array
          items:
            $ref: '#/components/schemas/City'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
          description: Empty unless the status is `ready`.
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/Cafe'
          description: The cafés of all rows' `candidateIds`.
      required:
      - candidates
      - cities
      - fileName
      - id
      - processedCount
      - rows
      - savedCount
      - status
      - totalCount
    ImportChoiceRequest:
      type: object
      properties:
        rowNumber:
          type: integer
        cafeId:
          type: string
          format: uuid
          nullable: true
          description: The row's café or a candidate. Null adds a new café.
      required:
      - cafeId
      - rowNumber
    ImportCitiesRequest:
      type: object
      properties:
        cityIds:
          type: array
          items:
            type: integer
          maxItems: 20
      required:
      - cityIds
    ImportConfirmationRequest:
      type: object
      properties:
        choices:
          type: array
          items:
            $ref: '#/components/schemas/ImportChoiceRequest'
          maxItems: 5000
          minItems: 1
      required:
      - choices
    ImportRow:
      type: object
      properties:
        number:
          type: integer
          description: The spreadsheet row or GeoJSON feature, from 1.
        name:
          type: string
          nullable: true
        address:
          type: string
          nullable: true
        note:
          type: string
          nullable: true
        isNoteTruncated:
          type: boolean
        state:
          $ref: '#/components/schemas/StateEnum'
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        canBeAdded:
          type: boolean
        isFromExport:
          type: boolean
          description: If true, the place is known to be a café.
        outcome:
          $ref: '#/components/schemas/OutcomeEnum'
        skipReason:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/SkipReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
        cafe:
          allOf:
          - $ref: '#/components/schemas/Cafe'
          nullable: true
        newCafeKey:
          type: integer
          nullable: true
          description: New or ambiguous rows with the same key add one café.
        candidateIds:
          type: array
          items:
            type: string
            format: uuid
          description: Best first.
      required:
      - address
      - cafe
      - canBeAdded
      - candidateIds
      - isFromExport
      - isNoteTruncated
      - lat
      - lng
      - name
      - newCafeKey
      - note
      - number
      - outcome
      - skipReason
      - state
    ImportStatusEnum:
      enum:
      - matching
      - ready
      - saving
      - saved
      - failed
      type: string
    ImportUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: CSV or GeoJSON in UTF-8, of at most 10 MB and 5,000 rows.
      required:
      - file
    Interactions:
      type: object
      properties:
        likeCount:
          type: integer
        commentCount:
          type: integer
        isLiked:
          type: boolean
      required:
      - commentCount
      - isLiked
      - likeCount
    KindEnum:
      enum:
      - follow
      - follow_request
      - follow_approval
      - like
      - comment
      type: string
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
          nullable: true
          description: Null before onboarding.
        handle:
          type: string
          nullable: true
          description: Null before onboarding.
        isModerator:
          type: boolean
        approvesFollowers:
          type: boolean
      required:
      - approvesFollowers
      - displayName
      - email
      - handle
      - id
      - isModerator
    NearbyCity:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        city:
          type: string
          description: For a district, its city.
        region:
          type: string
          nullable: true
        countryCode:
          type: string
        countryName:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        cafeCount:
          type: integer
        address:
          type: string
          nullable: true
          description: Always null for a city.
        hoursText:
          type: string
          nullable: true
          description: Always null for a city.
        distanceMeters:
          type: integer
      required:
      - address
      - cafeCount
      - city
      - countryCode
      - countryName
      - distanceMeters
      - hoursText
      - id
      - lat
      - lng
      - name
      - region
    NearbyCityPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/NearbyCity'
      required:
      - next
      - results
    NewCafeRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          minLength: 1
          maxLength: 80
        id:
          type: string
          format: uuid
      required:
      - id
      - lat
      - lng
      - name
    NewCommentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - id
      - text
    NewReportRequest:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/TargetTypeEnum'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReasonEnum'
        details:
          type: string
          nullable: true
          maxLength: 500
      required:
      - reason
      - targetId
      - targetType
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
    Notification:
      type: object
      properties:
        id:
          type: integer
        kind:
          $ref: '#/components/schemas/KindEnum'
        actor:
          $ref: '#/components/schemas/ProfileSummary'
        visitId:
          type: string
          format: uuid
          nullable: true
          description: Set for likes and comments.
        cafeName:
          type: string
          nullable: true
          description: Set for likes and comments.
        commentText:
          type: string
          nullable: true
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - actor
      - cafeName
      - commentText
      - createdAt
      - id
      - isRead
      - kind
      - visitId
    NotificationPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - next
      - results
    NullEnum:
      enum:
      - null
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
    OutcomeEnum:
      enum:
      - matched
      - ambiguous
      - new
      - skipped
      type: string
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
    PassportCounts:
      type: object
      properties:
        stampCount:
          type: integer
        cafeCount:
          type: integer
        cityCount:
          type: integer
        countryCount:
          type: integer
      required:
      - cafeCount
      - cityCount
      - countryCount
      - stampCount
    PatchedCafeCorrectionRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 255
        address:
          type: string
          nullable: true
          maxLength: 255
        hoursText:
          type: string
          nullable: true
          maxLength: 255
        website:
          nullable: true
          oneOf:
          - type: string
            format: uri
            maxLength: 255
          - type: string
            maxLength: 0
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        isClosed:
          type: boolean
    PatchedMeUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 30
        handle:
          type: string
          minLength: 1
          description: Case and a leading @ are ignored.
          pattern: ^[a-z0-9_]{3,20}$
        approvesFollowers:
          type: boolean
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
    Place:
      type: object
      description: A café in search results. Its open intervals cover 7 days.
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
        stats:
          allOf:
          - $ref: '#/components/schemas/CafeStats'
          readOnly: true
        recommendation:
          allOf:
          - $ref: '#/components/schemas/Recommendation'
          nullable: true
          readOnly: true
        distanceMeters:
          type: integer
          nullable: true
          description: Null in a search without a position.
        coverPhoto:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
          readOnly: true
      required:
      - address
      - city
      - cityId
      - countryCode
      - countryName
      - coverPhoto
      - distanceMeters
      - hoursText
      - hoursValidUntil
      - id
      - isClosed
      - lat
      - lng
      - name
      - openIntervals
      - recommendation
      - stats
      - timeZone
      - website
    PlacePage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Place'
      required:
      - next
      - results
    ProfileDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        handle:
          type: string
        followState:
          $ref: '#/components/schemas/FollowStateEnum'
        approvesFollowers:
          type: boolean
        followsViewer:
          type: boolean
        followerCount:
          type: integer
        followingCount:
          type: integer
        passport:
          $ref: '#/components/schemas/PassportCounts'
      required:
      - approvesFollowers
      - displayName
      - followState
      - followerCount
      - followingCount
      - followsViewer
      - handle
      - id
      - passport
    ProfileRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        handle:
          type: string
        followState:
          $ref: '#/components/schemas/FollowStateEnum'
        approvesFollowers:
          type: boolean
      required:
      - approvesFollowers
      - displayName
      - followState
      - handle
      - id
    ProfileRowPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProfileRow'
      required:
      - next
      - results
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
    ProfileSummaryPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProfileSummary'
      required:
      - next
      - results
    ReadActivityRequest:
      type: object
      properties:
        latestId:
          type: integer
          minimum: 1
          description: The id of the newest notification that the member has seen.
      required:
      - latestId
    ReasonCount:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/ReasonEnum'
        reportCount:
          type: integer
      required:
      - reason
      - reportCount
    ReasonEnum:
      enum:
      - spam
      - offensive
      - not_a_visit
      - closed
      - duplicate
      - wrong
      - other
      type: string
    Recommendation:
      type: object
      description: The followees whose latest visit that the viewer may see says that
        they would go back.
      properties:
        followeeCount:
          type: integer
        followees:
          type: array
          items:
            $ref: '#/components/schemas/ProfileSummary'
          description: The three most recent visitors.
      required:
      - followeeCount
      - followees
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Report:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/TargetTypeEnum'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReasonEnum'
        details:
          type: string
          nullable: true
          maxLength: 500
        id:
          type: string
          format: uuid
      required:
      - id
      - reason
      - targetId
      - targetType
    ReportGroup:
      type: object
      description: The open reports on one target. It does not name the reporters.
      properties:
        id:
          type: string
          format: uuid
          description: The oldest report's id.
        targetType:
          $ref: '#/components/schemas/TargetTypeEnum'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReasonEnum'
        createdAt:
          type: string
          format: date-time
        author:
          allOf:
          - $ref: '#/components/schemas/ProfileSummary'
          nullable: true
        cafe:
          allOf:
          - $ref: '#/components/schemas/Cafe'
          nullable: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        reportedTexts:
          type: array
          items:
            type: string
          description: Each version of the text that was reported.
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/ReasonCount'
        details:
          type: array
          items:
            type: string
          description: What the reporters added.
      required:
      - author
      - cafe
      - createdAt
      - details
      - id
      - photos
      - reason
      - reasons
      - reportedTexts
      - targetId
      - targetType
    ReportGroupPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReportGroup'
      required:
      - next
      - results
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
    SkipReasonEnum:
      enum:
      - no_name_or_position
      - invalid_position
      - extra_cells
      - needs_city
      - not_in_city
      - no_cafe_at_position
      - duplicate
      - already_saved
      type: string
    SocketTicket:
      type: object
      properties:
        ticket:
          type: string
          format: uuid
      required:
      - ticket
    StateEnum:
      enum:
      - want_to_try
      - visited
      - go_back
      type: string
    TargetTypeEnum:
      enum:
      - visit
      - photo
      - comment
      - profile
      - cafe
      type: string
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    UnreadActivity:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: Spaces are ignored.
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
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
    VisitPage:
      type: object
      description: One page of a list.
      properties:
        next:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
      required:
      - next
      - results
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
