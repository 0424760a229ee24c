export { conditions, locations } from './codes.js';
export {
  damageShorthand,
  describeDamage,
  summariseDamage,
} from './describe.js';
export { parseDamage, readDamageWords, translateDamageWords } from './parse.js';
