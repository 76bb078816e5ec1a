import { html, type Html, type HtmlContent } from "./html";

/** `share` is the column's percentage of the table width. */
export type Column = { label?: string; share: number };

export function renderHeading(title: string, note?: HtmlContent): Html {
  return html`<h2><span>${title}</span> <span class="muted">${note}</span></h2>`;
}

/** The column widths, and the header row, which repeats on each page, if a column has a label. */
export function renderTableHead(columns: readonly Column[]): Html {
  const widths = columns.map(({ share }) => html`<col style="width:${share}%" />`);
  const labels = columns.map(({ label }) => html`<th>${label}</th>`);
  const hasLabels = columns.some(({ label }) => label !== undefined);
  // prettier-ignore
  return html`<colgroup>${widths}</colgroup>${hasLabels && html`<thead><tr>${labels}</tr></thead>`}`;
}

export function renderRow(cells: readonly HtmlContent[]): Html {
  // prettier-ignore
  return html`<tr>${cells.map((cell) => html`<td>${cell}</td>`)}</tr>`;
}

/** A table without labels is drawn as a plain list, without rules. */
export function renderTable(
  columns: readonly Column[],
  rows: readonly (readonly HtmlContent[])[],
): Html {
  const isPlain = columns.every(({ label }) => label === undefined);
  return html`<table class="${isPlain && "plain"}">
    ${renderTableHead(columns)}
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

export function renderMuted(text: string): Html {
  return html`<span class="muted">${text}</span>`;
}

/** Text that a user typed, which may run right to left. */
export function renderName(name: string): Html {
  return html`<b><bdi>${name}</bdi></b>`;
}
