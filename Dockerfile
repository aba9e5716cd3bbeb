FROM node:24-trixie-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-trixie-slim
# For `backup` and `restore`. It must be the Postgres server's version or later.
RUN apt-get update && apt-get install -y --no-install-recommends postgresql-client && rm -rf /var/lib/apt/lists/*
COPY --from=build /tmp/fishing-permits-*.tgz /tmp/
RUN npm install --global --ignore-scripts /tmp/fishing-permits-*.tgz && npm cache clean --force && install -d -o node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8080/api/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["fishing-permits"]
CMD ["serve"]
