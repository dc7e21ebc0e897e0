export * from './age.js';
export * from './names.js';
export * from './person.js';
export * from './phone.js';
