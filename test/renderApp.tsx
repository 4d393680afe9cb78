import { App } from '../src/App';
import { prepareDevice, renderOnPhone, type RenderOptions } from './render';

/** Renders the whole app. Slower than `renderScreen`: it loads every feature. */
export async function renderApp(options: RenderOptions = {}) {
  const device = await prepareDevice(options);
  return {
    ...(await renderOnPhone(<App services={device.services} />)),
    ...device,
  };
}
