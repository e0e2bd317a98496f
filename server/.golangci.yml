version: '2'
linters:
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - lll
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - pkg: tallylight/server/dev
              desc: production code must build without dev/
    exhaustive:
      default-signifies-exhaustive: true
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
    rules:
      # openapi.yaml documents the handlers.
      - path: internal/httpapi/
        linters: [revive]
        text: 'exported method Server\.'
formatters:
  enable: [gofumpt, goimports]
  settings:
    gofumpt:
      module-path: tallylight/server
    goimports:
      local-prefixes: [tallylight/server]
