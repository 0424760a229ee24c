import { conditions, locations } from '../../damage/codes.js';
import {
  spanishConditions,
  spanishLocations,
} from '../../damage/spanishNames.js';

export const damagePhrases = {
  ...Object.fromEntries([
    ...conditions.map(({ code, word }) => [
      `condition.${code}`,
      [word, spanishConditions[code]],
    ]),
    ...locations.map(({ word }) => [
      `location.${word}`,
      [word, spanishLocations[word]],
    ]),
  ]),
  betweenLocations: [' ', ', '],
  legend: [
    'Legend: left and right are as you face the piece',
    'Clave: izquierda y derecha, mirando la pieza de frente',
  ],
  legendConditions: ['Conditions', 'Estados'],
  legendLocations: ['Locations', 'Lugares'],
  legendOther: ['Other', 'Otros'],
};
