import { renderRoot } from '../src/services/browser/renderRoot';
import { Device } from './device/Device';
import { Workbench } from './panel/Workbench';

const MIN_WORKBENCH_WIDTH = 800;

const isDeviceOnly =
  new URLSearchParams(location.search).has('device') ||
  window.innerWidth < MIN_WORKBENCH_WIDTH;

renderRoot(
  <>
    <link rel="stylesheet" href="/panel.css" />
    {isDeviceOnly ? <Device /> : <Workbench />}
  </>
);
