const { createFakeApi } = require('./createFakeApi');

const port = Number(process.argv[2]);
const host = process.env.DEV_OFFLINE === '1' ? '127.0.0.1' : '0.0.0.0';

createFakeApi().listen(port, host, () => {
  console.log(`Fake API  http://localhost:${port}/api (accepts any e-mail address and password)`);
  console.log(`Switches  curl -X PUT localhost:${port}/switches -d '{"delayMs": 11000}'`);
});
