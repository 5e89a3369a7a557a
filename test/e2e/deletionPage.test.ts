import { setTimeout } from 'node:timers/promises';
import type { Browser } from 'playwright-core';
import { setUpTestServer } from '../../backend/test/support/setUpTestServer';
import { launchChromium } from '../support/browser/launchChromium';
import { submitForm } from '../support/browser/pageActions';

const POLL_INTERVAL_MS = 20;

const server = setUpTestServer();
let browser: Browser;
let origin: string;

beforeAll(async () => {
  browser = await launchChromium();
  origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  server.context.publicUrl = origin;
});

afterEach(() =>
  Promise.all(browser.contexts().map(context => context.close())),
);
afterAll(() => browser.close());

it.each([[['DELETE']], [['DELET', 'delete']]])(
  'deletes the account through the mailed link after the confirmations %j',
  async confirmations => {
    const hana = await server.createDriver('hana');
    const page = await browser.newPage();
    await page.goto(`${origin}/delete-account`);
    await submitForm(page, hana.email);
    while (server.smtpSink.mails.length === 0) {
      await setTimeout(POLL_INTERVAL_MS);
    }

    await page.goto(server.smtpSink.mails[0]!.link);
    for (const confirmation of confirmations) {
      await submitForm(page, confirmation);
    }

    expect(await page.getByRole('heading').innerText()).toBe(
      'Your account is deleted',
    );
    expect(await hana.getRouteError('getAccount')).toMatchObject({
      status: 401,
    });
  },
);
