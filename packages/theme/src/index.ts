export * from './colour';
export * from './measures';
export * from './palette';
