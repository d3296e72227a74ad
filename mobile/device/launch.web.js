// Installs the loader that import() needs.
import 'expo/src/Expo.fx';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { prepare } from '../prepare';

/** Sends the first requests, and only then runs React's modules, while the answers travel. */
export function launch() {
  const begun = prepare();
  // App shows the failure.
  begun.catch(() => {});
  setTimeout(() => registerRootComponent(() => <App begun={begun} />));
}
