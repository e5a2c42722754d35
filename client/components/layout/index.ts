export * from './ConnectionBanner';
export * from './navigation';
export * from './PagedList';
export * from './QueryScreen';
export * from './QueryView';
export * from './Screen';
