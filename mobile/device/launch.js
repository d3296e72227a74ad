import { registerRootComponent } from 'expo';
import { App } from '../App';

export const launch = () => registerRootComponent(App);
