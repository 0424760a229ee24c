import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import axe from 'axe-core';
import { chromium } from 'playwright-core';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const findChromium = () => {
  const found =
    process.env.CHROMIUM ||
    process.env.PATH.split(delimiter)
      .map(folder => join(folder, 'chromium'))
      .find(existsSync);
  assert.ok(found, 'Install Chromium, or set CHROMIUM to its path.');
  return found;
};

const leavesLoopback = url =>
  /^https?:$/.test(url.protocol) && !LOOPBACK.includes(url.hostname);

const launchArguments = camera => [
  '--disable-background-networking',
  '--disable-component-update',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  '--use-fake-device-for-media-stream',
  ...(typeof camera === 'string'
    ? [`--use-file-for-fake-video-capture=${camera}`]
    : []),
  ...(camera ? [] : ['--deny-permission-prompts']),
];

// Opens the app as a phone would show it. `camera` is a y4m or mjpeg file, true
// for a test pattern, or absent for a denied camera. Pass a `profile` folder to
// reopen the same phone later. Closing fails on page errors and outside requests.
export const openPhone = async ({
  t,
  url,
  width = 390,
  height = 844,
  camera,
  position,
  profile,
  ...contextOptions
}) => {
  const folder = profile ?? (await mkdtemp(join(tmpdir(), 'phone-')));
  const context = await chromium.launchPersistentContext(folder, {
    executablePath: findChromium(),
    args: launchArguments(camera),
    viewport: { width, height },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    geolocation: position && {
      latitude: position.lat,
      longitude: position.lng,
    },
    permissions: [camera && 'camera', position && 'geolocation'].filter(
      Boolean,
    ),
    ...contextOptions,
  });
  context.setDefaultTimeout(20_000);

  const problems = [];
  context.on('weberror', event => problems.push(event.error().stack));
  context.on('request', request => {
    if (leavesLoopback(new URL(request.url()))) {
      problems.push(`Request to an outside address: ${request.url()}`);
    }
  });

  const [page] = context.pages();
  let closed = false;
  const phone = {
    page,
    context,
    problems,
    taps: 0,
    // A string names a button.
    async tap(target) {
      phone.taps += 1;
      await (typeof target === 'string' ? button(page, target) : target).tap();
    },
    // Costs a tap unless the field has the focus. The text arrives whole, as dictation does.
    async type(label, text) {
      const field = page.getByRole('textbox', { name: label, exact: true });
      if (!(await field.evaluate(node => node === document.activeElement))) {
        await phone.tap(field);
      }
      await field.fill(text);
    },
    async goOffline() {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await context.setOffline(true);
    },
    goOnline: () => context.setOffline(false),
    async close() {
      if (closed) {
        return;
      }
      closed = true;
      await context.close();
      if (!profile) {
        await rm(folder, { recursive: true, force: true, maxRetries: 3 });
      }
      assert.deepEqual(problems, []);
    },
  };
  t?.after(phone.close);
  await page.goto(url);
  return phone;
};

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const drawSignature = async page => {
  const pad = page.getByRole('img', {
    name: /^(Signature pad|Espacio para firmar)$/,
  });
  await pad.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await pad.boundingBox();
  const touch = await page.context().newCDPSession(page);
  for (let step = 0; step <= 24; step += 1) {
    await touch.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: x + width * (0.1 + step / 30 + 0.06 * Math.cos(step * 0.8)),
          y: y + height * (0.5 + 0.3 * Math.sin(step * 0.8)),
        },
      ],
    });
  }
  // A finger lifted at speed starts a fling, and Chromium spends the next tap
  // on stopping it.
  await page.waitForTimeout(150);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await touch.detach();
};

// Pressed states, toasts and sheets must come to rest before colours are judged.
const settle = async page => {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(400);
};

export const checkAccessibility = async page => {
  await settle(page);
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(
    runOnly => window.axe.run({ runOnly }),
    WCAG_AA,
  );
  assert.deepEqual(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    ),
    [],
  );
};

export const screenshot = async (page, name) => {
  if (process.env.SCREENSHOTS) {
    await settle(page);
    await page.screenshot({
      path: join(process.env.SCREENSHOTS, `${name}.png`),
    });
  }
};

export const seeText = ({ page }, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export const look = async ({ page }, name) => {
  await screenshot(page, `${name}-${page.viewportSize().width}`);
  await checkAccessibility(page);
};
