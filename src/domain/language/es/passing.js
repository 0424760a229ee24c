export default {
  'Order {number} is now on this phone':
    'La orden {number} ya está en este teléfono',
  '{count} piece from {name}': '{count} pieza de {name}',
  '{count} pieces from {name}': '{count} piezas de {name}',
  '{count} piece updated': '{count} pieza actualizada',
  '{count} pieces updated': '{count} piezas actualizadas',
  '{count} damage note': '{count} nota de daño',
  '{count} damage notes': '{count} notas de daño',
  '{count} photo': '{count} foto',
  '{count} photos': '{count} fotos',
  '{count} void tag': '{count} etiqueta anulada',
  '{count} void tags': '{count} etiquetas anuladas',
  '{count} check-off mark': '{count} marca de verificación',
  '{count} check-off marks': '{count} marcas de verificación',
  '{count} signed document': '{count} documento firmado',
  '{count} signed documents': '{count} documentos firmados',
  '{count} tag clash': '{count} etiqueta repetida',
  '{count} tag clashes': '{count} etiquetas repetidas',
  '{count} change left for the server to decide':
    '{count} cambio que decidirá el servidor',
  '{count} changes left for the server to decide':
    '{count} cambios que decidirá el servidor',
  '{count} photo is still on {name}’s phone.':
    '{count} foto sigue en el teléfono de {name}.',
  '{count} photos are still on {name}’s phone.':
    '{count} fotos siguen en el teléfono de {name}.',
  'This phone has not heard lately from {names}. Pieces that they have listed may be missing, and the inventory will say so.':
    'Este teléfono no tiene noticias recientes de {names}. Pueden faltar piezas de su lista, y el inventario lo dirá.',
  'This job was passed to another phone, and no work has come back. The inventory will cover this phone only.':
    'Este embarque se pasó a otro teléfono y no ha vuelto ningún trabajo. El inventario solo cubrirá este teléfono.',
  'The customer, addresses and date that were signed stand. Signed documents do not change, and go on showing the number that they were signed under.':
    'Se mantienen el cliente, las direcciones y la fecha que se firmaron. Los documentos firmados no cambian y conservan el número con el que se firmaron.',
  'The customer, addresses and date of {number} stand.':
    'Se mantienen el cliente, las direcciones y la fecha de {number}.',
  '{local} is now part of {office}': '{local} ya es parte de {office}',
  'Join two orders': 'Unir dos órdenes',
  'Another order': 'Otra orden',
  'Join orders': 'Unir órdenes',
  'The crew’s order': 'Orden de la cuadrilla',
  'The office’s order': 'Orden de la oficina',
  'Everything goes under {number}': 'Todo queda en {number}',
  'That includes work still on phones with no signal. Either number or barcode will find it.':
    'Incluye el trabajo que sigue en teléfonos sin señal. Se encontrará con cualquiera de los dos números o códigos de barras.',
  'Are these the same move?': '¿Son la misma mudanza?',
  '{local} and {office} cannot be parted again.':
    '{local} y {office} ya no se podrán separar.',
  'Join them': 'Unirlas',
  'Joining…': 'Uniendo…',
  'The office may have this move as {number}':
    'Puede que la oficina tenga esta mudanza como {number}',
  'A crew may have started this move as {number}':
    'Puede que una cuadrilla haya empezado esta mudanza como {number}',
  'Join them to keep all its items and paperwork under one order.':
    'Únalas para tener todos los artículos y documentos en una sola orden.',
  'Work in either one. An admin can join them, and nothing is lost.':
    'Trabaje en cualquiera de las dos. Un administrador puede unirlas sin que se pierda nada.',
  'Compare and join': 'Comparar y unir',
  'Not the same': 'No es la misma',
  'The office’s number or customer': 'Número de oficina o cliente',
  'None of the office’s orders matches. Try its number, or import it first.':
    'Ninguna orden de la oficina coincide. Pruebe con su número o impórtela primero.',
  From: 'De',
  To: 'A',
  'Up to date': 'Al día',
  'This phone has all their work on {shipment}.':
    'Este teléfono ya tiene todo su trabajo en {shipment}.',
  'Received for {shipment}': 'Recibido para {shipment}',
  'Ask for the work as a file, or wait until both phones have synced.':
    'Pida el trabajo como archivo o espere a que los dos teléfonos sincronicen.',
  'The other phone has downloaded work that it could not pass on. Sync to get the rest.':
    'El otro teléfono descargó trabajo que no pudo pasar. Sincronice para recibir el resto.',
  'This phone': 'Este teléfono',
  'Last heard from {time}': 'Último contacto: {time}',
  'Not heard from': 'Sin contacto',
  'Who listed this house?': '¿Quién anotó piezas en esta casa?',
  '{count} piece': '{count} pieza',
  '{count} pieces': '{count} piezas',
  'Anyone who read this phone’s code and is not listed has not passed their pieces back.':
    'Quien leyó el código de este teléfono y no aparece aquí aún no ha pasado sus piezas.',
  'Get their pieces': 'Recibir piezas',
  'Moving code': 'Código animado',
  'Pass work · {number}': 'Pasar trabajo · {number}',
  'Making the file': 'Creando el archivo',
  'Send as a file': 'Enviar archivo',
  'Making the code…': 'Creando el código…',
  'about {count} second': 'cerca de {count} segundo',
  'about {count} seconds': 'unos {count} segundos',
  'On the other phone, open Scan and point it at this code. No signal is needed.':
    'En el otro teléfono, abra Escanear y apunte a este código. No se necesita señal.',
  'The code leaves out photos. A file carries them too.':
    'El código no lleva fotos. Un archivo sí las lleva.',
  'Some of what this phone downloaded cannot be passed on until it next syncs. Your own work is all here.':
    'Parte de lo que este teléfono descargó no se puede pasar hasta que vuelva a sincronizar. El trabajo de usted sí está completo.',
  'Checking and saving…': 'Revisando y guardando…',
  '{percent}% read. Keep holding the phone there.':
    '{percent}% leído. No mueva el teléfono.',
  'Ask your colleague to open the shipment and tap Pass work.':
    'Pida a su compañero que abra el embarque y toque Pasar trabajo.',
  'Another phone': 'Otro teléfono',
  'Open a file': 'Abrir archivo',
  'Scan again': 'Escanear otra vez',
  'That could not be read': 'No se pudo leer',
  'Point at their moving code': 'Apunte a su código animado',
  'Reading a code needs the camera. You can still open their work as a file.':
    'Para leer un código se necesita la cámara. Aún puede abrir el trabajo como archivo.',
  'Work read': 'Trabajo leído',
  'Two rolls share {count} tags, from {tag}':
    'Dos rollos comparten {count} etiquetas, desde {tag}',
  '{otherHolder} and {holder} gave out the same numbers. Rename one roll, and leave every sticker where it is.':
    '{otherHolder} y {holder} usaron los mismos números. Renombre un rollo y deje cada etiqueta donde está.',
  'Rename {holder}’s roll': 'Renombrar el rollo de {holder}',
  '{count} tag came from a roll that has been renamed':
    '{count} etiqueta vino de un rollo que fue renombrado',
  '{count} tags came from a roll that has been renamed':
    '{count} etiquetas vinieron de un rollo que fue renombrado',
  'Give them the roll’s new prefix. No sticker changes.':
    'Póngales el nuevo prefijo del rollo. No hay que despegar ninguna.',
  'Use the new prefix': 'Usar el nuevo prefijo',
  '{holder}’s tags now start with {prefix}':
    'Las etiquetas de {holder} ahora empiezan con {prefix}',
  'No sticker changes: {tag} from this roll is listed as {newTag}, and so on. Its true color and lot will tell the rolls apart at delivery.':
    'No hay que despegar nada: la {tag} de este rollo se anota como {newTag}, y así las demás. Su color y lote reales distinguirán los rollos en la entrega.',
  Prefix: 'Prefijo',
  'Lot (optional)': 'Lote (opcional)',
  'Rename roll': 'Renombrar rollo',
  'A crew may have started {office} as {local}':
    'Puede que una cuadrilla haya empezado {office} como {local}',
  'Did anyone else list pieces?': '¿Alguien más anotó piezas?',
  'With no signal, this phone cannot tell. If a colleague did, go back and get their pieces, or the inventory will leave them out.':
    'Sin señal, este teléfono no puede saberlo. Si un compañero anotó, vuelva y reciba sus piezas, o quedarán fuera del inventario.',
  'Only I did': 'Solo yo',
  'Touch both screens now and then, so that they stay on. If one goes dark, wake it: reading goes on where it stopped.':
    'Toque las dos pantallas de vez en cuando para que no se apaguen. Si una se apaga, enciéndala: la lectura sigue donde se quedó.',
  '{count} photo is on the server, and not yet on this phone.':
    '{count} foto está en el servidor y aún no en este teléfono.',
  '{count} photos are on the server, and not yet on this phone.':
    '{count} fotos están en el servidor y aún no en este teléfono.',
  'The server has pieces that this phone still lacks. Sync, or get them from another phone.':
    'El servidor tiene piezas que aún le faltan a este teléfono. Sincronice o recíbalas de otro teléfono.',
  'It was not saved, because another account has sent a different change in its place. Enter it again, and tell an admin.':
    'No se guardó porque otra cuenta envió un cambio distinto en su lugar. Anótelo de nuevo y avise a un administrador.',
};
