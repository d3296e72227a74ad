import { savedStore } from './saved';

/** What was typed into forms and not yet sent, by the URL that each form writes to. */
export const useDrafts = savedStore('drafts', {});

export const saveDraft = (url, draft) => useDrafts.setState({ [url]: draft });

export function dropDraft(url) {
  if (url in useDrafts.getState()) useDrafts.setState(({ [url]: _, ...others }) => others, true);
}

export const dropDrafts = () => useDrafts.setState({}, true);
