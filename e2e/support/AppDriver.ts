import type {Page} from '@playwright/test';

/** Finds controls by their accessible name, as a screen reader would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Starts the app from scratch, optionally from a link. Device storage is kept. */
  async launch(link?) {
    const query = link ? `?link=${encodeURIComponent(link)}` : '';
    await this.page.goto(`${process.env.PREVIEW_URL}app.html${query}`);
  }

  /** An open sheet comes last in the document, so its control wins over one behind it. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  getText(text) {
    return this.page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .last();
  }

  getField(label) {
    return this.page
      .getByLabel(label, {exact: true})
      .filter({visible: true})
      .last();
  }

  tap(name, role = 'button') {
    return this.getControl(name, role).click();
  }

  fill(label, text) {
    return this.getField(label).fill(text);
  }

  openTab(name) {
    return this.tap(new RegExp(`^${name}`), 'tab');
  }

  /** The app's own files stay available, as they are on a phone. */
  async setOffline(isOffline) {
    await this.page.route(`${process.env.PREVIEW_URL}**`, async route =>
      route.fulfill({response: await route.fetch()}),
    );
    await this.page.context().setOffline(isOffline);
  }
}
