export { OutlineMap as PinMap } from './OutlineMap';

export const hasStreetMap = () => false;
