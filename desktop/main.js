import envPaths from 'env-paths';
import {buildProductionPage} from './buildPage';
import {nodeDns, nodeHttp, nodeSockets} from './host/nodeSockets';
import {systemKeyring} from './host/systemKeyring';
import {runDesktop} from './runDesktop';

// The browser keeps storage and permissions per origin, so the port is fixed.
const HOST_PORT = 17373;

async function startDesktop() {
  await runDesktop({
    port: HOST_PORT,
    dataDirectory: envPaths('Overlink', {suffix: ''}).data,
    pageFiles: await buildProductionPage('desktop/browser/index.js'),
    adapters: {
      sockets: nodeSockets,
      dns: nodeDns,
      http: nodeHttp,
      secureStorage: systemKeyring,
    },
    browserArguments: process.argv.slice(2),
  });
}

startDesktop().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Overlink is already open, or another program is using port ${HOST_PORT}.`
      : error.message,
  );
  process.exitCode = 1;
});
