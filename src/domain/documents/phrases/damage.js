import { conditions, locations } from '../../damage/codes.js';

const spanishConditions = {
  SC: 'Rayado',
  CH: 'Despostillado',
  G: 'Con muesca',
  R: 'Rozado',
  D: 'Abollado',
  M: 'Marcado',
  L: 'Flojo',
  SO: 'Sucio',
  ST: 'Manchado',
  T: 'Rasgado',
  Z: 'Agrietado',
  BR: 'Roto',
  W: 'Muy gastado',
  F: 'Desteñido',
  BE: 'Doblado',
  RU: 'Oxidado',
  P: 'Descarapelado',
  CR: 'Aplastado',
  BU: 'Quemado',
  MI: 'Con moho',
  MO: 'Apolillado',
  S: 'Estirado',
  SH: 'Incompleto',
  MCU: 'Estado mecánico desconocido',
  CU: 'Contenido y estado desconocidos',
};

const spanishLocations = {
  top: 'arriba',
  bottom: 'abajo',
  left: 'izquierda',
  right: 'derecha',
  front: 'frente',
  rear: 'atrás',
  side: 'costado',
  corner: 'esquina',
  edge: 'borde',
  leg: 'pata',
  drawer: 'cajón',
  arm: 'brazo',
  door: 'puerta',
  seat: 'asiento',
  center: 'centro',
  inside: 'interior',
  shelf: 'repisa',
  veneer: 'chapa',
  hardware: 'herrajes',
};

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
