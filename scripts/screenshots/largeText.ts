// These functions run in the page. A browser has no font scale, so they imitate Android's 200%.

type Fiber = {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
};

export function enlargeText(): void {
  const rules = [
    ...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input"),
  ].map((element, index) => {
    // The limits of a `Text` are not in the DOM, but in the props of the components above it.
    const props: Fiber["memoizedProps"] = {};
    const hostFiber = Object.entries(element).find(([key]) =>
      key.startsWith("__reactFiber"),
    )?.[1] as Fiber | undefined;
    for (
      let fiber = hostFiber?.return;
      fiber && typeof fiber.type !== "string";
      fiber = fiber.return
    ) {
      Object.assign(props, fiber.memoizedProps);
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    // Android 14 doubles small text, and adds about 14 sp to larger text.
    const systemScale = Math.min(2, 1 + 14 / parseFloat(fontSize));
    const maxScale = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? 2);
    const scale = Math.min(systemScale, maxScale);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  document.head.insertAdjacentHTML("beforeend", `<style id="large-text">${rules.join("")}</style>`);
}

export function restoreText(): void {
  document.getElementById("large-text")?.remove();
}
