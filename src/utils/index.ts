export * from './dates';
export * from './htmlDocument';
export * from './money';
export * from './parseAmount';
export * from './text';
export * from './useDateFormatter';
