# Build from the repository root: docker build --file backend/Dockerfile .
FROM node:24-alpine

ENV NODE_ENV=production
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY backend/package.json backend/
RUN npm ci --workspace backend --workspace core --omit dev && npm cache clean --force

COPY core/src core/src
COPY backend/migrations backend/migrations
COPY backend/src backend/src

USER node
EXPOSE 4000
HEALTHCHECK CMD wget -q -O /dev/null "http://127.0.0.1:${PORT:-4000}/health" || exit 1

# Without npm in between, so that SIGTERM reaches the process.
CMD ["node", "backend/src/index.js"]
