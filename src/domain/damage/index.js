export { conditions, locations } from './codes.js';
export {
  damageShorthand,
  describeDamage,
  summariseDamage,
  translateCondition,
  translateDamage,
  translateLocation,
} from './describe.js';
export { parseDamage, readDamageWords, translateDamageWords } from './parse.js';
