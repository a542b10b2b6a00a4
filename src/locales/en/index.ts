export * from './common';
export * from './goals';
export * from './records';
export * from './settings';
export * from './validation';
