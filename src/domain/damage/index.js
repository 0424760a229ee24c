export { conditions, locations } from './codes.js';
export { damageShorthand, describeDamage } from './describe.js';
export { parseDamage, readDamageWords } from './parse.js';
