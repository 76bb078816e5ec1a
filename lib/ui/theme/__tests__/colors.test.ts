import { COLORS } from "../colors";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function calculateContrast(foreground: string, background: string) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastPairs(foregrounds: string[], backgrounds: string[]) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter(
      ([foreground, background]) => calculateContrast(foreground, background) < MIN_TEXT_CONTRAST,
    );
}

describe.each(Object.values(COLORS))("the $scheme theme", (colors) => {
  const tones = Object.values(colors.tones);
  const surfaces = [
    colors.background,
    colors.surface,
    colors.control,
    colors.tabBar,
    colors.heroGradientStart,
  ];

  test("every text color is readable on every surface", () => {
    const textColors = [colors.text, colors.secondaryText, ...tones.map((tone) => tone.text)];

    expect(listLowContrastPairs(textColors, surfaces)).toEqual([]);
  });

  test.each(Object.entries(colors.tones))("text is readable on the %s tint", (_name, tone) => {
    expect(
      listLowContrastPairs([tone.text, colors.text, colors.secondaryText], [tone.tint]),
    ).toEqual([]);
  });

  test("a primary button and the selected tab are readable", () => {
    expect(listLowContrastPairs([colors.onAccent], [colors.accentFill])).toEqual([]);
    expect(listLowContrastPairs([colors.text], [colors.tabSelected])).toEqual([]);
  });

  test("an outline is visible on a card", () => {
    expect(calculateContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      MIN_OUTLINE_CONTRAST,
    );
  });
});
