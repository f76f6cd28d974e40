export * from './http';
export * from './limits';
export * from './model';
export * from './passwordHash';
export * from './protocol';
export * from './refusals';
export * from './text';
