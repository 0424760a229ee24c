export default {
  // Notices of what colleagues did
  'The office': 'La oficina',
  'Open {tag}': 'Abrir {tag}',
  'Got it': 'Entendido',
  'Show all {count} notices': 'Ver los {count} avisos',
  '{tag} (deleted)': '{tag} (eliminado)',
  'Work arrived after this shipment was closed':
    'Llegó trabajo después de cerrar este embarque',
  '{authors} added or changed {tags} and {count} more.':
    'Hay cambios de {authors} en {tags} y {count} más.',
  '{authors} added or changed {tags}.': 'Hay cambios de {authors} en {tags}.',
  '{count} finding not on the signed receipt':
    '{count} hallazgo no está en el recibo firmado',
  '{count} findings not on the signed receipt':
    '{count} hallazgos no están en el recibo firmado',
  'The phone that signed did not have what {names} noted at the hand-off.':
    'El teléfono donde se firmó no tenía lo anotado por {names} en el traspaso.',
  'Review them': 'Revisar',
  'Two hand-offs name {tags}': 'Dos traspasos incluyen {tags}',
  'Each item shows with the last party who signed for receiving it. Check where it really is.':
    'Cada artículo aparece con quien firmó de último que lo recibió. Revise dónde está en realidad.',
  'See the hand-offs': 'Ver los traspasos',

  // Deletions
  'This order was deleted, and is back': 'Esta orden se eliminó y se recuperó',
  '{name} was deleted, and is back': '{name} se eliminó y se recuperó',
  'Damage on {name} was deleted, and is back':
    'Un daño de {name} se eliminó y se recuperó',
  '{name} was deleted while it was being changed':
    '{name} se eliminó mientras se modificaba',
  'Damage on {name} was deleted while it was being changed':
    'Un daño de {name} se eliminó mientras se modificaba',
  'Work arrived that the person who deleted it had not seen.':
    'Llegó trabajo que no se había visto al eliminar.',
  '{deleter} deleted it, but it is on signed paperwork.':
    '{deleter} lo eliminó, pero aparece en documentos firmados.',
  '{deleter} deleted it without seeing what {authors} had added.':
    '{deleter} lo eliminó sin ver lo agregado por {authors}.',
  '{deleter} deleted it without seeing a change by {authors}.':
    '{deleter} lo eliminó sin ver un cambio de {authors}.',
  'Bring it back': 'Recuperar',

  // Signatures
  'The signed details stand': 'Valen los datos firmados',
  '{authors} changed the order, but the customer signed without that change. Tell the office if it matters.':
    'El cliente firmó sin el cambio de {authors} en la orden. Avise a la oficina si es importante.',
  'The signed damage on {name} stands': 'Vale el daño firmado de {name}',
  '{authors} changed it, but it was signed without that change. The change is an exception record.':
    'Se firmó sin el cambio de {authors}. El cambio queda como registro de excepción.',
  '{title} has a signing time in the future':
    '{title} tiene una hora de firma en el futuro',
  'It reached the server from {sender} before the time that it gives. The phone’s clock may have been wrong.':
    'Llegó al servidor, de parte de {sender}, antes de la hora que indica. Quizá el reloj del teléfono estaba mal.',
  'You were given custody on {owner}’s phone':
    'Usted recibió la custodia en el teléfono de {owner}',
  'You handed over custody on {owner}’s phone':
    'Usted entregó la custodia en el teléfono de {owner}',
  'If you did not sign for it, tell the office.':
    'Si usted no firmó, avise a la oficina.',

  // Two notes
  '{name} has two notes': '{name} tiene dos notas',
  '{author} wrote one that a colleague had not seen. Both are kept.':
    '{author} escribió una que un compañero no había visto. Se conservan las dos.',
  '{author} also wrote': '{author} también escribió',
  '{author} also wrote, about damage':
    '{author} también escribió, sobre un daño',
  'Keep both': 'Conservar ambas',
  'Clear it': 'Quitarla',

  // Earlier values
  'Earlier values · {subject}': 'Valores anteriores · {subject}',
  'Nothing has been changed': 'No hay cambios',
  'When someone changes a value, the earlier one is kept here.':
    'Cuando alguien cambia un valor, el anterior se guarda aquí.',
  'Added: {values}': 'Se agregó: {values}',
  'Removed: {values}': 'Se quitó: {values}',
  '(blank)': '(en blanco)',
  'Replaced by someone who had not seen it':
    'Lo reemplazó alguien que no lo había visto',
  Current: 'Actual',
  'Use this': 'Usar este',
  Where: 'Dónde',
  carrier: 'transportista',
  owner: 'dueño',
  member: 'militar',
  spouse: 'cónyuge',
  damaged: 'dañado',
  pickup: 'recogida',
  transfer: 'transferencia',
  delivery: 'entrega',

  // Rooms and their items
  '{count} item · {cubicFeet}\u00a0cu\u00a0ft':
    '{count} artículo · {cubicFeet}\u00a0pies³',
  '{count} items · {cubicFeet}\u00a0cu\u00a0ft':
    '{count} artículos · {cubicFeet}\u00a0pies³',
  '{count} item has no volume': '{count} artículo sin volumen',
  '{count} items have no volume': '{count} artículos sin volumen',
  '{number} of {count}': '{number} de {count}',
  'owner packed': 'empacado por el dueño',
  'carrier packed': 'empacado por el transportista',
  'Damage noted': 'Daño anotado',
  '{count} more': '{count} más',
};
