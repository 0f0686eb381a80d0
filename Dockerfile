FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp && npm install --global --prefix /opt/palace /tmp/*.tgz

FROM node:22-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ffmpeg \
  && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -g node -m 700 /data
COPY --from=build /opt/palace /opt/palace
# No volume is declared for /key, so that the key is never made where it would go with the container.
ENV PATH=/opt/palace/bin:$PATH \
  PALACE_DATA_DIR=/data \
  PALACE_KEY_FILE=/key/master.key \
  PALACE_LISTEN_HOST=0.0.0.0
USER node
VOLUME /data
EXPOSE 4780
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4780/health').then(reply => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["memory-palace"]
