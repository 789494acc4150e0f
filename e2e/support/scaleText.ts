import type { Page } from "@playwright/test";

interface FontScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
}

interface ReactFiber {
  memoizedProps: FontScalingProps | null;
  return: ReactFiber | null;
}

/** The preview reports the root font size as `fontScale`, after the next resize event. */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    document.documentElement.style.fontSize = `${scale * 100}%`;
    window.visualViewport?.dispatchEvent(new Event("resize"));
  }, fontScale);
}

/**
 * Multiplies the font size and line height of every rendered text, as a phone does.
 * react-native-web drops the font scaling props, so they are read from React's element tree.
 */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate((requestedScale) => {
    const ANIMATION_ID = "font-scale";

    function getProp<Name extends keyof FontScalingProps>(element: Element, name: Name) {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
      for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        const value = fiber.memoizedProps?.[name];
        if (value !== undefined) return value;
      }
    }

    function getScale(element: Element) {
      if (getProp(element, "allowFontScaling") === false) return 1;
      return Math.min(requestedScale, getProp(element, "maxFontSizeMultiplier") || Infinity);
    }

    // A finished animation overrides a style without changing the attribute that React owns.
    function setTextSize(element: Element, fontSize: number, lineHeight: number) {
      const style = {
        fontSize: `${fontSize}px`,
        lineHeight: lineHeight ? `${lineHeight}px` : "normal",
      };
      element.animate(style, { id: ANIMATION_ID, fill: "forwards" });
    }

    for (const animation of document.getAnimations()) {
      if (animation.id === ANIMATION_ID) animation.cancel();
    }
    if (requestedScale === 1) return;

    const textElements = document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea");
    const sizes = Array.from(textElements, (element) => {
      const style = getComputedStyle(element);
      const scale = getScale(element);
      const fontSize = parseFloat(style.fontSize) * scale;
      return { element, fontSize, lineHeight: parseFloat(style.lineHeight) * scale };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      setTextSize(element, fontSize, lineHeight);
    }
    for (const { element, fontSize, lineHeight } of sizes) {
      if (!getProp(element, "adjustsFontSizeToFit") || element.clientWidth === 0) continue;
      setTextSize(element, (fontSize * element.clientWidth) / element.scrollWidth, lineHeight);
    }
  }, fontScale);
}
