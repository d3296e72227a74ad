export const PAGE_SLUGS = ['terms', 'privacy', 'contact', 'delete-account'];

const KINDS = { '#': 'heading', '-': 'item' };

/** A page's lines as [{kind, text}]. A line after "# " is a heading, and one after "- " an item. */
export const pageBlocks = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line) => {
      const [, mark, words] = /^(?:([#-])\s+)?(.*)$/s.exec(line);
      return { kind: KINDS[mark] ?? 'paragraph', text: words };
    });
