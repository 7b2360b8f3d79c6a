import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { previewAdapters } from './adapters';

// The transform makes the body the containing block of modals, which keeps them at phone width.
document.body.style.cssText = 'max-width: 430px; margin: 0 auto; transform: translateZ(0)';
document.documentElement.style.background = '#DDE2EE';

registerRootComponent(function PreviewApp() {
  return createElement(App, { adapters: previewAdapters, apiUrl: `${location.origin}/api` });
});
