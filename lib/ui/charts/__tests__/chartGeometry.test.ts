import fc from "fast-check";

import { buildBarGeometry } from "../barGeometry";
import { chooseLabelBox } from "../chooseLabelBox";
import { buildLineGeometry, toIndexedPoints, type LinePoint } from "../lineGeometry";
import { buildValueAxis } from "../valueAxis";

const plot = { left: 0, top: 0, width: 300, height: 100 };
const axis = buildValueAxis([0, 10]);

function buildLine(points: LinePoint[], end = points.length - 1) {
  return buildLineGeometry({ points, xRange: { start: 0, end }, axis, plot });
}

describe("buildValueAxis", () => {
  test("spans any values with two to five ticks", () => {
    const values = fc.array(fc.double({ min: -1e5, max: 1e5, noNaN: true }), { minLength: 1 });
    fc.assert(
      fc.property(values, (rawValues) => {
        const roundedValues = rawValues.map((value) => Math.round(value * 100) / 100);
        const { min, max, ticks } = buildValueAxis(roundedValues);
        expect(roundedValues.every((value) => value >= min && value <= max)).toBe(true);
        expect([2, 3, 4, 5]).toContain(ticks.length);
      }),
      { seed: 1 },
    );
  });

  test("has a height for a constant series", () => {
    expect(buildValueAxis([60, 60]).ticks).toEqual([60, 61]);
  });

  test("puts sleep ticks on whole hours", () => {
    expect(buildValueAxis([310, 470], { minStep: 60 }).ticks).toEqual([300, 360, 420, 480]);
  });

  test("has exact decimal ticks", () => {
    expect(buildValueAxis([36.55, 36.75], { minStep: 0.1 }).ticks).toEqual([
      36.5, 36.6, 36.7, 36.8,
    ]);
  });
});

describe("buildLineGeometry", () => {
  test("scores 8, none, none, 6 are two dots with no line between them", () => {
    const { linePath, isolatedPositions } = buildLine(toIndexedPoints([8, null, null, 6]));

    expect(linePath).toBe("");
    expect(isolatedPositions).toEqual([
      { x: 0, y: 20 },
      { x: 300, y: 40 },
    ]);
  });

  test("a missing day splits the line", () => {
    const { linePath } = buildLine(toIndexedPoints([0, 5, null, 10, 5]));

    expect(linePath).toBe("M0 100L75 50M225 0L300 50");
  });

  test("irregular dates keep their distances", () => {
    const points = [0, 10, 100].map((x) => ({ x, value: 5 }));

    expect(buildLine(points, 100).linePath).toBe("M0 50L30 50L300 50");
  });

  test("a single point is centered", () => {
    expect(buildLine(toIndexedPoints([5])).isolatedPositions).toEqual([{ x: 150, y: 50 }]);
  });
});

describe("buildBarGeometry", () => {
  test("a zero has a visible bar and a missing value has none", () => {
    const { rectangles } = buildBarGeometry({ values: [0, null], axis, plot });

    expect(rectangles).toEqual([expect.objectContaining({ height: 2 }), null]);
  });

  test("the bars of an 8-week interval are at least 3 units wide and do not touch", () => {
    const { rectangles, slotWidth } = buildBarGeometry({ values: Array(57).fill(5), axis, plot });

    expect(rectangles[0]?.width).toBeGreaterThanOrEqual(3);
    expect(rectangles[0]?.width).toBeLessThan(slotWidth - 1);
  });
});

test("a band label moves to the bottom when the line runs along the top", () => {
  const { positions } = buildLine(toIndexedPoints([9, 9, 9]));

  const box = chooseLabelBox({ width: 60, height: 14 }, plot, positions);

  expect(box).toMatchObject({ left: 6, top: 83 });
});

test("a band label is left out when the line crosses every position", () => {
  const { positions } = buildLine(toIndexedPoints([0, 10, 0, 10, 0, 10]));

  expect(chooseLabelBox({ width: 60, height: 14 }, plot, positions)).toBeNull();
});
