import { DEMO_ACCOUNTS } from "../../dev/demoAccounts.js";
import { expect, test } from "../e2e/fixtures.js";
import { latestCode, signInByCode } from "../support/stack/index.js";

const WITH_PANEL = "/?panel=on";
const WIDE = { width: 1280, height: 860 };

const [first, second] = DEMO_ACCOUNTS.filter(({ featured }) => featured);

const rowOf = (page, { name }) =>
  page.getByRole("button", { name: `Sign in as ${name},` });

const expectSignedIn = (page, account, isSignedIn = true) =>
  expect(rowOf(page, account)).toHaveAttribute(
    "aria-current",
    String(isSignedIn),
  );

async function signIn(page, account) {
  await rowOf(page, account).click();
  await expectSignedIn(page, account);
}

async function newTab(context) {
  const tab = await context.newPage();
  await tab.goto(WITH_PANEL);
  return tab;
}

test("a wide window shows the app at phone width, beside its mail", async ({
  openApp,
}) => {
  const page = await openApp({ path: WITH_PANEL, viewport: WIDE });
  await signIn(page, first);

  await expect(
    page.getByText(await latestCode(first.email), { exact: true }),
  ).toBeVisible();
  const [app] = page.mainFrame().childFrames();
  expect(await app.evaluate(() => innerWidth)).toBe(390);
  expect(await app.evaluate(() => location.href === parent.location.href)).toBe(
    true,
  );
});

test("tabs keep their own sign-ins, and the last one outlives them", async ({
  openApp,
}) => {
  const page = await openApp({ path: WITH_PANEL, viewport: WIDE });
  const context = page.context();
  await signIn(page, first);

  const other = await newTab(context);
  await expectSignedIn(other, first, false);
  await signIn(other, second);
  await page.reload();
  await expectSignedIn(page, first);

  await other.close();
  await page.close();
  await expectSignedIn(await newTab(context), first);
});

test("at phone width the panel is behind a handle, unless it is off", async ({
  openApp,
}) => {
  await signInByCode(second.email);
  const page = await openApp({ email: second.email });
  const handle = page.getByLabel("Open demo accounts and mail");
  await expect(handle).toBeHidden();

  await page.goto(WITH_PANEL);
  await handle.click();
  await expectSignedIn(page, second);
});
