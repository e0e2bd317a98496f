package: api
output: api.gen.go
generate:
  gin-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # Socket events are schemas that no route references.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
