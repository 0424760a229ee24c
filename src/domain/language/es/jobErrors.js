export default {
  '{tag} is not on this checklist': '{tag} no está en esta lista',
  'Which one: {tags}?': '¿Cuál: {tags}?',
  'The line lists only {quantity}': 'El renglón solo tiene {quantity}',
  'This receipt covers only the {count} that went short':
    'Este recibo solo cubre lo que faltó: {count}',
  '{tag} has new damage. Remove that first, under Damage.':
    '{tag} tiene un daño nuevo. Quítelo primero, en Daño.',
  'This piece is not on the checklist': 'Esta pieza no está en la lista',
  'That piece is not missing': 'Esa pieza no falta',
  'Say how many of them it is, from 1 to {count}':
    'Diga cuántas son, de 1 a {count}',
  '{tag} is not in this hand-off. {whereabouts}.':
    '{tag} no va en este traspaso. {whereabouts}.',
  '{name} checked {tag}, not you.': '{name} verificó {tag}, no usted.',
  'The marks have changed. Look at them again.':
    'Las marcas cambiaron. Revíselas de nuevo.',
  'The giving party has only {count} of them':
    'Quien entrega solo tiene {count}',
  'Say why it stays': 'Diga por qué se queda',
  'Choose who hands it over': 'Elija quién lo entrega',
  'Choose at least one item': 'Elija al menos un artículo',
  '{name} does not have all of these items':
    '{name} no tiene todos estos artículos',
  'Type tags or ranges, such as B1-B12, B20':
    'Escriba etiquetas o rangos, como B1-B12, B20',
  'No item on this list has a tag in {range}':
    'Ningún artículo de esta lista tiene una etiqueta en {range}',
  '{tag} is no longer with this holder':
    '{tag} ya no está con este responsable',
  'These marks were carried over already': 'Estas marcas ya se copiaron',
  'The crew’s sealed report names the receiver, so it cannot change':
    'El reporte sellado de la cuadrilla nombra a quien recibe, así que no se puede cambiar',
  'A later hand-off passed these items on, so this one must stay':
    'Un traspaso posterior pasó estos artículos, así que este debe quedarse',
  'Every finding is on a signed document':
    'Todos los hallazgos están en un documento firmado',
  '{name} already has custody': '{name} ya tiene la custodia',
  'No piece is missing': 'No falta ninguna pieza',
  'Choose the receiving party': 'Elija quién recibe',
  'Choose a crew member': 'Elija a alguien de la cuadrilla',
  'Name their company': 'Indique su empresa',
  'This hand-off has been signed and cannot change':
    'Este traspaso ya se firmó y no se puede cambiar',
  'This hand-off was canceled': 'Este traspaso se canceló',
  'Another hand-off was signed since this one began':
    'Se firmó otro traspaso desde que empezó este',
  'This hand-off is not on this phone':
    'Este traspaso no está en este teléfono',
  'Add an item before the pickup': 'Agregue un artículo antes de la recogida',
  'Sign the pickup first': 'Primero firme la recogida',
  'The pickup is already signed': 'La recogida ya está firmada',
  'The delivery is already signed': 'La entrega ya está firmada',
  'Only the signing phone sends the PDF':
    'Solo el teléfono donde se firmó envía el PDF',
  'A signed text is not JSON': 'Un texto firmado no es JSON',
  'The signed inventory has not reached this phone. Sync, then try again.':
    'El inventario firmado no ha llegado a este teléfono. Sincronice e intente de nuevo.',
  'The inventory is already signed': 'El inventario ya está firmado',
  'Everything has been picked up, so the inventory stands. Sign the changes instead.':
    'Ya se recogió todo, así que el inventario se mantiene. Firme los cambios.',
  'You are signed in on this phone. Choose the other party.':
    'Usted tiene la sesión abierta en este teléfono. Elija a la otra parte.',
  'An agent can sign only for the customer':
    'Un representante solo puede firmar por el cliente',
  'Enter whole dollars, from 1 to 99,999,999':
    'Escriba dólares enteros, de 1 a 99,999,999',
  'Add an item before signing': 'Agregue un artículo antes de firmar',
  'Nothing has changed since signing': 'Nada ha cambiado desde la firma',
  '{title} holds too much text to sign. Shorten the longest notes.':
    '{title} tiene demasiado texto para firmar. Acorte las notas más largas.',
  'A claim file holds at most 4 GB and 65,535 files':
    'Un expediente de reclamo admite hasta 4 GB y 65,535 archivos',
  'The document already has its PDF': 'El documento ya tiene su PDF',
  'The paperwork changed after it was reviewed. Please review it again.':
    'Los documentos cambiaron después de la revisión. Revíselos de nuevo.',
  'The remarks can hold {count} characters in all. Shorten the longest.':
    'Las observaciones admiten {count} caracteres en total. Acorte la más larga.',
  'The crew must sign': 'La cuadrilla debe firmar',
  'Both parties must sign': 'Ambas partes deben firmar',
  'Say what the damage is': 'Diga cuál es el daño',
  'Damage is noted on the {part}. Keep that part ticked, or remove the damage.':
    'Hay un daño anotado en esta parte: {part}. Déjela marcada o quite el daño.',
  'A shipment holds at most {count} items. Put the rest on a second order.':
    'Un embarque admite hasta {count} artículos. Ponga el resto en otra orden.',
  'At most {count} photos fit here. Remove one to add another.':
    'Aquí caben hasta {count} fotos. Quite una para agregar otra.',
  '{room} already exists. To join the two, move the items there.':
    '{room} ya existe. Para unir las dos, pase allí los artículos.',
  'Move the items out of {room} first': 'Primero saque los artículos de {room}',
  'That is not a colleague’s work. Ask them to open the shipment and choose Pass work.':
    'Eso no es el trabajo de un compañero. Pídale que abra el embarque y elija Pasar trabajo.',
  'That work arrived damaged, so nothing was changed. Ask for it again.':
    'Ese trabajo llegó dañado, así que no se cambió nada. Pídalo de nuevo.',
  'That work belongs to another carrier, so it cannot be opened.':
    'Ese trabajo es de otro transportista, así que no se puede abrir.',
  'That work comes from a newer version of the app. Update this phone, then try again.':
    'Ese trabajo viene de una versión más nueva de la app. Actualice este teléfono e intente de nuevo.',
  'One of the two phones has not synced for a long time. Sync it, then try again.':
    'Uno de los dos teléfonos lleva mucho sin sincronizar. Sincronícelo e intente de nuevo.',
  'That work is too large to pass between phones. Sync it instead.':
    'Ese trabajo es demasiado grande para pasarlo entre teléfonos. Sincronícelo.',
  'That work is too large for a moving code. Send it as a file.':
    'Ese trabajo es demasiado grande para un código animado. Envíelo como archivo.',
  'That work needs the same version of the app on both phones. Update them, then try again.':
    'Ese trabajo necesita la misma versión de la app en ambos teléfonos. Actualícelos e intente de nuevo.',
  'This phone must sync once before it can pass work. Find a signal, then tap Sync now in Profile.':
    'Este teléfono debe sincronizar una vez antes de pasar trabajo. Busque señal y toque Sincronizar en Perfil.',
  'This phone does not know that order yet. Sync either phone, then try again.':
    'Este teléfono aún no conoce esa orden. Sincronice cualquiera de los dos e intente de nuevo.',
  'It is by {name}, who must be invited to the crew again':
    'Es de {name}, a quien hay que invitar de nuevo a la cuadrilla',
  'It is by {name}, and waits for an admin to accept it':
    'Es de {name}, y espera a que un administrador lo acepte',
  'It is by {name}, and an admin discarded it':
    'Es de {name}, y un administrador lo descartó',
  'That work does not carry its author’s signature.':
    'Ese trabajo no lleva la firma de su autor.',
  'Choose a tag roll first.': 'Primero elija un rollo de etiquetas.',
  '{tag} is a free tag. To retag this item, tap its sticker.':
    '{tag} es una etiqueta libre. Para cambiar la de este artículo, toque su etiqueta.',
  'At most {count} tags can be voided at once. Check for a mistyped tag.':
    'Se pueden anular hasta {count} etiquetas a la vez. Revise si escribió mal alguna.',
  'Tag in use by {name}': 'Etiqueta en uso por {name}',
  '{tag} is void: {reason}': '{tag} está anulada: {reason}',
  'Only drivers and admins manage rolls':
    'Solo los choferes y administradores manejan los rollos',
  'Tags up to {tag} are already used': 'Ya se usaron las etiquetas hasta {tag}',
  '{range} is already on this shipment ({roll}). Use another prefix or other numbers.':
    '{range} ya está en este embarque ({roll}). Use otro prefijo u otros números.',
  'Another roll on this shipment has that prefix.':
    'Otro rollo de este embarque tiene ese prefijo.',
  'That roll was deleted': 'Ese rollo se eliminó',
  'That roll is in use on another shipment':
    'Ese rollo está en uso en otro embarque',
  '{tag} is on none of this shipment’s rolls':
    '{tag} no está en ningún rollo de este embarque',
  'A tag is a number, with the roll’s prefix if it has one':
    'Una etiqueta es un número, con el prefijo del rollo si lo tiene',
  'This roll has ended. Start a new roll.':
    'Este rollo se acabó. Empiece otro.',
  'This needs {needed} tags, and the roll has {left} left. Start a new roll.':
    'Se necesitan {needed} etiquetas, y al rollo le quedan {left}. Empiece otro.',
  '{tag} went back on its roll, which has moved on. List the item again.':
    '{tag} volvió a su rollo, que ya avanzó. Anote el artículo de nuevo.',
  'Say which roll {tag} is from.': 'Diga de qué rollo es {tag}.',
  '{tag} is not on this roll. Check its prefix and numbers.':
    '{tag} no está en este rollo. Revise su prefijo y sus números.',
  'Choose numbers from {first} to {last}, the lower one first':
    'Elija números de {first} a {last}, primero el menor',
  'Print at most {count} stickers at a time':
    'Imprima hasta {count} etiquetas a la vez',
  'That code is too long to be a sticker’s':
    'Ese código es demasiado largo para ser de una etiqueta',
  'Type the number on the sticker, from {first} to {last}':
    'Escriba el número de la etiqueta, de {first} a {last}',
  '{tag} was scanned already. Scan a different sticker.':
    '{tag} ya se escaneó. Escanee otra etiqueta.',
  'These barcodes do not follow the numbers. Check the number, or scan each sticker as you list its item.':
    'Estos códigos no siguen los números. Revise el número, o escanee cada etiqueta al anotar su artículo.',
  'Packers cannot reassign a roll':
    'Los empacadores no pueden reasignar un rollo',
  'Packers cannot edit or delete a roll':
    'Los empacadores no pueden editar ni eliminar un rollo',
  'Another crew member is using this roll on another shipment':
    'Otra persona de la cuadrilla usa este rollo en otro embarque',
};
