export * from './api';
export * from './assertions';
export * from './fixtures';
export * from './locks';
export * from './sockets';
export * from './testServer';
