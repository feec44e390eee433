server:
  host: "127.0.0.1"
  port: 8080
  log_level: info

backup:
  schedule: "0 3 * * *"
  keep_days: 30
