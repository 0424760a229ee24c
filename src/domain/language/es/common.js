export default {
  Language: 'Idioma',
  'Same as the phone': 'Igual que el teléfono',
};
