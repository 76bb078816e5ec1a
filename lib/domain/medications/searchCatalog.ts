import { MEDICATION_CATALOG, type CatalogEntry } from "./medicationCatalog";

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 4;

/** Matches spellings in other languages, common typing errors, "MTX" and the brand names. */
const METHOTREXATE_PATTERN =
  /me?th?[aeio]?th?r[aeiy]?(x|ks|ss)|mtx|trexall|otrexup|rasuvo|met[oh]+ject|metex|nordimet|maxtrex|jylamvo|xatmep|rheumatrex|reditrex|zlatal|lantarel|methofill/;

export type Suggestion = { name: string; entry: CatalogEntry };

/** Lowercase letters and digits only, so that case, accents and punctuation make no difference. */
function toSearchKey(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

const SEARCH_INDEX = MEDICATION_CATALOG.flatMap((entry) =>
  [capitalizeName(entry.genericName), ...entry.otherNames].map((name) => ({
    name,
    entry,
    key: toSearchKey(name),
  })),
);

export function isMethotrexate(name: string): boolean {
  return METHOTREXATE_PATTERN.test(toSearchKey(name));
}

/** The entry that has `name` as one of its names. Any spelling of methotrexate finds its entry. */
export function findCatalogEntry(name: string): CatalogEntry | undefined {
  const key = isMethotrexate(name) ? "methotrexate" : toSearchKey(name);
  return SEARCH_INDEX.find((item) => item.key === key)?.entry;
}

/** Names that start with `query`, then names that contain it. */
export function listSuggestions(query: string): Suggestion[] {
  const queryKey = toSearchKey(query);
  if (queryKey.length < MIN_QUERY_LENGTH) return [];
  const matches = [
    ...SEARCH_INDEX.filter(({ key }) => key.startsWith(queryKey)),
    ...SEARCH_INDEX.filter(({ key }) => key.indexOf(queryKey) > 0),
  ];
  return matches.slice(0, MAX_SUGGESTION_COUNT).map(({ name, entry }) => ({ name, entry }));
}
