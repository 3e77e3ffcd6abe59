# The server, Postgres, and Caddy for TLS. Copy settings.example to .env here and fill it in.
name: home-tidying-organizer

services:
  app:
    build: ..
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://tidy:${POSTGRES_PASSWORD:?Set it in .env}@postgres/tidy
      TRUST_PROXY: 1
    volumes:
      - data:/data
    networks: [front, back]
    depends_on:
      postgres:
        condition: service_healthy
    stop_grace_period: 45s
    read_only: true
    tmpfs: [/tmp]
    cap_drop: [ALL]
    security_opt: ['no-new-privileges:true']

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: tidy
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - postgres:/var/lib/postgresql/data
    networks: [back]
    shm_size: 256mb
    healthcheck:
      # Over TCP, because the image's first start runs a passing server on the socket alone.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=tidy]
      interval: 5s
      retries: 12

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set it in .env}
      UPSTREAM: app:3000
    ports: ['80:80', '443:443', '443:443/udp']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks: [front]

networks:
  # With IPv6 of its own, Docker hands Caddy each client's address, and not that of its gateway.
  front:
    enable_ipv6: true
  back:
    internal: true

volumes:
  data:
  postgres:
  certificates:
