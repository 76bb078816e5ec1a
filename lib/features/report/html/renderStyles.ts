import type { PaperSize } from "@/lib/contracts/report";
import { PRINT_COLORS as COLORS } from "@/lib/ui/theme/printColors";

import { Html, toCssString } from "./html";
import {
  CELL_PADDING,
  COLUMN_GAP,
  CONTENT_WIDTH,
  FONT_SIZE,
  getSideMargin,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  PAGE_MARGINS,
} from "./pageLayout";

export type MarginText = { header: string; footer: string; page: string; pageOf: string };

/** Android's own font, so that the preview and the tests print as a phone does. */
const FONT_FAMILY = "Roboto, sans-serif";

const CONTENT_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: ${COLORS.paper}; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: ${FONT_SIZE}px/${LINE_HEIGHT}px ${FONT_FAMILY}; color: ${COLORS.text}; overflow-wrap: break-word; text-rendering: geometricPrecision; }
b { font-weight: 600; }
.muted { color: ${COLORS.secondaryText}; font-weight: 400; }
.critical { color: ${COLORS.critical}; font-weight: 600; }
.block { break-inside: avoid; }
.details { break-before: page; }
.columns { display: flex; flex-wrap: wrap; justify-content: space-between; }
.columns > * { width: calc(50% - ${COLUMN_GAP / 2}px); }

header { padding-bottom: 8px; border-bottom: 2px solid ${COLORS.text}; }
.title { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 2px; }
h1 { font-size: 23px; line-height: 30px; letter-spacing: -0.4px; white-space: nowrap; }
.name { text-align: right; padding-bottom: 3px; }
.blank { display: inline-block; width: 170px; border-bottom: 1px solid ${COLORS.text}; }
h2 { height: ${HEADING_HEIGHT}px; padding-top: 14px; font-size: 13px; font-weight: 600; color: ${COLORS.accent}; break-after: avoid; }
h2 { display: flex; justify-content: space-between; align-items: baseline; white-space: nowrap; }
h2 .muted { font-size: 10.5px; }
h3 { padding-top: 6px; font-size: ${FONT_SIZE}px; font-weight: 600; }

.figures { display: flex; justify-content: space-between; padding: 12px 1px 0 0; }
.figure { width: 24%; height: 78px; padding: 8px 10px; border: 1px solid ${COLORS.rule}; border-radius: 9px; font-size: 10.5px; white-space: nowrap; }
.figure b { margin-right: 3px; font-size: 22px; line-height: 28px; font-weight: 700; letter-spacing: -0.3px; }
.disclaimer { margin-top: 14px; font-size: 9.5px; line-height: 13px; }

table { width: 100%; table-layout: fixed; border-collapse: collapse; }
thead { display: table-header-group; }
tr, .log tbody { break-inside: avoid; }
th, td { padding: ${CELL_PADDING.vertical}px ${CELL_PADDING.right}px ${CELL_PADDING.vertical}px 0; border-bottom: 1px solid ${COLORS.rule}; text-align: left; vertical-align: top; }
th { font-size: 10.5px; font-weight: 600; color: ${COLORS.secondaryText}; }
.plain td { border-bottom-color: transparent; }
.more { padding-top: ${CELL_PADDING.vertical}px; }
.log { font-size: 10px; line-height: 13px; }
.log th { font-size: 10px; border-bottom-color: ${COLORS.axis}; }
.log th, .log td { padding-right: 4px; }
.log td { border-bottom: 0; }
.log tbody { border-bottom: 1px solid ${COLORS.rule}; }
.log tr + tr td { padding-top: 0; }
.note { white-space: pre-wrap; unicode-bidi: plaintext; }
.meter { display: inline-block; width: 90px; height: 7px; margin-right: 8px; background: ${COLORS.fill}; }
.meter span { display: block; height: 100%; background: ${COLORS.accent}; }

svg { display: block; width: 100%; overflow: visible; font-size: 10px; fill: ${COLORS.secondaryText}; }
svg.key { display: inline; width: 12px; height: 9px; margin: 0 2px 0 10px; }
.grid { stroke: ${COLORS.rule}; }
.axis { stroke: ${COLORS.axis}; }
.line { fill: none; stroke: ${COLORS.accent}; stroke-width: 1.8; stroke-linejoin: round; stroke-linecap: round; }
.line.faint { stroke: ${COLORS.accentLight}; stroke-width: 0.8; }
.line.dots { stroke-width: 5; }
.line.faint.dots { stroke-width: 2; }
.bars { fill: ${COLORS.accent}; }
.bars.faint { fill: ${COLORS.accentLight}; }
.dose { fill: ${COLORS.text}; }
.warning { fill: none; stroke: ${COLORS.critical}; stroke-width: 1.4; }
.steroid { fill: ${COLORS.fill}; stroke: ${COLORS.axis}; stroke-width: 0.6; }

@media screen {
  body { max-width: ${CONTENT_WIDTH}px; margin: ${PAGE_MARGINS.top}px auto; }
  .details { margin-top: ${PAGE_MARGINS.top}px; }
}`;

/** A WebView older than Chromium 131 ignores the margin boxes, so nothing essential is only there. */
export function renderStyles(paperSize: PaperSize, text: MarginText): Html {
  const marginFont = `font: 9.5px ${FONT_FAMILY}; color: ${COLORS.secondaryText};`;
  const pageNumber = `${toCssString(text.page)} counter(page) ${toCssString(text.pageOf)} counter(pages)`;
  return new Html(`<style>
@page {
  size: ${paperSize.width}pt ${paperSize.height}pt;
  margin: ${PAGE_MARGINS.top}px ${getSideMargin(paperSize)}px ${PAGE_MARGINS.bottom}px;
  @top-left { content: ${toCssString(text.header)}; ${marginFont} }
  @bottom-left { content: ${toCssString(text.footer)}; ${marginFont} }
  @bottom-right { content: ${pageNumber}; ${marginFont} }
}
@page :first { @top-left { content: none; } }
${CONTENT_STYLES}
</style>`);
}
