// Serves the output of `npm run build:preview` on the loopback port given as the first argument.
import { createServer } from 'node:http'
import serveFiles from 'serve-handler'

createServer((request, response) => serveFiles(request, response, { public: 'dev/dist' })).listen(
  Number(process.argv[2]),
  '127.0.0.1',
)
