export default {
  '{count} signed PDF': '{count} PDF firmado',
  '{count} signed PDFs': '{count} PDF firmados',
  '{pdfs} and {photos} still on a phone.':
    'Aún en un teléfono: {pdfs} y {photos}.',
  '{files} still on a phone.': 'Aún en un teléfono: {files}.',
  'Missing or short': 'Falta o incompleto',
  '{count} item missing or short.': '{count} artículo falta o está incompleto.',
  '{count} items missing or short.':
    '{count} artículos faltan o están incompletos.',
  'New damage': 'Daño nuevo',
  '{count} item with new damage.': '{count} artículo con daño nuevo.',
  '{count} items with new damage.': '{count} artículos con daño nuevo.',
  'Record damaged': 'Registro dañado',
  'The server cannot read one of its signed records.':
    'El servidor no puede leer uno de sus registros firmados.',
  'Two phones signed for the same items.':
    'Dos teléfonos firmaron por los mismos artículos.',
  'Unsigned changes': 'Cambios sin firmar',
  '{count} change after signing, not signed for.':
    '{count} cambio después de firmar, aún sin firma.',
  '{count} changes after signing, not signed for.':
    '{count} cambios después de firmar, aún sin firma.',
  'Hand-off unsigned': 'Traspaso sin firmar',
  'Only the crew has signed a hand-off.':
    'Solo la cuadrilla firmó un traspaso.',
  'Past its date, unsigned': 'Atrasado, sin firmar',
  'Its move date has passed with no signed inventory.':
    'Pasó la fecha de la mudanza sin un inventario firmado.',
  'Crew silent': 'Sin noticias',
  'Uploads outstanding': 'Archivos sin subir',
  'Stale load': 'Carga desactualizada',
  'Likely duplicate': 'Posible duplicado',
  'It may be the same move as {number}, on {date}.':
    'Puede ser la misma mudanza que {number}, del {date}.',
  'This day has not come yet': 'Ese día aún no llega',
  '{count} short': 'faltan {count}',
  'no new damage': 'sin daño nuevo',
  missing: 'falta',
  'kept by the customer': 'se lo quedó el cliente',
  'no damage noted': 'sin daño anotado',
  '{count} of {quantity} missing': 'Faltan {count} de {quantity}',
  '{from} to {to}': '{from} a {to}',
  '{name} last synced on {time}.': '{name} sincronizó por última vez el {time}',
  '{name} has never synced.': '{name} nunca ha sincronizado.',
  Withdrawn: 'Retirado',
  'Their word': 'Su versión',
  'Logged by {loggedBy} on {time}': 'Registrado por {loggedBy} el {time}',
  'What the crew recorded': 'Lo que anotó la cuadrilla',
  'Withdraw this report': 'Retirar este reporte',
  'Report logged': 'Reporte registrado',
  'Log a report': 'Registrar un reporte',
  'Save report': 'Guardar',
  'Reported on': 'Fecha del reporte',
  'Reported by': 'Reportado por',
  'In their words': 'En sus palabras',
  'Their photos': 'Sus fotos',
  'This records what they say, and changes no finding or signed document. Once saved it cannot be reworded.':
    'Esto registra lo que dice el cliente, y no cambia ningún hallazgo ni documento firmado. Una vez guardado, no se puede cambiar el texto.',
  'Reported after delivery': 'Reportes tras la entrega',
  '{count} report from the customer': '{count} reporte del cliente',
  '{count} reports from the customer': '{count} reportes del cliente',
  'Log what the customer claims': 'Registre lo que reclama el cliente',
  'Nothing has been reported': 'No se ha reportado nada',
  'If the customer reports loss or damage later, the office logs their words and photos here, apart from the crew’s findings.':
    'Si el cliente reporta después una pérdida o un daño, la oficina registra aquí sus palabras y fotos, aparte de lo que halló la cuadrilla.',
  'Withdraw this report?': '¿Retirar este reporte?',
  'It stays here and in the claim file, marked as withdrawn.':
    'Queda aquí y en el expediente de reclamo, marcado como retirado.',
  Withdraw: 'Retirar',
  'Which items': 'Qué artículos',
  'Find an item by tag or name': 'Busque por etiqueta o nombre',
  'More items match. Add a word or the tag.':
    'Hay más artículos. Agregue una palabra o la etiqueta.',
  'Choose none for something that is not on the inventory.':
    'No elija ninguno si es algo que no está en el inventario.',
  'Load {loadNumber}': 'Carga {loadNumber}',
  'No load linked': 'Sin carga vinculada',
  'Since {time}': 'Desde el {time}',
  'Linking shows this shipment to the load’s driver, and its counts to the load app.':
    'Al vincular, el chofer de la carga ve este embarque, y la app de cargas ve sus totales.',
  'No load matches': 'Ninguna carga coincide',
  'No loads yet': 'Aún no hay cargas',
  'Loads come from your carrier’s load app, or from an admin’s import.':
    'Las cargas vienen de la app de cargas de su empresa, o las importa un administrador.',
  'Link load · {number}': 'Vincular carga · {number}',
  Unlink: 'Quitar',
  Link: 'Vincular',
  'Load number or city': 'Número de carga o ciudad',
  'All loads': 'Todas las cargas',
  'Your loads': 'Sus cargas',
  'Unlink load {loadNumber}?': '¿Desvincular la carga {loadNumber}?',
  'The load app will no longer show this shipment on the load.':
    'La app de cargas ya no mostrará este embarque en la carga.',
  'Yes, unlink': 'Sí, quitar',
  'Everything ({count})': 'Todo ({count})',
  'Without the server, this list lacks unsigned changes, uploads and silent crew.':
    'Sin el servidor, esta lista no incluye cambios sin firmar, archivos sin subir ni cuadrillas sin noticias.',
  'Checking signed jobs…': 'Revisando trabajos firmados…',
  'Nothing needs attention': 'Nada por atender',
  'Losses, new damage and paperwork that is not settled will show here.':
    'Aquí aparecerán las pérdidas, los daños nuevos y los documentos sin resolver.',
  'A row goes when its cause does, or when you close its shipment.':
    'Una fila desaparece al resolver su causa o al cerrar su embarque.',
  'Loss and damage · {name}': 'Pérdidas y daños · {name}',
  'In the care of {custodian}': 'A cargo de {custodian}',
  'Nothing is missing or newly damaged': 'Nada falta ni tiene daño nuevo',
  'Number, customer or city': 'Número, cliente o ciudad',
  'No shipment matches': 'Ningún embarque coincide',
  'No shipments yet': 'Aún no hay embarques',
  'Try another word or status.': 'Pruebe otra palabra u otro estado.',
  'Import your orders, or create one.': 'Importe sus órdenes o cree una.',
  'Show more': 'Mostrar más',
  'These are the best {count}. Add a word to narrow them.':
    'Estos son los {count} mejores resultados. Agregue una palabra para afinar.',
  'Work on this job may still be on a phone.':
    'Puede quedar trabajo de esta mudanza en un teléfono.',
  'They arrive when that phone has a signal and the app is open.':
    'Llegan cuando ese teléfono tenga señal y la app esté abierta.',
  'Ask its crew, or change its date, close it or delete it.':
    'Pregunte a su cuadrilla, o cambie la fecha, ciérrelo o elimínelo.',
  'Open the load': 'Abrir la carga',
  Number: 'Número',
  Route: 'Ruta',
};
