// Installs the loader that import() needs.
import 'expo/src/Expo.fx';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { prepare } from '../prepare';
import { renewIfOutdated } from './chunks';
import { isOfflineCopy } from './offlineCopy.web';

/** Sends the first requests, and only then runs React's modules, while the answers travel. */
export function launch() {
  const begun = prepare();
  // App shows the failure.
  begun.catch(() => {});
  setTimeout(() => {
    if (isOfflineCopy()) renewIfOutdated();
    registerRootComponent(() => <App begun={begun} />);
  });
}
