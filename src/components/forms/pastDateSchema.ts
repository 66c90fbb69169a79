export * from './dateTests';
