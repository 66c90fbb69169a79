class Markup {
  // A private field keeps parsed JSON and other plain objects from passing as markup.
  readonly #source: string;

  constructor(source: string) {
    this.#source = source;
  }

  toString(): string {
    return this.#source;
  }
}

/** Markup in which all text is escaped. Only the `html` tag creates it. */
export type Html = Markup;

/** `false`, `null` and `undefined` render nothing. */
export type Content = Html | string | number | false | null | undefined | readonly Content[];

function renderContent(content: Content): string {
  if (content instanceof Markup) return content.toString();
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (content == null || content === false) return '';
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value that is not `Html` itself. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Html {
  return new Markup(
    literals.map((literal, index) => literal + renderContent(values[index])).join(''),
  );
}
