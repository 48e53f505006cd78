import type { Page } from '@playwright/test';

/** What is wrong with the screen in front, one line for each fault. */
export const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const TARGET = 44;
    const CONTROLS = `button, a[href], input, textarea, [tabindex="0"],
      [role=button], [role=tab], [role=radio], [role=switch], [role=slider], [role=link]`;
    const faults = new Set<string>();
    const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;

    for (const element of front.querySelectorAll<HTMLElement>('*')) {
      const box = element.getBoundingClientRect();
      if (box.width === 0 || !element.checkVisibility({ visibilityProperty: true })) continue;
      const label = element.getAttribute('aria-label')?.trim();
      const name = `"${(label || element.textContent || element.outerHTML).slice(0, 50)}"`;
      const isControl = element.matches(CONTROLS) && !element.closest('[aria-hidden=true]');
      const isText = [...element.childNodes].some(
        (node) => node.nodeType === Node.TEXT_NODE && node.textContent?.trim(),
      );
      const isIcon = /ionicons/i.test(getComputedStyle(element).fontFamily);
      if (isIcon || (!isControl && !isText)) continue;

      if (isControl && !label) faults.add(`${name} has no label`);
      if (isControl && Math.round(Math.min(box.width, box.height)) < TARGET) {
        faults.add(`${name} is only ${Math.round(box.width)} × ${Math.round(box.height)}`);
      }

      let inShelf = false;
      for (let above = element.parentElement; above; above = above.parentElement) {
        inShelf ||= getComputedStyle(above).overflowX === 'auto';
      }
      if (!inShelf && (box.left < -1 || box.right > innerWidth + 1)) {
        faults.add(`${name} runs off the side`);
      }
      const shortened = getComputedStyle(element).textOverflow === 'ellipsis';
      if (isText && !shortened && element.scrollWidth > element.clientWidth + 1) {
        faults.add(`${name} is wider than its box`);
      }
    }
    if (document.documentElement.scrollWidth > innerWidth) faults.add('The page scrolls sideways');
    return [...faults];
  });

/** Enlarges the text as a phone's setting does, leaving icons alone. Gives a way to undo it. */
export async function enlargeText(page: Page, scale: number) {
  const undo = await page.evaluateHandle((factor) => {
    const sized = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')]
      .map((element) => {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        return { element, fontSize, lineHeight, fontFamily, before: element.style.cssText };
      })
      // The tab bar does not follow the setting.
      .filter((text) => !/ionicons/i.test(text.fontFamily) && !text.element.closest('a[role=tab]'));
    for (const { element, fontSize, lineHeight } of sized) {
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
    return () => sized.forEach(({ element, before }) => (element.style.cssText = before));
  }, scale);
  return () => undo.evaluate((restore) => restore());
}
