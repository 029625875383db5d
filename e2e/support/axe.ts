import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What axe finds wrong with the page as it stands. */
export const violationsOn = async (page: Page) =>
  (await new AxeBuilder({ page }).analyze()).violations;
