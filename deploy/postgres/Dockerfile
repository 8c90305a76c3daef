FROM postgres:15
RUN apt-get update \
  && apt-get install --yes --no-install-recommends pgbackrest \
  && rm -rf /var/lib/apt/lists/* /etc/pgbackrest.conf
COPY pgbackrest.conf /etc/pgbackrest/
COPY archive.conf back-up.sh /etc/snp/
RUN printf "include '%s'\n" "$PGDATA/postgresql.conf" /etc/snp/archive.conf > /etc/snp/postgresql.conf
CMD ["postgres", "-c", "config_file=/etc/snp/postgresql.conf"]
