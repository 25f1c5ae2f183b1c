import { createPdf, DAMAGED_PDF, LETTER_PAGES } from './support/documents';
import { expect, getButton, pressButton, test } from './support/phone';
import { API_URL } from './support/ports';
import {
  buyCredits,
  getReportRow,
  getServerState,
  selectReportAction,
  submitFile,
} from './support/reports';

const UPLOAD_STEPS = [
  { name: 'the consent', method: 'PUT', path: /^\/account\/consent$/ },
  { name: 'the first file', method: 'POST', path: /\/files$/ },
  { name: 'the second file', method: 'POST', path: /\/files$/, skipCount: 1 },
  { name: 'the submission', method: 'POST', path: /^\/translations$/ },
  { name: 'the status', method: 'GET', path: /^\/translations\/[^/]+$/ },
];

async function createLetterFiles(page) {
  return Promise.all(LETTER_PAGES.map((lines) => createPdf(page, [lines])));
}

/** Lets the server handle the step's request, and calls `onProcessed` instead of responding. */
async function interceptStep(page, { method, path, skipCount = 0 }, onProcessed) {
  const interception = { authorization: null };
  let matchCount = 0;
  await page.route(
    (url) => url.origin === API_URL && path.test(url.pathname),
    async (route) => {
      const request = route.request();
      if (request.method() !== method || matchCount++ !== skipCount) return route.continue();
      await route.fetch();
      await onProcessed(route);
      interception.authorization = request.headers().authorization;
    },
  );
  return interception;
}

async function expectOneJobAndCharge(page, { authorization }) {
  expect(await getServerState(page, authorization)).toEqual({ credits: 4, statuses: ['done'] });
  await expect(getButton(page, /German →/)).toHaveCount(1);
  await expect(getButton(page, '4 credits')).toBeVisible();
}

for (const step of UPLOAD_STEPS) {
  test(`charges once when the response to ${step.name} is lost`, async ({ home }) => {
    await buyCredits(home, 5);
    const interception = await interceptStep(home, step, (route) => route.abort());

    await submitFile(home, await createLetterFiles(home));

    await expect(getReportRow(home)).toBeVisible();
    await expectOneJobAndCharge(home, interception);
  });

  test(`charges once when the app restarts during ${step.name}`, async ({ home }) => {
    await buyCredits(home, 5);
    const interception = await interceptStep(home, step, () => undefined);
    await submitFile(home, await createLetterFiles(home));
    await expect.poll(() => interception.authorization).not.toBeNull();

    await home.goto('/');

    await expect(getReportRow(home)).toBeVisible();
    await expectOneJobAndCharge(home, interception);
  });
}

test('deletes the translation on the server once the phone is online again', async ({ home }) => {
  await buyCredits(home, 1);
  const submission = home.waitForRequest(`${API_URL}/translations`);
  await submitFile(home, await createPdf(home));
  const { authorization } = (await submission).headers();
  await getReportRow(home).click();
  await home.context().setOffline(true);
  await selectReportAction(home, 'Delete');
  await pressButton(home, 'Delete');
  await expect(home.getByRole('heading', { name: 'No reports yet' })).toBeVisible();

  await home.context().setOffline(false);

  await expect
    .poll(() => getServerState(home, authorization))
    .toEqual({ credits: 0, statuses: [] });
});

test('keeps the good file when the server refuses another', async ({ home }) => {
  await buyCredits(home, 1);
  await submitFile(home, [await createPdf(home), DAMAGED_PDF]);

  await pressButton(home, 'Change the pages');
  await expect(getButton(home, /^Page \d$/)).toHaveCount(1);
  await pressButton(home, 'Translate for 1 credit');

  await expect(getReportRow(home)).toBeVisible();
  await expect(home.getByTestId('job-card')).toBeHidden();
});

test('does not resend unchanged pages without medical content', async ({ home }) => {
  await buyCredits(home, 1);
  await submitFile(
    home,
    await createPdf(home, [['Wir laden Sie herzlich zu unserem Sommerfest im Garten ein.']]),
  );

  await pressButton(home, 'Change the pages');

  await expect(getButton(home, 'Page 1')).toBeVisible();
  await expect(getButton(home, 'Translate for 1 credit')).toBeDisabled();
});
