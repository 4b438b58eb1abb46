export { expect } from '@playwright/test';

export * from './api';
export * from './browser';
export * from './fixtures';
export * from './forms';
export * from './mail';
