# One machine behind Caddy, which fetches the TLS certificate. See docs/scaling.md.
services:
  palace:
    build: .
    init: true
    restart: unless-stopped
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN to the name of this server}
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL, or sign-in links would go to the log}
      MAIL_FROM: ${MAIL_FROM:-}
      DATABASE_URL: ${DATABASE_URL:-}
      S3_URL: ${S3_URL:-}
    volumes:
      - data:/data
      - ${KEY_FOLDER:?Set KEY_FOLDER to the folder for master.key}:/key

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to palace:4780
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']

volumes:
  data:
  certificates:
