/** HTML that is already safe. Any plain string is text, and gets escaped. */
export interface Markup {
  readonly source: string;
}

type Content = string | Markup | Content[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** A template tag that escapes every string put into it, so users' text stays text. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: parts.map((part, index) => part + render(contents[index] ?? '')).join('') };
}

function render(content: Content): string {
  if (Array.isArray(content)) return content.map(render).join('');
  if (typeof content !== 'string') return content.source;
  return content.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}
