// render-app.tsx is imported directly, because it loads every screen.
export * from './account-builders';
export * from './device-events';
export * from './fake-services';
export * from './flip-builders';
export * from './mock-api';
export * from './render';
