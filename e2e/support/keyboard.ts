import { expect, type Locator } from '@playwright/test';

const MAX_TAB_COUNT = 100;

/** A text field's indicator is the shadow of its frame, and a switch's is that of its thumb. */
function hasFocusIndicator(element: Element): boolean {
  const { outlineStyle, outlineWidth } = getComputedStyle(element);
  const hasOutline = outlineStyle !== 'none' && outlineWidth !== '0px';
  const frame = element.role === 'switch' ? element.previousElementSibling : element.parentElement;
  return hasOutline || getComputedStyle(frame!).boxShadow !== 'none';
}

/** Presses Tab until `target` has focus. Fails if focus passes through a hidden screen. */
export async function tabTo(target: Locator): Promise<void> {
  const page = target.page();
  await expect(target).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden="true"] :focus').count(), 'hidden tab stops').toBe(0);
  }
  await expect(target).toBeFocused();
  await expect.poll(() => target.evaluate(hasFocusIndicator), 'focus indicator').toBe(true);
}

export async function pressByKeyboard(target: Locator, key = 'Enter'): Promise<void> {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

export async function typeByKeyboard(field: Locator, text: string): Promise<void> {
  await tabTo(field);
  await field.page().keyboard.type(text);
}
