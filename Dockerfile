FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN mkdir /package && npm pack --pack-destination /package

FROM node:24-bookworm-slim
RUN --mount=type=bind,from=build,source=/package,target=/package \
    npm install --global --no-audit --no-fund /package/*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
# glibc otherwise keeps freed memory for each thread, which makes a burst of photos costly.
ENV MALLOC_ARENA_MAX=2
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s --timeout=10s \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/ready`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["home-tidying-organizer"]
CMD ["serve"]
