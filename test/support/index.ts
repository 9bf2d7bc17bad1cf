// deck.ts and render-app.tsx are imported directly, because they load screens.
export * from './account-builders';
export * from './device-events';
export * from './fake-services';
export * from './flip-builders';
export * from './mock-api';
export * from './render';
