import path from 'node:path';

/** Builds the browser preview and serves it on a free port for the whole run. */
export default async function servePreview() {
  const {build, preview} = await import('vite');
  const options = {
    configFile: path.join(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'error',
  } as const;
  await build(options);
  const server = await preview({
    ...options,
    preview: {host: '127.0.0.1', port: 0},
  });
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return () => server.close();
}
