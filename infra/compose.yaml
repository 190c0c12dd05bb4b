# Cupstamp on one host. PostgreSQL and the mail server are reached by address; see .env.example.
name: cupstamp

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build:
    context: ../apps/api
    dockerfile: ../../infra/Dockerfile
  init: true
  env_file: .env
  environment:
    REDIS_URL: redis://redis:6379/0
    LOCAL_HOSTS: redis,host.docker.internal
  extra_hosts:
    - host.docker.internal:host-gateway
  volumes:
    - ${MEDIA_DIRECTORY:?}:/media
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  migrate:
    <<: *server
    command: python manage.py migrate --no-input
    restart: 'no'
    depends_on: [redis]

  api-1: *server
  api-2: *server

  socket:
    <<: *server
    # At a higher verbosity, daphne's access log would print tickets.
    command: daphne --verbosity 0 --bind 0.0.0.0 --port 8000 config.asgi:application

  worker:
    <<: *server
    command: celery --app config worker --concurrency 2
    stop_grace_period: 2m

  scheduler:
    <<: *server
    command: celery --app config beat --schedule /tmp/schedule

  redis:
    <<: *service
    image: redis:7-alpine
    command: redis-server --appendonly yes
    volumes:
      - redis-data:/data

  proxy:
    <<: *service
    image: caddy:2.11-alpine
    environment:
      SITE_ADDRESS: ${DOMAIN:?}
      API_UPSTREAMS: api-1:8000 api-2:8000
      SOCKET_UPSTREAMS: socket:8000
    ports:
      - 80:80
      - 443:443
      - 443:443/udp
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy-data:/data

networks:
  default:
    # Otherwise Docker relays all IPv6 clients from one address, and they share its rate limit.
    enable_ipv6: true

volumes:
  caddy-data:
  redis-data:
