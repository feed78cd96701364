/** HTML in which every value has been escaped. */
export interface Markup {
  readonly html: string;
}

type MarkupValue = string | number | Markup | Markup[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Forms remove bidi embeddings and overrides, but a restored backup can hold them. */
const BIDI_OVERRIDE_PATTERN = /[\u202a-\u202e]/g;

function escapeText(text: string): string {
  return text.replace(BIDI_OVERRIDE_PATTERN, '').replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

function convertToHtml(value: MarkupValue): string {
  if (Array.isArray(value)) return value.map(convertToHtml).join('');
  return typeof value === 'object' ? value.html : escapeText(String(value));
}

/** The template tag that builds all HTML. It escapes each value that is not itself `Markup`. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + convertToHtml(values[index] ?? '')).join('') };
}
