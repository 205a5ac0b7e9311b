FROM node:24-slim AS manifests
WORKDIR /app
# npm checks the lock file against the manifest of every workspace.
COPY package.json package-lock.json .npmrc ./
COPY contract/package.json contract/
COPY server/package.json server/
COPY client/package.json client/
COPY dev/package.json dev/
COPY test/package.json test/
COPY bench/package.json bench/

FROM manifests AS build
RUN npm ci --ignore-scripts -w contract -w server -w client --include-workspace-root
COPY tsconfig.base.json ./
COPY contract contract
COPY server server
COPY client client
ARG EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY
RUN npm run build

FROM manifests AS runtime-dependencies
RUN npm ci --ignore-scripts -w server --omit=dev

FROM node:24-slim
WORKDIR /app
ENV NODE_ENV=production PORT=3000
COPY package.json ./
COPY --from=runtime-dependencies /app/node_modules node_modules
COPY --from=runtime-dependencies /app/server server
COPY --from=build /app/server/migrations server/migrations
COPY --from=build /app/server/dist server/dist
COPY --from=build /app/client/dist client/dist
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(response => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "server/dist/main.js"]
