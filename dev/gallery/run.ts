import Metro from 'metro';
import { loadWebConfig } from '../../scripts/web/metro.ts';
import { createPreviewMiddleware } from '../runner/previewFiles.ts';

const HOST = '127.0.0.1';
const BUNDLE_URL = '/dev/gallery/index.bundle?platform=web&dev=true&lazy=false';

const port = Number(process.env.PORT ?? 3001);
const galleryUrl = `http://${HOST}:${port}`;

// The page requires an API address, though the gallery calls no API.
await Metro.runServer(await loadWebConfig(port), {
  host: HOST,
  unstable_extraMiddleware: [createPreviewMiddleware(galleryUrl, BUNDLE_URL)],
});
console.log(`The component gallery is at ${galleryUrl}.`);
