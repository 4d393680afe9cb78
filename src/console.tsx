import { App } from './App';
import { createBrowserServices } from './services/browser';
import { renderRoot } from './services/browser/renderRoot';

renderRoot(<App services={createBrowserServices()} />);
