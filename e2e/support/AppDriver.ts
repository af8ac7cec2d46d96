import {expect, type Locator, type Page} from '@playwright/test';
import type {i18n, ParseKeys} from 'i18next';

import type {Preferences} from '@/entities/preferences/model/preferencesStore';
import type {Language, StepState} from '@/shared/api/generated';
import {createI18n} from '@/shared/i18n/i18n';
import {CACHE_KEY_PREFIX, STORAGE_VERSION} from '@/shared/storage/documents';

import type {DeviceSettings} from '../../dev/preview/device/types';
import type {Session} from './courier';

export const SHIFT_HOLD_MS = 1_500;
export const EMERGENCY_HOLD_MS = 1_000;

/** Operates the app in one page. Controls are named by translation key, so a flow runs in either language. */
export class AppDriver {
  readonly page: Page;
  private readonly i18n: i18n;
  private readonly preferences: Preferences;

  constructor(page: Page, language: Language, textSize: Preferences['textSize']) {
    this.page = page;
    this.i18n = createI18n(language);
    this.preferences = {language: 'system', appearance: 'system', textSize};
  }

  /** Opens the app for the first time: signed in if there is a `session`, and with no other saved data. */
  async launchApp(session?: Session): Promise<void> {
    const storedItems = {
      'storage/preferences': serializeDocument(this.preferences),
      ...(session && {
        'keychain/sessionToken': session.token,
        [`storage/${CACHE_KEY_PREFIX}profile`]: serializeDocument(session.profile),
      }),
    };
    const script = await this.page.addInitScript(items => void Object.assign(localStorage, items), storedItems);
    await this.page.goto('/');
    await script.dispose();
  }

  async relaunchApp(): Promise<void> {
    await this.page.reload();
  }

  updateDevice(settings: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate(changes => window.simulatedDevice.updateSettings(changes), settings);
  }

  async listOpenedLinks(): Promise<string[]> {
    const {log} = await this.page.evaluate(() => window.simulatedDevice.getActivity());
    return log.filter(entry => entry.kind === 'link').map(entry => entry.text);
  }

  getText(key: ParseKeys, count?: number): Locator {
    return this.page.getByText(new RegExp(`^${this.getPattern(key, count)}$`)).filter({visible: true});
  }

  getButton(key: ParseKeys): Locator {
    return this.getControl('button', key);
  }

  getControl(role: Parameters<Page['getByRole']>[0], key: ParseKeys): Locator {
    return this.page.getByRole(role, {name: new RegExp(`^${this.getPattern(key)}$`)});
  }

  getStatementRow(storeName: string): Locator {
    return this.page.getByRole('button', {name: storeName});
  }

  getOfferCountdown(): Locator {
    return this.page.getByRole('timer');
  }

  pressButton(key: ParseKeys): Promise<void> {
    return this.getButton(key).click();
  }

  selectTab(key: ParseKeys): Promise<void> {
    return this.getControl('tab', key).click();
  }

  async scrollContent(distancePx: number): Promise<void> {
    await this.page.locator('body').hover();
    await this.page.mouse.wheel(0, distancePx);
  }

  async startHold(key: ParseKeys): Promise<void> {
    await expect(this.getButton(key)).toBeEnabled();
    await this.getButton(key).hover();
    await this.page.mouse.down();
  }

  async holdButton(key: ParseKeys, durationMs: number): Promise<void> {
    await this.startHold(key);
    // A timer in the page cannot fire before the gesture's own timer of the same duration, however busy the machine is.
    await this.page.evaluate(delayMs => new Promise(resolve => setTimeout(resolve, delayMs)), durationMs);
    await this.page.mouse.up();
  }

  async requestCode(phone: string): Promise<void> {
    await this.getControl('textbox', 'signIn.phoneLabel').fill(phone);
    await this.pressButton('signIn.sendCode');
  }

  async advanceOrder(toState: StepState): Promise<void> {
    await this.pressButton(`order.actions.${toState}`);
    await expect(this.getControl('heading', `order.states.${toState}`)).toBeVisible();
  }

  async submitProof(): Promise<void> {
    await this.pressButton('order.actions.delivered');
    await this.pressButton('proof.confirm');
  }

  async raiseAlert(): Promise<void> {
    await this.holdButton('emergency.buttonLabel', EMERGENCY_HOLD_MS);
    await this.pressButton('emergency.confirm');
  }

  /** Keeps requests to `urlGlob` from the server until the returned function is called. */
  async delayRequests(urlGlob: string): Promise<() => void> {
    let releaseRequests = () => {};
    const release = new Promise<void>(resolve => (releaseRequests = resolve));
    await this.page.route(urlGlob, route => release.then(() => route.continue()));
    return releaseRequests;
  }

  /** Returns the translation as a regular expression in which each placeholder matches any text. */
  private getPattern(key: ParseKeys, count?: number): string {
    const literalParts = this.i18n.t(key, {count}).split(/\{\{\w+\}\}/);
    return literalParts.map(part => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')).join('.+');
  }
}

function serializeDocument(data: unknown): string {
  return JSON.stringify({version: STORAGE_VERSION, data});
}
