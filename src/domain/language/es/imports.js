export default {
  'Origin address or street': 'Dirección o calle de origen',
  'Origin unit': 'Unidad de origen',
  'Origin city': 'Ciudad de origen',
  'Origin state': 'Estado de origen',
  'Origin ZIP code': 'Código postal de origen',
  'Origin country': 'País de origen',
  'Destination address or street': 'Dirección o calle de destino',
  'Destination unit': 'Unidad de destino',
  'Destination city': 'Ciudad de destino',
  'Destination state': 'Estado de destino',
  'Destination ZIP code': 'Código postal de destino',
  'Destination country': 'País de destino',
  'Order number': 'Número de orden',
  'First name': 'Nombre',
  'Last name': 'Apellido',
  'Customer e-mail': 'Correo del cliente',
  'Load number': 'Número de carga',
  'Load id': 'Id de carga',
  'Driver e-mail': 'Correo del chofer',
  'Pickup date': 'Fecha de recogida',
  Origin: 'Origen',
  Destination: 'Destino',
  New: 'Nuevo',
  Changed: 'Cambiado',
  Restored: 'Restaurado',
  'Signed, so left as it is': 'Firmado: no cambia',
  'Deleted, so left out': 'Eliminado: se omite',
  'Line {line}: {message}': 'Línea {line}: {message}',
  'Dates are read with the month first: “{text}” is {date}.':
    'Las fechas se leen con el mes primero: “{text}” es el {date}.',
  'Dates are read with the day first: “{text}” is {date}.':
    'Las fechas se leen con el día primero: “{text}” es el {date}.',
  'Dates can be read only one way: “{text}” is {date}.':
    'Las fechas solo se pueden leer de una forma: “{text}” es el {date}.',
  '{count} column ignored: {headers}': '{count} columna ignorada: {headers}',
  '{count} columns ignored: {headers}': '{count} columnas ignoradas: {headers}',
  nothing: 'nada',
  '{field}: {from}, which was entered in the app, becomes {to}':
    '{field}: {from}, que se escribió en la app, pasa a {to}',
  '{field}: {from} becomes {to}': '{field}: {from} pasa a {to}',
  '{field}: the file has {to}, but the signed {from} stands':
    '{field}: el archivo dice {to}, pero vale lo firmado: {from}',
  '{name} has left the crew, so is not assigned':
    '{name} ya no está en la cuadrilla, así que no se le asigna',
  Import: 'Importar',
  'Restore {number}': 'Restaurar {number}',
  'Ignore this column': 'Ignorar esta columna',
  'For example: {example}': 'Por ejemplo: {example}',
  'Month first': 'Mes primero',
  'Day first': 'Día primero',
  'How the file is read': 'Cómo se lee el archivo',
  Sheet: 'Hoja',
  'Which comes first, day or month?': '¿Qué va primero, el día o el mes?',
  'Order of day and month': 'Orden del día y el mes',
  'Every column is read.': 'Se leen todas las columnas.',
  'Say which column is which': 'Indicar qué es cada columna',
  'The file could not be read': 'No se pudo leer el archivo',
  'Reading {name}…': 'Leyendo {name}…',
  'Save import': 'Importar',
  Loads: 'Cargas',
  'Columns: Order #, Customer, Origin, Destination and Move Date. Phone, Email, Reference, Notes and Assigned To are optional.':
    'Columnas: Order #, Customer, Origin, Destination y Move Date. Phone, Email, Reference, Notes y Assigned To son opcionales. Si tienen otros nombres, podrá indicar qué es cada una.',
  'Columns: Load #. Driver Email, Origin, Destination and Pickup Date are optional.':
    'Columnas: Load #. Driver Email, Origin, Destination y Pickup Date son opcionales. Si tienen otros nombres, podrá indicar qué es cada una.',
  'The file holds': 'El archivo contiene',
  'Choose a file': 'Elegir archivo',
  'An .xlsx, CSV or TSV file of up to {megabytes} MB. You see what would change before anything is saved. Importing again changes only what the file has changed.':
    'Un archivo .xlsx, CSV o TSV de hasta {megabytes} MB. Verá qué cambiaría antes de guardar nada. Al importar de nuevo, solo cambia lo que cambió en el archivo.',
  'Import in a browser': 'Importe en un navegador',
  'Open {serverUrl} on the computer that has your spreadsheet, and sign in. Import is under Profile.':
    'Abra {serverUrl} en la computadora que tiene su hoja de cálculo e inicie sesión. Importar está en Perfil.',
  'Say how its dates are written.': 'Indique cómo están escritas sus fechas.',
  '{count} problem below. Correct {fileName}, then choose it again.':
    'Hay {count} problema abajo. Corrija {fileName} y vuelva a elegirlo.',
  '{count} problems below. Correct {fileName}, then choose it again.':
    'Hay {count} problemas abajo. Corrija {fileName} y vuelva a elegirlo.',
  '{created} added, {updated} updated, {unchanged} unchanged':
    'Agregados: {created}, actualizados: {updated}, sin cambios: {unchanged}',
  '{created} to add, {updated} to update, {unchanged} unchanged':
    'Por agregar: {created}, por actualizar: {updated}, sin cambios: {unchanged}',
  '{restored} restored': 'restaurados: {restored}',
  '{count} deleted earlier': 'eliminados antes: {count}',
  'Nothing was imported': 'No se importó nada',
  'Imported {fileName}': 'Se importó {fileName}',
  'Preview of {fileName}. Nothing is saved yet.':
    'Vista previa de {fileName}. Aún no se guarda nada.',
  'To be restored': 'Se restaurará',
  'The file is larger than {megabytes} MB. Split it and import each part.':
    'El archivo pesa más de {megabytes} MB. Divídalo e importe cada parte.',
  'Day and month cannot be told apart in {text}.':
    'No se distingue el día del mes en {text}.',
  '{text} on line {line} reads only one way, but it may be a slip.':
    '{text}, en la línea {line}, solo se lee de una forma, pero puede ser un error.',
  'Give the date order: mdy (month first) or dmy (day first).':
    'Indique el orden de las fechas: mdy (mes primero) o dmy (día primero).',
  '{text} has the day first, but the file is read with the month first. Write all dates one way':
    '{text} tiene el día primero, pero el archivo se lee con el mes primero. Escriba todas las fechas igual',
  '{text} has the month first, but the file is read with the day first. Write all dates one way':
    '{text} tiene el mes primero, pero el archivo se lee con el día primero. Escriba todas las fechas igual',
  '{text} is not a date. Write it like 2027-03-25':
    '{text} no es una fecha. Escríbala como 2027-03-25',
  'More problems follow these {count}.':
    'Hay más problemas después de estos {count}.',
  'The file has more than {limit} rows. Split it and import each part.':
    'El archivo tiene más de {limit} filas. Divídalo e importe cada parte.',
  'No column can be read as {field}. Choose from {fields}.':
    'Ninguna columna se puede leer como {field}. Elija entre {fields}.',
  'This is empty': 'Está vacío',
  'The spreadsheet shortened this to {text}. Format the column as text and enter it again':
    'La hoja de cálculo lo acortó a {text}. Dé formato de texto a la columna y escríbalo de nuevo',
  '{text} is not an e-mail address': '{text} no es un correo electrónico',
  '{number} is also on line {line}, with other details. Keep one of the two.':
    '{number} también está en la línea {line}, con otros datos. Deje una de las dos.',
  'Assigned to': 'Asignado a',
  'No header row was found. Start the table with a row that names its columns: {headers}.':
    'No se encontró la fila de encabezados. Empiece la tabla con una fila que nombre sus columnas: {headers}.',
  'The workbook has no sheet {sheet}. Its sheets are {sheets}.':
    'El libro no tiene la hoja {sheet}. Sus hojas son {sheets}.',
  'A quotation mark is out of place or never closed.':
    'Hay unas comillas fuera de lugar o sin cerrar.',
  '{header}: The spreadsheet saved the error {error}. Correct its formula.':
    '{header}: La hoja de cálculo guardó el error {error}. Corrija su fórmula.',
  'The row has {cells} cells but the header has {columns}. Put quotation marks around text that holds the separator.':
    'La fila tiene {cells} celdas, pero el encabezado tiene {columns}. Ponga entre comillas el texto que contenga el separador.',
  'The header row has no column for {headers}. Add one, or say which column it is.':
    'La fila de encabezados no tiene columna para {headers}. Agréguela o indique cuál es.',
  'Two columns are named {header}. Remove one, or say which to read.':
    'Dos columnas se llaman {header}. Quite una o indique cuál leer.',
  'There are no rows under the header.': 'No hay filas debajo del encabezado.',
  'This is not an .xlsx, CSV or TSV file. In the spreadsheet, use Save As and choose .xlsx or CSV UTF-8.':
    'No es un archivo .xlsx, CSV ni TSV. En la hoja de cálculo, use Guardar como y elija .xlsx o CSV UTF-8.',
  'The workbook unpacks to more than {megabytes} MB. Save its sheet as CSV UTF-8, or split it.':
    'El libro descomprimido pasa de {megabytes} MB. Guarde su hoja como CSV UTF-8 o divídalo.',
  'This is not a readable .xlsx workbook. Open it in the spreadsheet, use Save As and choose .xlsx or CSV UTF-8.':
    'No es un libro .xlsx legible. Ábralo en la hoja de cálculo, use Guardar como y elija .xlsx o CSV UTF-8.',
  'Phone: {text} is not a phone number.':
    'Teléfono: {text} no es un número de teléfono.',
  'Order {number}: {email} is not in the crew. Invite them first.':
    'Orden {number}: {email} no está en la cuadrilla. Invítele primero.',
  'Western (Windows)': 'Occidental (Windows)',
  'Western (Mac)': 'Occidental (Mac)',
  'Western (MS-DOS)': 'Occidental (MS-DOS)',
  'Central European': 'Europa central',
  Baltic: 'Báltico',
  Turkish: 'Turco',
  Vietnamese: 'Vietnamita',
  'Cyrillic (Windows)': 'Cirílico (Windows)',
  'Cyrillic (KOI8-R)': 'Cirílico (KOI8-R)',
  Greek: 'Griego',
  Hebrew: 'Hebreo',
  Arabic: 'Árabe',
  Thai: 'Tailandés',
  Japanese: 'Japonés',
  Korean: 'Coreano',
  'Simplified Chinese': 'Chino simplificado',
  'Traditional Chinese': 'Chino tradicional',
  'Check that this reads right: “{example}”. If not, choose another encoding.':
    'Revise que esto se lea bien: “{example}”. Si no, elija otra codificación.',
  Encoding: 'Codificación',
};
