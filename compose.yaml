# Reads .env; see docs/operations.md.
name: turnwell

services:
  server:
    build:
      context: .
      args:
        - EXPO_PUBLIC_BUGSNAG_API_KEY
    env_file: .env
    environment:
      DATABASE_URL: postgresql://turnwell@database/turnwell
      PGPASSWORD: ${POSTGRES_PASSWORD}
      HOST: 0.0.0.0
      PORT: 3000
    ports:
      - ${HOST:-127.0.0.1}:${PORT:-3000}:3000
    depends_on:
      database:
        condition: service_healthy
    init: true
    restart: unless-stopped
    stop_grace_period: 30s

  database:
    image: postgres:17
    # These settings keep row values, so patient data, out of the log.
    command: postgres -c log_error_verbosity=terse -c log_parameter_max_length=0
    environment:
      POSTGRES_USER: turnwell
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the image's first-run server listens only on the Unix socket.
      test: pg_isready --host=127.0.0.1 --username=turnwell
      interval: 5s
      retries: 12
    restart: unless-stopped

volumes:
  database:
