FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
# ffmpeg makes the small copy of each video; the PostgreSQL client is for backup and restore.
RUN apt-get update \
  && apt-get install --yes --no-install-recommends ca-certificates ffmpeg postgresql-client \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /tmp/social-network-payments-*.tgz /tmp/snp.tgz
RUN npm install --global /tmp/snp.tgz \
  && rm -rf /tmp/snp.tgz /root/.npm \
  && install --directory --owner node /data
USER node
WORKDIR /data
EXPOSE 3000
ENTRYPOINT ["snp"]
CMD ["serve", "--host", "0.0.0.0"]
