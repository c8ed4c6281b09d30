import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';

import { PanelLayout } from './panel/PanelLayout';
import { createPreview } from './preview';
import { createFakeMapProvider } from './standins/fakeMapProvider';

const preview = createPreview();
const map = createFakeMapProvider();
globalThis.preview = preview;
preview.simulation.start().then(preview.services.start, console.error);

registerRootComponent(() =>
  createElement(PanelLayout, { preview }, createElement(App, { services: preview.services, map })),
);
