export * from './containers';
export * from './fields';
export * from './FormCheckboxField';
export * from './useChangeFilter';
export * from './useDiscardGuard';
export * from './useServerForm';
