# Both installs follow the lock file. They leave out the project's own optional dependencies,
# which are copies of Node for machines that have an older one.
FROM node:24-trixie-slim AS build
WORKDIR /app
COPY . .
RUN npm pkg delete optionalDependencies && npm ci --ignore-scripts && npm run build

FROM node:24-trixie-slim
# For `backup` and `restore`. It must be the Postgres server's version or later.
RUN apt-get update && apt-get install -y --no-install-recommends postgresql-client && rm -rf /var/lib/apt/lists/*
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm pkg delete optionalDependencies workspaces && npm ci --omit=dev --ignore-scripts --cache /tmp/npm && rm -rf /tmp/npm
COPY bin bin
COPY server/assets server/assets
COPY --from=build /app/server/dist server/dist
COPY --from=build /app/client/dist client/dist
RUN ln -s /app/bin/fishing-permits.js /usr/local/bin/fishing-permits && install -d -o node /data
USER node
ENV HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["fishing-permits"]
CMD ["serve"]
