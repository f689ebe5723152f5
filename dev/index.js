import '@/dev/preview.css';
import '@/dev/svgTransformOrigin';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { previewAdapters } from '@/dev/adapters';
import { injectFailure } from '@/dev/adapters/injectFailure';
import { searchParams } from '@/dev/searchParams';

const MAX_PHONE_WIDTH = 500;

const adapters = injectFailure(previewAdapters, searchParams.get('failure'));

registerRootComponent(function PreviewApp() {
  // An iframe gives the app a phone-sized window, which a sized element would not.
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    return <iframe title="Alcove" src={window.location.href} className="phone-frame" />;
  }
  return <App adapters={adapters} />;
});
