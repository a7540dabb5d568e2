// A tour passes through screens, sheets and states, and calls `look(name)` at each of them.
export * from './controls';
export * from './editor';
export * from './examples';
export * from './extremes';
export * from './list';
export * from './picker';
export * from './plots';
export * from './properties';
export * from './readings';
export * from './run';
export * from './sketch';
