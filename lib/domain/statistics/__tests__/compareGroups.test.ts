import { compareGroups } from "../compareGroups";

function repeatValues(values: number[], length: number) {
  return Array.from({ length }, (_, index) => values[index % values.length] ?? 0);
}

test.each([
  [4, 10, true],
  [4, 9, false],
  [3, 40, false],
])("a clear difference between %i and %i days is significant: %s", (first, second, expected) => {
  const comparison = compareGroups(repeatValues([7, 8], first), repeatValues([1, 2], second));

  expect(comparison?.isSignificant).toBe(expected);
});

test("four equal values by chance do not make a small difference significant", () => {
  const comparison = compareGroups([4, 4, 4, 4], repeatValues([0, 2, 4, 6], 80));

  expect(comparison).toMatchObject({ difference: 1, isSignificant: false });
});

test("two equal constant groups are not significant", () => {
  expect(compareGroups(repeatValues([2], 7), repeatValues([2], 7))?.isSignificant).toBe(false);
});

test("an empty group gives no comparison", () => {
  expect(compareGroups([], [1, 2])).toBeNull();
});
