export { expect } from '@playwright/test';
export * from '../../../server/__tests__/support/fixtures';
export * from './fixtures';
export * from './locators';
export * from './screenAudit';
export * from './session';
