export const handOffPhrases = {
  'event.pickup': ['Pickup', 'Recolección'],
  'event.transfer': ['Transfer', 'Traspaso'],
  'event.delivery': ['Delivery', 'Entrega'],
  foundAfter: ['Found after {event}', 'Hallazgo posterior: {event}'],
  rider: [
    'Also called a rider: whoever takes custody lists new damage and shortages here.',
    'También llamado “rider”: quien recibe la custodia anota aquí los daños nuevos y los faltantes.',
  ],
  'side.giving': ['Handed over by', 'Entrega'],
  'side.receiving': ['Received by', 'Recibe'],

  'method.scanned': ['scanned', 'por escáner'],
  'method.tapped': ['tapped', 'a mano'],
  'method.bulk': ['marked in bulk', 'en bloque'],
  'method.inventoried': ['taken from the inventory', 'según el inventario'],
  'method.matched': [
    'matched to an untagged piece',
    'por coincidir con una pieza sin etiqueta',
  ],
  methodCount: ['{count} {method}', '{count} {method}'],
  howChecked: [
    'How they were checked: {methods}.',
    'Cómo se verificaron: {methods}.',
  ],

  reconciliation: ['{count} listed = {terms}', '{count} en lista = {terms}'],
  receivedCount: ['{count} received', '{count} recibidos'],
  partlyShortCount: ['{count} partly short', '{count} incompletos'],
  missingCount: ['{count} missing', '{count} faltantes'],
  uncheckedCount: ['{count} not checked', '{count} sin verificar'],
  foundAndReceived: [
    '{count} items found and received',
    '{count} artículos hallados y recibidos',
  ],
  foundAndReceived_one: [
    '1 item found and received',
    '1 artículo hallado y recibido',
  ],
  receivedDamagedCount: [
    '{count} of those received newly damaged',
    '{count} de los recibidos con daños nuevos',
  ],
  foundCount: [
    '{count} found after an earlier shortage',
    '{count} hallados tras un faltante anterior',
  ],
  missingOrShortCount: [
    '{count} missing or short',
    '{count} faltantes o incompletos',
  ],
  newlyDamagedCount: ['{count} newly damaged', '{count} con daños nuevos'],
  extraCount: ['{count} extra pieces', '{count} piezas de más'],
  extraCount_one: ['1 extra piece', '1 pieza de más'],
  withheldCount: [
    '{count} extra pieces not handed over',
    '{count} piezas de más no entregadas',
  ],
  withheldCount_one: [
    '1 extra piece not handed over',
    '1 pieza de más no entregada',
  ],

  missing: ['Missing', 'Falta'],
  shortOf: ['{count} of {quantity} short', 'Faltan {count} de {quantity}'],
  alreadyShort: ['{count} already short before', 'ya faltaban {count}'],
  sinceEarlier: [
    '{shortage} since an earlier hand-off',
    '{shortage} desde un cambio de custodia anterior',
  ],
  foundAfterShortage: [
    'Found after an earlier shortage',
    'Hallado tras un faltante anterior',
  ],
  matchedToExtra: [
    'Matched to an untagged piece',
    'Coincide con una pieza sin etiqueta',
  ],
  newDamage: ['New damage: {findings}', 'Daño nuevo: {findings}'],
  notDescribed: ['not described', 'sin describir'],
  damagedNotDescribed: ['Damaged, not described', 'Dañado, sin describir'],

  notedHere: ['Noted at this hand-off', 'Anotado en este cambio de custodia'],
  nothingNoted: [
    'No shortage and no new damage.',
    'Sin faltantes ni daños nuevos.',
  ],
  earlierShortages: ['Earlier shortages', 'Faltantes anteriores'],
  noted: ['Noted', 'Anotación'],
  checked: ['Checked', 'Verificado'],

  extras: ['Extra pieces with no tag', 'Piezas de más sin etiqueta'],
  extra: ['Extra piece with no tag', 'Pieza de más sin etiqueta'],
  matchedTo: ['Matched to', 'Coincide con'],
  noMatch: ['No tag on the inventory', 'Sin etiqueta en el inventario'],
  extraCarried: [
    '{description} (first logged at the {handOff})',
    '{description} (anotada primero en: {handOff})',
  ],
  notHandedOver: ['Not handed over: {extra}', 'No se entregó: {extra}'],

  checkOffSheet: ['Check-off: {roll}', 'Verificación: {roll}'],
  'cell.scanned': ['scanned', 'escáner'],
  'cell.tapped': ['tapped', 'a mano'],
  'cell.bulk': ['in bulk', 'en bloque'],
  'cell.inventoried': ['inventory', 'inventario'],
  'cell.matched': ['matched', 'coincide'],
  'cell.missing': ['MISSING', 'FALTA'],
  'cell.damaged': ['DAMAGED', 'DAÑADO'],
  'cell.short': ['{count} SHORT', 'FALTAN {count}'],
  'cell.void': ['void', 'anulada'],
  'cell.earlier': ['short earlier', 'ya faltaba'],
  'cell.unchecked': ['not checked', 'sin verificar'],
  received: ['Received', 'Recibido'],

  missingOrShort: ['Missing or short', 'Faltante o incompleto'],
  newlyDamaged: ['Newly damaged', 'Con daños nuevos'],
  earlierFindings: ['Earlier findings', 'Hallazgos anteriores'],
  newFinding: ['New finding', 'Hallazgo nuevo'],
  noDamageNoted: ['No damage noted', 'Sin daños anotados'],
  custodyLabel: ['In the custody of', 'Bajo custodia de'],
  earlierFinding: [
    '{title}, {time}, in the custody of {custody}',
    '{title}, {time}, bajo custodia de {custody}',
  ],
  lastChecked: [
    'Last checked by {by}: {title}, {time}',
    'Última verificación, por {by}: {title}, {time}',
  ],
  listed: ['Listed', 'Inventariado'],

  chain: ['Earlier hand-offs', 'Cambios de custodia anteriores'],
  chainEvent: ['Event', 'Evento'],
  chainFrom: ['From', 'De'],
  chainTo: ['To', 'A'],
  chainSigned: ['Signed', 'Firmado'],
};
