import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { App } from '../src/App';
import { preparePreview } from './preview/preparePreview';

const preview = preparePreview(new URLSearchParams(window.location.search));

function PreviewApp(): ReactElement {
  const { adapters, exposeHandle } = use(preview);
  return <App adapters={adapters} onReady={exposeHandle} />;
}

registerRootComponent(() => (
  <Suspense>
    <PreviewApp />
  </Suspense>
));
