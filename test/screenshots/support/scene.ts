import type { Locator, Page } from '@playwright/test';
import { i18n } from '../../../src/i18n/i18n';
import type { JourneyDistrict } from '../../journeys/support';

export interface Tour {
  page: Page;
  language: 'en' | 'de';
  isDark: boolean;
  district: JourneyDistrict;
}

export type Step = (tour: Tour) => Promise<unknown>;

export interface Scene {
  /** The route's name, followed by `-detail` for one of its tabs, sheets or states. */
  name: string;
  /** Leads here from the parent scene. */
  steps: Step[];
  /** Leads back to the parent scene. */
  close?: Step;
  children?: Scene[];
  isTabletOnly?: boolean;
}

type Role = Parameters<Page['getByRole']>[0];

/** A translation key such as `common:save`, or a pattern for a record's own text. */
type Label = `${string}:${string}` | RegExp;

/** Matches a name that starts with the translation. A placeholder matches any text. */
function buildPattern({ language }: Tour, label: Label): RegExp {
  if (label instanceof RegExp) return label;
  const [namespace, key] = label.split(':');
  const text: string | undefined = i18n.getResource(language, namespace, key);
  if (!text) throw new Error(`Unknown translation key: ${label}`);
  const source = text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\{\{\w+\}\}/g, '.+');
  return new RegExp(`^${source.replaceAll('\u00ad', '\u00ad?')}($|[\\s:,])`);
}

/** Searches the topmost dialog if one is open. */
async function findControls(tour: Tour, role: Role, label: Label): Promise<Locator> {
  const dialog = tour.page.getByRole('dialog').last();
  const scope = (await dialog.isVisible()) ? dialog : tour.page;
  return scope.getByRole(role, { name: buildPattern(tour, label) });
}

export function pressControl(label: Label, role: Role = 'button', index = 0): Step {
  return async (tour) => (await findControls(tour, role, label)).nth(index).click();
}

export function fillField(label: Label, text: string, role: Role = 'textbox'): Step {
  return async (tour) => (await findControls(tour, role, label)).first().fill(text);
}

export function waitForText(label: Label): Step {
  return (tour) =>
    tour.page.getByText(buildPattern(tour, label)).filter({ visible: true }).first().waitFor();
}

export const waitForPdf: Step = ({ page }) =>
  page.locator('[data-pdf-uri]:visible canvas').first().waitFor();

export const hidePreviewBar: Step = ({ page }) =>
  page.addStyleTag({
    content: `
      body { --status-bar-height: 0px !important }
      #preview-shell > :not(dialog) { display: none !important }`,
  });

export const restartApp: Step = async (tour) => {
  await tour.page.reload();
  await hidePreviewBar(tour);
};

export const goBack = pressControl('common:back');

export const closeDialog: Step = async ({ page }) => {
  const dialog = await page.getByRole('dialog').last().elementHandle();
  await page.keyboard.press('Escape');
  await dialog!.waitForElementState('hidden');
};

/** A screen that opens above its parent. */
export function defineScreen(name: string, steps: Step[], children?: Scene[]): Scene {
  return { name, steps, children, close: goBack };
}

export function defineSheet(name: string, steps: Step[], children?: Scene[]): Scene {
  const waitForDialog: Step = ({ page }) => page.getByRole('dialog').last().waitFor();
  return { name, steps: [...steps, waitForDialog], children, close: closeDialog };
}

/** A tab or another state of the parent, which the next scene starts from. */
export function defineState(name: string, steps: Step[], children?: Scene[]): Scene {
  return { name, steps, children };
}

/** A list with its detail beside it. */
export function defineSplitView(name: string, steps: Step[]): Scene {
  return { name, steps, isTabletOnly: true };
}
