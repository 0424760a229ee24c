export default {
  'One row for each shipment, with its counts, missing items, new damage and changes after signing.':
    'Una fila por embarque, con sus totales, faltantes, daños nuevos y cambios después de firmar.',
  'One row for each tagged item, with its cubic feet, value, holder and condition.':
    'Una fila por artículo etiquetado, con sus pies cúbicos, valor, responsable y estado.',
  'Carton totals': 'Totales de cajas',
  'Each shipment’s cartons, counted by kind and by who packed them.':
    'Las cajas de cada embarque, por tipo y por quién las empacó.',
  'Damage and loss by custodian': 'Daños y pérdidas por responsable',
  'One row for each custodian: what they handed over, and how much of it was newly damaged or is still missing.':
    'Una fila por responsable: lo que entregó, y cuánto tenía daño nuevo o sigue faltando.',
  'Each damage and loss': 'Cada daño y pérdida',
  'One row for each new damage and each loss, under the custodian who had the item.':
    'Una fila por cada daño nuevo y cada pérdida, bajo el responsable que tenía el artículo.',
  'A change that cannot be read': 'Un cambio que no se puede leer',
  'Original PDF': 'PDF original',
  'Needs attention': 'Por atender',
  'Carrier details': 'Datos del transportista',
  'Handed-in work': 'Trabajo recibido',
  'Deleted orders': 'Órdenes eliminadas',
  'Shipment report': 'Reporte de embarques',
  'Also items, cartons, and damage and loss':
    'También artículos, cajas, daños y pérdidas',
  'Load app keys': 'Claves de la app de cargas',
  'Run your carrier': 'Administre su empresa',
  'Assign crew · {number}': 'Asignar cuadrilla · {number}',
  'Their phones list this shipment and keep it for use offline.':
    'Sus teléfonos muestran este embarque y lo guardan para usarlo sin señal.',
  'Carrier details saved': 'Datos del transportista guardados',
  'Carrier’s name': 'Nombre del transportista',
  'USDOT number (optional)': 'Número USDOT (opcional)',
  'Address (optional)': 'Dirección (opcional)',
  'Phone (optional)': 'Teléfono (opcional)',
  'New paperwork prints these. Signed paperwork stays as it is.':
    'Los documentos nuevos llevan estos datos. Los ya firmados no cambian.',
  Invited: 'Invitado',
  'Last synced {time}': 'Última sincronización: {time}',
  'Never synced': 'Nunca ha sincronizado',
  Invite: 'Invitar',
  'Link for {name}': 'Enlace para {name}',
  'Send it to them yourself: no e-mail goes out. It lets them choose a password, once, within 7 days.':
    'Envíeselo usted: no sale ningún correo. Sirve una sola vez, durante 7 días, para elegir una contraseña.',
  'No deleted order matches': 'Ninguna orden eliminada coincide',
  'No deleted orders': 'No hay órdenes eliminadas',
  'An order that someone deletes is kept here, with its items.':
    'Si alguien elimina una orden, se guarda aquí con sus artículos.',
  'Order {number} restored': 'Orden {number} restaurada',
  'Number or customer': 'Número o cliente',
  'Deleted by {name} · {time}': 'Eliminada por {name} · {time}',
  'Nothing to review': 'Nada que revisar',
  'When you remove someone, work still on their phone arrives here.':
    'Cuando usted quita a alguien, el trabajo que quede en su teléfono llega aquí.',
  '{count} change accepted': '{count} cambio aceptado',
  '{count} changes accepted': '{count} cambios aceptados',
  '{count} change accepted, {rejected} refused':
    '{count} cambio aceptado; rechazados: {rejected}',
  '{count} changes accepted, {rejected} refused':
    '{count} cambios aceptados; rechazados: {rejected}',
  'It holds signed paperwork for {numbers}, which will be missing from the record. You cannot accept it later.':
    'Contiene documentos firmados de {numbers}, que faltarán en el registro. No podrá aceptarlo después.',
  'It will reach no shipment. You cannot accept it later.':
    'No llegará a ningún embarque. No podrá aceptarlo después.',
  '{count} change': '{count} cambio',
  '{count} changes': '{count} cambios',
  'Signed PDFs': 'PDF firmados',
  Accept: 'Aceptar',
  'Discard {name}’s work?': '¿Descartar el trabajo de {name}?',
  'Yes, discard': 'Sí, descartar',
  'Tag rolls and other work': 'Rollos de etiquetas y otro trabajo',
  'Show {count} more change': 'Mostrar {count} cambio más',
  'Show {count} more changes': 'Mostrar {count} cambios más',
  'Besides these, {count} more change.': 'Además de estos, {count} cambio más.',
  'Besides these, {count} more changes.':
    'Además de estos, {count} cambios más.',
  'Invite a crew member': 'Invitar a la cuadrilla',
  'Make invite link': 'Crear invitación',
  Role: 'Puesto',
  'No keys yet': 'Aún no hay claves',
  'With a key, your load app sends its loads and reads back the counts of linked shipments.':
    'Con una clave, su app de cargas envía sus cargas y consulta los totales de los embarques vinculados.',
  'New key': 'Nueva clave',
  'Made {date}': 'Creada el {date}',
  'Revoke {name}': 'Revocar {name}',
  'Your new key': 'Su nueva clave',
  'Put it in the load app now. It is not shown again.':
    'Póngala ahora en la app de cargas. No se vuelve a mostrar.',
  'Revoke {name}?': '¿Revocar {name}?',
  'The app that uses this key loses access at once.':
    'La app que usa esta clave pierde el acceso de inmediato.',
  'Yes, revoke': 'Sí, revocar',
  'Details saved': 'Datos guardados',
  'Name and e-mail': 'Nombre y correo',
  'They sign in with the new address and the same password or link. Signed paperwork stays as it is.':
    'Entrará con el correo nuevo y la misma contraseña o enlace. Los documentos firmados no cambian.',
  'New invite link': 'Nuevo enlace de invitación',
  'Reset password': 'Restablecer contraseña',
  '{name}’s role is now {role}': 'El puesto de {name} ahora es {role}',
  'Correct name or e-mail': 'Corregir nombre o correo',
  'Remove from crew': 'Quitar de la cuadrilla',
  'Remove {name}?': '¿Quitar a {name}?',
  'They leave their shipments and rolls. When their phone next has a signal, it hands in any unsent work for you to review, and then clears itself. What they have signed stays.':
    'Deja sus embarques y rollos. Cuando su teléfono tenga señal, enviará el trabajo pendiente para que usted lo revise, y luego borrará sus datos. Lo que firmó se conserva.',
  'Make key': 'Crear clave',
  'Say which app will use it.': 'Diga qué app la usará.',
  Exports: 'Exportar',
  'Download CSV': 'Descargar CSV',
  'Share CSV': 'Compartir CSV',
  Export: 'Qué exportar',
  'First hand-off date': 'Traspasos desde',
  'First move date': 'Mudanzas desde',
  'Last hand-off date': 'Traspasos hasta',
  'Last move date': 'Mudanzas hasta',
  'Training and deleted orders are left out.':
    'No incluye órdenes de práctica ni eliminadas. El archivo está en inglés.',
  Copy: 'Copiar',
  'Tags items and takes signatures.': 'Etiqueta artículos y toma firmas.',
  'Packs, carries loads and manages tag rolls.':
    'Empaca, lleva cargas y administra los rollos de etiquetas.',
  'Does everything, and runs the carrier’s set-up.':
    'Hace de todo, y configura la empresa.',
};
