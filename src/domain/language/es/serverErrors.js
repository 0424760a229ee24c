export default {
  'The server did not accept this: {reason}':
    'El servidor no lo aceptó. Detalle en inglés: {reason}',
  'Sign in to continue': 'Inicie sesión para continuar',
  'That sign-in has expired. Sign in again.':
    'Ese inicio de sesión venció. Inicie sesión de nuevo.',
  'Only a removed user hands work in':
    'Solo quien fue quitado de la cuadrilla entrega su trabajo',
  'Only {appLink} or this server’s own address is allowed':
    'Solo se permite {appLink} o la dirección de este servidor',
  'That e-mail already has an account': 'Ese correo ya tiene una cuenta',
  'Make someone else an admin first':
    'Primero nombre administrador a otra persona',
  'Load {loadNumber} has just changed. Check its route and date, then link it again.':
    'La carga {loadNumber} acaba de cambiar. Revise su ruta y su fecha, y vuelva a vincularla.',
  'Send a valid organization key': 'Envíe una clave válida de la organización',
  'Too many attempts. Try again in {minutes} minutes.':
    'Demasiados intentos. Intente de nuevo en {minutes} minutos.',
  'The e-mail or the password is wrong.':
    'El correo o la contraseña no son correctos.',
  'This link has been used or has expired. If you have a password, sign in. If not, ask your carrier for a new one.':
    'Este enlace ya se usó o venció. Si tiene contraseña, inicie sesión. Si no, pídale otro a su transportista.',
  'Only an admin may do this': 'Solo un administrador puede hacer esto',
  'The file has no {name} attached. It is a draft, or is not as Moving Inventory wrote it.':
    'El archivo no tiene adjunto {name}. Es un borrador, o no está como lo creó Moving Inventory.',
  'The attached {name} is damaged.': 'El adjunto {name} está dañado.',
  'The PDF is a reprint, or does not carry this document’s snapshot and seal':
    'El PDF es una reimpresión, o no lleva el contenido y el sello de este documento',
  'This link has no paperwork at the moment':
    'Este enlace no tiene documentos por ahora',
  'The server has lost its copy of a signed document. It comes back when a phone that has it syncs.':
    'El servidor perdió su copia de un documento firmado. Vuelve cuando sincronice un teléfono que la tenga.',
  'An earlier change to it is waiting': 'Tiene un cambio anterior en espera',
  'The record has not arrived yet, and {reason}':
    'El registro aún no llega, y {reason}',
  'The hand-off is signed, so it cannot change':
    'El traspaso está firmado, así que no se puede cambiar',
  'A signed record already has this id': 'Un registro firmado ya tiene este id',
  'Its hand-off belongs to another shipment': 'Su traspaso es de otro embarque',
  'The document has not arrived yet': 'El documento aún no llega',
  'Its shipment has not arrived yet': 'Su embarque aún no llega',
  'Its item has not arrived yet': 'Su artículo aún no llega',
  'Its damage has not arrived yet': 'Su daño aún no llega',
  'Its hand-off has not arrived yet': 'Su traspaso aún no llega',
  'Its report has not arrived yet': 'Su reporte aún no llega',
  'Its item belongs to another shipment': 'Su artículo es de otro embarque',
  'Its damage belongs to another shipment': 'Su daño es de otro embarque',
  'Its report belongs to another shipment': 'Su reporte es de otro embarque',
  'It belongs to a record that the server refused':
    'Es parte de un registro que el servidor rechazó',
  'The signed text is missing from this phone':
    'El texto firmado no está en este teléfono',
  'This cannot change once it is set':
    'Esto no se puede cambiar una vez fijado',
  'The order has signed paperwork, so it is fixed':
    'La orden tiene documentos firmados, así que no se puede cambiar',
  'A shipment’s rooms or crew can be changed at most {most} times':
    'Las habitaciones o la cuadrilla de un embarque se pueden cambiar hasta {most} veces',
  'The shipment already has {most} items. Put the rest on a second order.':
    'El embarque ya tiene {most} artículos. Ponga el resto en otra orden.',
  'The server was restored from a backup':
    'El servidor se restauró desde un respaldo',
  'No such address exists': 'Esa dirección no existe',
  'No such crew member exists': 'Esa persona no está en la cuadrilla',
  'No such document exists': 'Ese documento no existe',
  'No such hand-in exists': 'Ese trabajo entregado no existe',
  'No such key exists': 'Esa clave no existe',
  'No such linked shipment exists': 'Ese embarque vinculado no existe',
  'No such load exists': 'Esa carga no existe',
  'No such organization exists': 'Esa organización no existe',
  'No such photo exists': 'Esa foto no existe',
  'No such shipment exists': 'Ese embarque no existe',
  'These dates hold more than {most} items. Choose fewer days.':
    'Estas fechas tienen más de {most} artículos. Elija menos días.',
  'This order was deleted, so it cannot be changed. An admin can restore it.':
    'Esta orden se eliminó, así que no se puede cambiar. Un administrador puede restaurarla.',
  'This order’s notes have not reached this phone. Sync, then change them.':
    'Las notas de esta orden no han llegado a este teléfono. Sincronice y luego cámbielas.',
  'Only a local order can be joined, and only to one of the office’s. Neither may be deleted or joined already.':
    'Solo se puede unir una orden local, y solo a una de la oficina. Ninguna puede estar eliminada ni ya unida.',
  'The two orders’ notes are too long together. Shorten one, then join them.':
    'Las notas de las dos órdenes son demasiado largas juntas. Acorte una y luego únalas.',
  'Only an admin assigns shipments': 'Solo un administrador asigna embarques',
  'Only an admin closes a shipment': 'Solo un administrador cierra un embarque',
  'Only an admin, or the person who made a local or training order, can delete or restore it':
    'Solo un administrador, o quien creó una orden local o de práctica, puede eliminarla o restaurarla',
  'Only an admin, or the driver of load {loadNumber}, can unlink it':
    'Solo un administrador, o el chofer de la carga {loadNumber}, puede desvincularla',
  'A training order cannot be linked to a load':
    'Una orden de práctica no se puede vincular a una carga',
  'That load is not one of yours': 'Esa carga no es suya',
  'This order has signed paperwork, so it can no longer be changed or deleted.':
    'Esta orden tiene documentos firmados, así que ya no se puede cambiar ni eliminar.',
  'This order’s items are not on this phone yet. Connect, and see them before you delete it.':
    'Los artículos de esta orden aún no están en este teléfono. Conéctese y véalos antes de eliminarla.',
  'The file is over {megabytes} MB. Split it and import each part.':
    'El archivo pasa de {megabytes} MB. Divídalo e importe cada parte.',
  'This shipment has not fully reached this phone. Sync, then try again.':
    'Este embarque no ha llegado completo a este teléfono. Sincronice e intente de nuevo.',
  'This device is nearly full. Free up space in Profile, then try again.':
    'Este dispositivo está casi lleno. Libere espacio en Perfil e intente de nuevo.',
  'The file arrived damaged.': 'El archivo llegó dañado.',
  'Nest at most {levels} levels deep': 'Anide hasta {levels} niveles',
  'The body may hold at most {values} values':
    'La solicitud admite hasta {values} valores',
  'A change may be at most {bytes} bytes':
    'Un cambio admite hasta {bytes} bytes',
  'The body is not valid JSON': 'La solicitud no es JSON válido',
  'Send the body as it is, or with Content-Encoding: gzip':
    'Envíe la solicitud tal cual, o con Content-Encoding: gzip',
  'The server is busy with a long job. Try again shortly.':
    'El servidor está ocupado con una tarea larga. Intente de nuevo en un momento.',
  'The server’s disk is full. Your work stays on this phone until it has room.':
    'El disco del servidor está lleno. Su trabajo se queda en este teléfono hasta que haya espacio.',
  'This app is too old for the server. Update it, or reload it in a browser. Your work stays on this phone, and syncs once you have.':
    'Esta app es demasiado antigua para el servidor. Actualícela, o vuelva a cargarla si usa un navegador. Su trabajo se queda en este teléfono y se sincroniza después.',
  'The server failed. Try again.': 'El servidor falló. Intente de nuevo.',
  'Too many requests. Try again in a minute.':
    'Demasiadas solicitudes. Intente de nuevo en un minuto.',
  'The upload could not be read: {reason}':
    'No se pudo leer el archivo enviado: {reason}',
  'Send the file in a part named file':
    'Envíe el archivo en una parte llamada file',
  'The file is not a whole PDF': 'El archivo no es un PDF completo',
  'The file is not a JPEG photo': 'El archivo no es una foto JPEG',
  'A photo is at most {pixels} pixels on its long edge':
    'Una foto admite hasta {pixels} píxeles en su lado largo',
  'The file does not match its hash': 'El archivo no coincide con su hash',
  'The body may be at most {bytes} bytes':
    'La solicitud admite hasta {bytes} bytes',
  'The file may be at most {bytes} bytes':
    'El archivo admite hasta {bytes} bytes',
};
