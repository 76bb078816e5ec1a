import { html, isolateText, toCssString } from "../html";

test("an interpolated string is escaped", () => {
  expect(html`${`<a href="x">'&`}`.markup).toBe("&lt;a href=&quot;x&quot;&gt;&#39;&amp;");
});

test("a nested template is not escaped twice", () => {
  expect(html`<p>${html`<b>${"&"}</b>`}</p>`.markup).toBe("<p><b>&amp;</b></p>");
});

test("strings inside an array are escaped", () => {
  expect(html`${["<", [">"]]}`.markup).toBe("&lt;&gt;");
});

test("zero prints, and absent values do not", () => {
  expect(html`${0}${false}${null}${undefined}`.markup).toBe("0");
});

test("a CSS string can end neither itself nor its style element", () => {
  expect(toCssString('"</style>\\\n')).toBe('"\\22 \\3c /style>\\5c \\a "');
});

test("only right-to-left text is isolated", () => {
  expect(["Prednisone", "دواء"].map(isolateText)).toEqual(["Prednisone", "\u2068دواء\u2069"]);
});
