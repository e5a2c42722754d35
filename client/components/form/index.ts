export * from './containers';
export * from './fields';
export * from './useDiscardGuard';
export * from './useServerForm';
