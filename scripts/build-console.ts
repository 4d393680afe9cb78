import { cp, rm, writeFile } from 'node:fs/promises';
import { buildWebBundle } from './web/metro.ts';
import { renderPage } from './web/page.ts';

const OUTPUT_DIRECTORY = 'build/console';

const apiUrl = URL.parse(process.env.API_URL ?? '');
const isLoopback = ['127.0.0.1', 'localhost'].includes(apiUrl?.hostname ?? '');
if (apiUrl === null || (apiUrl.protocol !== 'https:' && !isLoopback)) {
  console.error(
    `API_URL must be the API's HTTPS origin; got "${process.env.API_URL ?? ''}".`
  );
  process.exit(1);
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await buildWebBundle({
  entryFile: 'src/console.tsx',
  outputFile: `${OUTPUT_DIRECTORY}/app.js`,
  shouldMinify: true,
});
await cp('web/app.css', `${OUTPUT_DIRECTORY}/app.css`);
await cp('assets/fonts', `${OUTPUT_DIRECTORY}/fonts`, { recursive: true });
await writeFile(
  `${OUTPUT_DIRECTORY}/index.html`,
  renderPage(apiUrl.href.replace(/\/$/, ''), 'app.js')
);
console.log(`Built the Agent Console in ${OUTPUT_DIRECTORY}.`);
