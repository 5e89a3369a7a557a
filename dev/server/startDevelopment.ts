// Starts the backend, the SMTP sink and the browser preview.
import { createServer } from 'vite';
import { DatabaseConnectionError } from '../../backend/src/database/databaseErrors';
import {
  startDevelopmentBackend,
  type DevelopmentBackend,
} from '../backend/startDevelopmentBackend';
import { TEST_LOGINS } from '../backend/testLogins';
import { createSampleInstallation } from '../installation/createSampleInstallation';
import { createDevelopmentRoutes } from './createDevelopmentRoutes';
import { isPortInUse } from './isPortInUse';

const API_PORT = Number(process.env.API_PORT ?? 5170);

/** Returns null if PostgreSQL is unreachable. */
async function startBackendIfPossible(): Promise<DevelopmentBackend | null> {
  try {
    return await startDevelopmentBackend({
      port: (await isPortInUse(API_PORT)) ? 0 : API_PORT,
      shouldSeedWorld: true,
    });
  } catch (error) {
    if (!(error instanceof DatabaseConnectionError)) {
      throw error;
    }
    console.warn(`${error.message} The preview runs without accounts.`);
    return null;
  }
}

async function startDevelopment() {
  console.log('Preparing the sample data…');
  const backend = await startBackendIfPossible();
  const server = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    plugins: [
      createDevelopmentRoutes(backend, await createSampleInstallation(backend)),
    ],
    server: {
      proxy: backend
        ? {
            '/api/': {
              target: backend.apiUrl,
              rewrite: path => path.replace('/api', ''),
            },
          }
        : {},
    },
  });
  await server.listen();

  const previewUrl = server.resolvedUrls!.local[0];
  console.log(
    `\n  Sample driver  ${previewUrl}\n  Fresh install  ${previewUrl}?fresh`,
  );
  if (backend) {
    console.log(`  API            ${backend.apiUrl}`);
    console.log(
      `  Test logins    ${TEST_LOGINS.map(login => login.email).join(', ')}`,
    );
  }
}

startDevelopment();
