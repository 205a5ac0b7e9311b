services:
  server:
    build:
      context: .
      args:
        EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY: ${EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY:-}
    env_file: .env
    environment:
      DATABASE_URL: postgres://trailmuster:${POSTGRES_PASSWORD}@database/trailmuster
      HOST: 0.0.0.0
      PORT: 3000
      # The port is published on loopback only, so every request comes through the host's proxy.
      TRUST_PROXY: ${TRUST_PROXY:-}
    ports:
      - "127.0.0.1:${PORT:-3000}:3000"
    depends_on:
      database:
        condition: service_healthy
    restart: unless-stopped
    stop_grace_period: 30s

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: trailmuster
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ["CMD", "pg_isready", "--host=127.0.0.1", "--username=trailmuster"]
      interval: 2s
      retries: 30
    restart: unless-stopped

volumes:
  database:
