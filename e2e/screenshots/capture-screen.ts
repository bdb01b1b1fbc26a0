import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import type { FakeServices } from '@/dev/device/fake-services';
import { NOW } from '@/dev/fixtures/time';
import { SESSION } from '@/dev/fixtures/user';
import { createInMemoryApi, type InMemoryApi, type Responses } from '@/dev/in-memory-api';
import { resources } from '@/locales';

import { API_URL, PROVIDERS_URL } from '../support/environment';

const LANGUAGE = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const OUTPUT_DIRECTORY = `${__dirname}/../../screenshots/${LANGUAGE}`;
const ANIMATION_DURATION_MS = 500;

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [LARGE_PHONE, SMALL_PHONE]
  .flatMap((phone) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      ...phone,
      colorScheme,
      suffix: `${colorScheme}-${phone.viewport.width}`,
    })),
  )
  .filter(({ suffix }) => suffix.match(process.env.SCREENSHOT_VARIANTS ?? ''));

interface ScreenOptions {
  path: string;
  isSignedIn?: boolean;
  responses?: Responses;
  /** Sets the in-memory API up, for example to fail or delay, before the app starts. */
  arrange?: (api: InMemoryApi) => void;
  /** Runs in the browser before the app starts, so it can use no outer variable. */
  configureDevice?: (services: FakeServices) => void;
  /** Brings the screen into its state. Find controls with `t`, so that every language works. */
  act?: (context: { page: Page; t: TFunction; api: InMemoryApi }) => Promise<unknown>;
}

async function routeToInMemoryApi(page: Page, api: InMemoryApi): Promise<void> {
  // Metro's sockets are silenced too, or an edit draws its refresh indicator into the picture.
  await page.routeWebSocket(/./, () => {});
  await page.route(`${PROVIDERS_URL}/**`, (route) => route.fulfill({ json: { items: [] } }));
  await page.route(`${API_URL}/**`, async (route) => {
    const request = route.request();
    const isJson = request.headers()['content-type'] === 'application/json';
    const outcome = await api.handleRequest(request.method(), request.url(), {
      headers: request.headers(),
      body: isJson ? request.postDataJSON() : undefined,
    });
    await (typeof outcome === 'string'
      ? route.abort()
      : route.fulfill({ status: outcome.status, json: outcome.body }));
  });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // These two concern a web page, which the app is not.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
}

/** Saves one state of a screen in both themes and phone sizes, and checks its accessibility. */
export function captureScreen(name: string, options: ScreenOptions): void {
  const { path, isSignedIn = true, responses = {}, arrange, configureDevice, act } = options;
  test(name, async ({ page }) => {
    const api = createInMemoryApi();
    const t = await createInstance().init({
      resources,
      lng: LANGUAGE,
      fallbackLng: 'en',
      interpolation: { escapeValue: false },
    });
    const devTools = await page.context().newCDPSession(page);
    api.respond(responses);
    arrange?.(api);
    await routeToInMemoryApi(page, api);
    await page.clock.setSystemTime(NOW);
    await page.addInitScript(`
      localStorage.setItem('v1/device/values', '{"language":"${LANGUAGE}"}');
      if (${isSignedIn}) localStorage.setItem('secure/v1.session', '${JSON.stringify(SESSION)}');
      window.configureFakeServices = ${configureDevice?.toString()};
    `);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: LARGE_PHONE.insets });
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    await act?.({ page, t, api });
    await page.waitForTimeout(ANIMATION_DURATION_MS);

    for (const { viewport, insets, colorScheme, suffix } of VARIANTS) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${suffix}.png` });
    }
    // The crash screen has a heading and passes the accessibility check too.
    await expect(page.getByText(t('common.errors.unexpected'), { exact: true })).toBeHidden();
    // Roles, labels and contrast are the same in every language.
    if (LANGUAGE === 'en') {
      expect(await findSeriousViolations(page)).toEqual([]);
    }
  });
}
