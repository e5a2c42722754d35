export * from './account';
export * from './appointment';
export * from './clinic';
export * from './fields';
export * from './parse';
export * from './schedule';
