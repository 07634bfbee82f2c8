const CONTROL_ROLES = ['button', 'radio', 'checkbox'];

/** Drives the browser preview. A `label` is a key of the language file, or else literal text. */
class PreviewApp {
  constructor(page, standIn, language) {
    this.page = page;
    this.standIn = standIn;
    this.translations = require(`../../src/i18n/languages/${language}.json`);
  }

  /** Matches every plural form of the sentence, with any interpolated values. */
  buildPattern(label) {
    const segments = label.split('.');
    const name = segments.pop();
    const group = segments.reduce((parent, segment) => parent?.[segment], this.translations) ?? {};
    const sentences = Object.keys(group)
      .filter((key) => key === name || key.startsWith(`${name}_`))
      .map((key) => group[key]);
    const sources = (sentences.length > 0 ? sentences : [label]).map((sentence) =>
      sentence.replace(/[.?+()]/g, '\\$&').replace(/{{\w+}}/g, '.+'),
    );
    return new RegExp(sources.join('|'));
  }

  /** The open sheet, or else the whole app. */
  getSurface() {
    return this.page.locator('#root, [aria-modal="true"]').last();
  }

  getText(label) {
    return this.page.getByText(this.buildPattern(label)).filter({ visible: true }).first();
  }

  getControls(roles, name) {
    const locators = roles.map((role) => this.getSurface().getByRole(role, { name }));
    return locators.reduce((union, locator) => union.or(locator));
  }

  /** Taps the controls in order, preferring a whole name to a part of one. */
  async tapControls(...labels) {
    for (const label of labels) {
      const isTab = label.startsWith('tabs.');
      const roles = isTab ? ['tab'] : CONTROL_ROLES;
      const pattern = this.buildPattern(label);
      const matches = this.getControls(roles, pattern);
      const exactMatches = this.getControls(roles, new RegExp(`^(${pattern.source})$`));
      await matches.first().waitFor();
      // A tab's name changes when its count arrives.
      const isExact = !isTab && (await exactMatches.count()) > 0;
      await (isExact ? exactMatches : matches).first().click();
    }
  }

  async fillField(label, text) {
    const inputs = this.page.locator('input:visible, textarea:visible');
    await this.getSurface().getByLabel(this.buildPattern(label)).and(inputs).first().fill(text);
  }

  async pickDate(label, date) {
    await this.tapControls(label);
    await this.fillField(label, date);
    await this.tapControls('common.done');
  }

  async chooseFile(label, file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapControls(label);
    await (await fileChooser).setFiles(file);
  }

  async submitCredentials({ email, password }) {
    await this.fillField('fields.email', email);
    await this.fillField('auth.password', password);
    await this.tapControls('auth.signIn');
  }

  async signIn(login) {
    await this.submitCredentials(login);
    if (login.requiresCode) {
      await this.getText('auth.resendCode').waitFor();
      const mails = await this.standIn.listMails(login.email);
      const codes = mails.flatMap((mail) => mail.body.match(/\b\d{6}\b/) ?? []);
      await this.fillField('auth.code', codes.at(-1));
    }
    await this.page.getByRole('tablist').waitFor();
  }

  async signOut() {
    await this.page.reload();
    await this.tapControls('tabs.Profile', 'account.signOut');
  }
}

module.exports = { PreviewApp };
