/** Markup that `html` has built, and that is therefore not escaped again. */
export class Html {
  constructor(readonly markup: string) {}
}

/** `false`, `null` and `undefined` print nothing, so `condition && html` works as in JSX. */
export type HtmlContent =
  Html | string | number | false | null | undefined | readonly HtmlContent[];

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

function toMarkup(content: HtmlContent): string {
  if (typeof content === "string") {
    return content.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? "");
  }
  if (typeof content === "number") return String(content);
  if (content instanceof Html) return content.markup;
  return content ? content.map(toMarkup).join("") : "";
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  let markup = "";
  literals.forEach((literal, index) => {
    markup += literal + toMarkup(contents[index]);
  });
  return new Html(markup);
}

/** A quoted CSS string. It is safe inside a `<style>` element, where entities are not decoded. */
export function toCssString(text: string): string {
  const escapedText = text.replace(
    /["\\<\n\r\f]/g,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escapedText}"`;
}

/** Keeps right-to-left text that a user typed from reordering the numbers beside it. */
export function isolateText(text: string): string {
  return /[\u0590-\u08FF\u202A-\u202E\uFB1D-\uFEFF]/.test(text) ? `\u2068${text}\u2069` : text;
}
