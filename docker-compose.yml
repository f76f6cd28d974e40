services:
  paperless-meeting:
    build: .
    restart: unless-stopped
    ports:
      # This computer only. Write '8080:8080' to let in the tablets of a network that you trust.
      - '127.0.0.1:8080:8080'
    env_file:
      - path: .env
        required: false
    environment:
      PORT: 8080
      DATA_DIR: /data
    volumes:
      - data:/data

volumes:
  data:
