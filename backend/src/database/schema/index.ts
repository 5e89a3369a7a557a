export * from './accounts';
export * from './competition';
export * from './social';
export * from './territory';
