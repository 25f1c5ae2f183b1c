import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '../support/phone';

const LOCALES_DIRECTORY = path.join(__dirname, '../../locales');

function listTexts(language, namespace, keyPath) {
  const file = path.join(LOCALES_DIRECTORY, language, `${namespace}.json`);
  if (!existsSync(file)) return [];
  const keys = keyPath.split('.');
  const lastKey = keys.pop();
  const group = keys.reduce((node, key) => node?.[key], JSON.parse(readFileSync(file, 'utf8')));
  return Object.entries(group ?? {})
    .filter(([key]) => key.replace(/_(zero|one|two|few|many|other)$/, '') === lastKey)
    .map(([, text]) => text);
}

/** Matches a text that starts with any plural form of `key`, such as `common:save`. */
function createPattern(language, key) {
  const [namespace, keyPath] = key.split(':');
  const texts = [language, 'en'].flatMap((code) => listTexts(code, namespace, keyPath));
  if (texts.length === 0) throw new Error(`No locale file has the key ${key}`);
  const alternatives = texts.map((text) =>
    text
      .split(/\{\{.*?\}\}/)
      .map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s'))
      .join('.+'),
  );
  return new RegExp(`^(${alternatives.join('|')})(?!\\p{L})`, 'u');
}

/** A `name` is a locale key, or a RegExp for a text that no locale file holds. */
function toPattern(language, name) {
  return typeof name === 'string' ? createPattern(language, name) : name;
}

export function findControl({ page, language }, role, name) {
  return page.getByRole(role, { name: name && toPattern(language, name) }).first();
}

export function press(name, role = 'button') {
  return (phone) => findControl(phone, role, name).click();
}

export function pressTestId(testId, index = 0) {
  return ({ page }) => page.getByTestId(testId).filter({ visible: true }).nth(index).click();
}

export function fill(name, text) {
  return (phone) => findControl(phone, 'textbox', name).fill(text);
}

export function waitForRole(role, name?) {
  return (phone) => expect(findControl(phone, role, name)).toBeVisible();
}

export function waitForText(name) {
  return ({ page, language }) =>
    expect(
      page.getByText(toPattern(language, name)).filter({ visible: true }).first(),
    ).toBeVisible();
}

/** `createFiles` receives the page, and returns what the file chooser selects. */
export function chooseFiles(name, createFiles) {
  return async (phone) => {
    const files = await createFiles(phone.page);
    const fileChooser = phone.page.waitForEvent('filechooser');
    await press(name)(phone);
    await (await fileChooser).setFiles(files);
  };
}

export function goOffline({ page }) {
  return page.context().setOffline(true);
}

/** `storageKey` is a setting of the preview's stand-ins. It is removed before the next screen. */
export function denyPermission(storageKey) {
  return ({ page }) => page.evaluate((key) => localStorage.setItem(key, 'denied'), storageKey);
}

export function navigate(route) {
  return ({ page }) => page.evaluate((href) => globalThis.testHooks.navigate(href), route);
}

export async function restartApp({ page, fontScale }) {
  await page.evaluate((scale) => {
    document.querySelectorAll('button').forEach((button) => (button.dataset.isStale = 'true'));
    globalThis.testHooks.restartApp(scale);
  }, fontScale);
  await page.waitForFunction(() => document.querySelector('button:not([data-is-stale])'));
}
