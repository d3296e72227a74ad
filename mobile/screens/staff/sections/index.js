import catalogue from './catalogue';
import programme from './programme';
import queues from './queues';
import shop from './shop';

/** The console's menu. Each section lists its tabs as {name, icon, Content}. */
export const SECTIONS = { queues, programme, catalogue, shop };

export const TABS = Object.fromEntries(
  Object.values(SECTIONS)
    .flat()
    .map((tab) => [tab.name, tab]),
);
