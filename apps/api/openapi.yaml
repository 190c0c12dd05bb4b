openapi: 3.0.3
info:
  title: Cupstamp API
  version: 1.0.0
paths:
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
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
