import type { Plugin } from 'vite';
import type { DevelopmentBackend } from '../backend/startDevelopmentBackend';
import { createInstallation } from '../installation/createInstallation';
import type { InstallationSnapshot } from '../installation/installationSnapshot';

/** Serves the JSON that the preview and its dev panel request. */
export function createDevelopmentRoutes(
  backend: DevelopmentBackend | null,
  sampleSnapshot: InstallationSnapshot,
): Plugin {
  return {
    name: 'development-routes',
    async configureServer({ middlewares }) {
      const freshSnapshot = (await createInstallation()).createSnapshot();
      const routes = {
        '/dev/installations/sample': () => sampleSnapshot,
        '/dev/installations/fresh': () => freshSnapshot,
        '/dev/mails': () => backend?.listMails() ?? [],
      };
      for (const [path, getBody] of Object.entries(routes)) {
        middlewares.use(path, (_request, response) => {
          response.setHeader('Content-Type', 'application/json');
          response.end(JSON.stringify(getBody()));
        });
      }
      if (!backend) {
        middlewares.use('/api', (_request, response) =>
          response.writeHead(503).end(),
        );
      }
    },
  };
}
