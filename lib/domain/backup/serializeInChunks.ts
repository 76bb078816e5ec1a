const RECORDS_PER_CHUNK = 500;

/** A restore reads a literal U+FFFD as an encoding error, so one in the user's text is escaped. */
function serializeValue(value: unknown): string {
  return JSON.stringify(value).replaceAll("\uFFFD", "\\ufffd");
}

function* serializeArray(items: unknown[], indent: string): Generator<string> {
  for (let index = 0; index < items.length; index += RECORDS_PER_CHUNK) {
    const lines = items.slice(index, index + RECORDS_PER_CHUNK).map(serializeValue);
    yield `${index === 0 ? "[" : ","}\n${indent}  ${lines.join(`,\n${indent}  `)}`;
  }
  yield items.length === 0 ? "[]" : `\n${indent}]`;
}

function* serializeObject(value: object, indent: string): Generator<string> {
  const entries = Object.entries(value).filter(([, member]) => member !== undefined);
  for (const [index, [key, member]] of entries.entries()) {
    yield `${index === 0 ? "{" : ","}\n${indent}  ${JSON.stringify(key)}: `;
    yield* serializeInChunks(member, `${indent}  `);
  }
  yield entries.length === 0 ? "{}" : `\n${indent}}`;
}

/** JSON with one array item a line, in pieces, so that a caller never holds the whole text. */
export function* serializeInChunks(value: unknown, indent = ""): Generator<string> {
  if (Array.isArray(value)) yield* serializeArray(value, indent);
  else if (typeof value === "object" && value !== null) yield* serializeObject(value, indent);
  else yield serializeValue(value);
}
