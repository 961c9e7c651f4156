import { createRoot } from 'react-dom/client';
import { AppRegistry, StyleSheet, View } from 'react-native';
import { App } from '../../src/App';
import type { Services } from '../../src/services/types';
import { LARGE_DEMO_CONTENT } from '../demo/largeDemoContent';
import { DEMO_CONTENT, seedDemoLedger } from '../demo/seedDemoLedger';
import {
  createPreviewServices,
  type PreviewOptions,
} from './createPreviewServices';
import { loadFonts } from './loadFonts';

declare global {
  interface Window {
    /** Set by the screenshot run, to delay or fail service calls. */
    interceptServices?(services: Services): void;
  }
}

const PHONE_WIDTH = 390;

const styles = StyleSheet.create({ root: { flex: 1 } });

function readPreviewOptions(): PreviewOptions {
  switch (new URLSearchParams(window.location.search).get('demo')) {
    case null:
      return { namespace: 'main', isPersistent: true };
    case 'large':
      return {
        namespace: 'large-demo',
        isPersistent: false,
        seedFiles: services => seedDemoLedger(services, LARGE_DEMO_CONTENT),
      };
    default:
      return {
        namespace: 'demo',
        isPersistent: true,
        seedFiles: services => seedDemoLedger(services, DEMO_CONTENT),
      };
  }
}

async function startApp(rootTag: HTMLElement): Promise<void> {
  const [services] = await Promise.all([
    createPreviewServices(readPreviewOptions()),
    loadFonts(),
  ]);
  window.interceptServices?.(services);
  const dir = services.layoutDirection.isRightToLeft ? 'rtl' : 'ltr';
  // Modals render outside the root element and inherit the document's direction.
  document.dir = dir;
  AppRegistry.registerComponent('Saldora', () => () => (
    // @ts-expect-error dir is a react-native-web property.
    <View dir={dir} style={styles.root}>
      <App services={services} />
    </View>
  ));
  AppRegistry.runApplication('Saldora', { rootTag });
}

const rootElement = document.getElementById('root') as HTMLElement;

// A frame has its own window, which confines modals and useWindowDimensions.
if (window.innerWidth > PHONE_WIDTH) {
  createRoot(rootElement).render(
    <iframe
      className="phone-frame"
      title="Saldora"
      src={window.location.href}
    />,
  );
} else {
  startApp(rootElement);
}
