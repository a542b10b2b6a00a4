import { expect } from '@playwright/test';

import { TODAY } from '../../test/createServices';
import { MemoryStorage } from '../../test/MemoryStorage';
import { createStorageWith, TestApp } from '../../test/TestApp';

/** Operates the app through roles and labels. */
export class AppDriver {
  constructor(page) {
    this.page = page;
    this.screen = page.getByRole('main');
    this.dialog = page.getByRole('dialog');
  }

  async launch({ data, today = TODAY, path = '/', storedValues } = {}) {
    const entries = storedValues ?? (data ? [...(await createStorageWith(data)).values] : []);
    await this.page.clock.install({ time: `${today}T12:00:00Z` });
    await this.page.addInitScript((initialEntries) => {
      if (!location.host.startsWith('127.0.0.1') || sessionStorage.isSeeded) return;
      sessionStorage.isSeeded = true;
      for (const [key, value] of initialEntries) localStorage.setItem(key, value);
    }, entries);
    await this.page.goto(path);
    await expect(this.screen).toBeVisible();
  }

  async relaunch(today) {
    if (today) await this.page.clock.setSystemTime(`${today}T12:00:00Z`);
    await this.page.goto('/');
    await expect(this.screen).toBeVisible();
  }

  async foregroundOn(today) {
    await this.page.clock.setSystemTime(`${today}T12:00:00Z`);
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** The last match is used, because a dialog comes after the screen in the document. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async pressButtons(...names) {
    for (const name of names) await this.getControl(name).click();
  }

  chooseOption(name) {
    return this.getControl(name, 'radio').click();
  }

  openTab(name) {
    return this.getControl(name, 'tab').click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getControl(label, 'textbox').fill(value);
  }

  async pickDate(label, day) {
    await this.pressButtons(new RegExp(`^${label}.*: `));
    await this.dialog.locator('input').fill(day);
    await this.pressButtons('Done');
  }

  async pickCurrency(controlName, code) {
    await this.pressButtons(controlName);
    await this.fillFields({ 'Search currencies': code });
    await this.pressButtons(new RegExp(`^${code} · `));
  }

  /** Starts and ends on Goal Detail. */
  async addRecord(button, fields, category) {
    await this.pressButtons(button);
    await this.fillFields(fields);
    if (category) await this.chooseOption(category);
    await this.pressButtons('Save');
    await expect(this.getControl(button)).toBeVisible();
  }

  /** Resolves to the path of the downloaded file. */
  async downloadFile(controlName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButtons(controlName),
    ]);
    return download.path();
  }

  async chooseFile(path) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons('Choose a file'),
    ]);
    await chooser.setFiles(path);
  }

  /** Matches the screen's visible text, with line breaks as spaces. */
  async expectText(...texts) {
    for (const text of texts) await expect(this.screen).toContainText(text, { useInnerText: true });
  }

  async readStoredState() {
    const values = new Map(await this.page.evaluate(() => Object.entries(localStorage)));
    return TestApp.open({ storage: Object.assign(new MemoryStorage(), { values }) });
  }
}
