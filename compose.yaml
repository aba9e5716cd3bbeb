# One instance, for a proxy on the same machine to end TLS for. The settings, and a
# POSTGRES_PASSWORD of letters and digits, go in `.env`; see docs/operations.md.
services:
  app:
    build: .
    restart: unless-stopped
    stop_grace_period: 40s
    env_file: .env
    # These win over `.env`, whose values for a run outside the container would be wrong inside it.
    environment:
      HOST: 0.0.0.0
      PORT: 8080
      DATA_DIR: /data
      DATABASE_URL: postgres://permits:${POSTGRES_PASSWORD:?}@postgres/permits
    ports: ['127.0.0.1:8080:8080']
    volumes: ['uploads:/data']
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: permits
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username permits
      interval: 5s

volumes:
  uploads:
  database:
