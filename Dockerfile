FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack && npm install --global --prefix /opt/paperless ./paperless-meeting-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/paperless /opt/paperless
RUN install -d -o node -g node /data
ENV PATH=/opt/paperless/bin:$PATH NODE_ENV=production DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["paperless-meeting"]
# A container is reached through its published port, never through its own loopback.
CMD ["--lan"]
