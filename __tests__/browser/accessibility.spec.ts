import AxeBuilder from '@axe-core/playwright';
import { fontSizes } from '@/constants/typography';
import { button, expect, tab, test } from './support/app';
import { installYear, visit } from './support/screens';
import { logSet } from './support/workout';

test.use({ viewport: { width: 360, height: 740 } });
test.describe.configure({ timeout: 900_000 });

async function axeFindings(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
}

const smallTargets = (page) =>
  page
    .locator('button, input, textarea, a, [role=checkbox], [role=radio], [role=switch], [role=slider]')
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => `under 44 px: ${control.ariaLabel ?? control.textContent}`),
    );

/** Every route, then the states that no address leads to. */
async function onEveryScreen(page, inspect) {
  const findings = [];
  const check = async (name) => findings.push(...(await inspect()).map((finding) => `${name}: ${finding}`));
  await visit(page, '/');
  await check('onboarding');
  for (const address of await installYear(page)) {
    await visit(page, address);
    await check(address);
  }
  await visit(page, '/');
  await button(page, 'Start Five lifts').click();
  await logSet(page, { RPE: '9' });
  await check('running workout');
  await button(page, 'Add exercises').click();
  await page.getByRole('dialog').getByRole('textbox').waitFor();
  await check('exercise picker');
  await button(page, 'Close').click();
  await button(page, 'Finish').click();
  await check('dialog');
  return findings;
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`accessibility: no serious axe finding or small target on any screen, ${colorScheme}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    expect(
      await onEveryScreen(page, async () => [...(await axeFindings(page)), ...(await smallTargets(page))]),
    ).toEqual([]);
  });
}

test('accessibility: at 200% text size every control stays within reach, and a set can be logged', async ({
  page,
}) => {
  // A browser has no system text size, so the type scale is doubled. Phones cap a few labels lower than this.
  await page.addInitScript((sizes) => {
    const sheet = new CSSStyleSheet();
    for (const [name, [size, line]] of Object.entries(sizes)) {
      sheet.insertRule(
        `.text-${name} { font-size: calc(2 * ${size}) !important; line-height: calc(2 * ${line}) !important }`,
      );
    }
    document.adoptedStyleSheets = [sheet];
  }, fontSizes);
  const offScreen = () =>
    page.locator('button, input, [role=checkbox], [role=radio], [role=switch]').evaluateAll((controls) => {
      const scrollsSideways = (element) =>
        element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
      return controls
        .filter((control) => control.checkVisibility() && !scrollsSideways(control))
        .filter(
          (control) =>
            control.getBoundingClientRect().right > innerWidth + 1 ||
            control.getBoundingClientRect().left < -1,
        )
        .map((control) => `off screen: ${control.ariaLabel}`);
    });
  expect(await onEveryScreen(page, offScreen)).toEqual([]);
});

test('accessibility: reduced motion is honoured', async ({ page }) => {
  await installYear(page);
  const animated = () =>
    page.evaluate(
      () =>
        [...document.querySelectorAll('#root *')].filter((element) =>
          /^(scale|translate|transform|width)$/.test(getComputedStyle(element).transitionProperty),
        ).length,
    );
  await visit(page, '/');
  await tab(page, 'Nutrition').click();
  await expect.poll(animated).toBeGreaterThan(0);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await animated()).toBe(0);
});
