// Usage: npm run dev:fake-server, in place of the real server.
import {FAILURE_NAMES, startFakeServer} from './startFakeServer.ts';

const {url} = await startFakeServer(Number(process.env.API_PORT ?? 5050));

console.log(`Fake community API: ${url}, failing with 500.`);
console.log(`Open ${url}/fail/NAME to select: ${FAILURE_NAMES.join(', ')}.`);
