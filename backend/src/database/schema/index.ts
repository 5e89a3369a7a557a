export * from './accounts';
export * from './competition';
export * from './safety';
export * from './social';
export * from './territory';
