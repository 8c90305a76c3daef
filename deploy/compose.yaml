# Two nodes behind Caddy, on one machine. docs/operating.md says what goes in deploy/.env.
name: snp

x-node: &node
  build: ..
  restart: unless-stopped
  stop_grace_period: 150s
  env_file: .env
  environment:
    DATABASE_URL: postgres://snp:${POSTGRES_PASSWORD:?}@postgres/snp
    TRUSTED_PROXIES: 172.30.0.2
    CONSOLE_HOST: 0.0.0.0
    METRICS_HOST: 0.0.0.0
    METRICS_PORT: 9464
  # On one machine the nodes can share a disk. Across machines, set the S3 variables.
  volumes: [media:/data]
  depends_on:
    postgres: { condition: service_healthy }

x-database: &database
  build: postgres
  restart: unless-stopped
  # Docker's 64 MB is too little for the audit's parallel queries.
  shm_size: 512mb
  environment:
    POSTGRES_USER: snp
    POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    PGBACKREST_PG1_PATH: /var/lib/postgresql/data
    PGBACKREST_PG1_USER: snp
    PGBACKREST_REPO1_CIPHER_PASS: ${ARCHIVE_PASSWORD:?}
  volumes:
    - database:/var/lib/postgresql/data
    - database-socket:/var/run/postgresql
    - ${ARCHIVE_DIR:?}:/var/lib/pgbackrest

services:
  node-a: *node
  node-b: *node

  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ["80:80", "443:443", "127.0.0.1:4000:4000"]
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?}
    volumes: [./Caddyfile:/etc/caddy/Caddyfile:ro, certificates:/data]
    networks:
      default: { ipv4_address: 172.30.0.2 }

  postgres:
    <<: *database
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, snp]
      interval: 2s
      retries: 30

  full-copies:
    <<: *database
    entrypoint: [sh, -c]
    command:
      [
        "chown postgres: /var/lib/pgbackrest && while gosu postgres /etc/snp/back-up.sh; do sleep 1d; done",
      ]
    stop_signal: SIGKILL
    depends_on:
      postgres: { condition: service_healthy }

networks:
  default:
    ipam:
      config:
        - { subnet: 172.30.0.0/24, ip_range: 172.30.0.128/25 }

volumes:
  certificates:
  database:
  database-socket:
  media:
