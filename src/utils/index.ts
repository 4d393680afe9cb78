export * from './dates';
export * from './money';
export * from './parseAmount';
export * from './text';
export * from './useDateFormatter';
