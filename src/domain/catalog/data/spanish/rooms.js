// The standard room that each Spanish name means, without accents. Where one
// name starts another, the longer comes first.
const bedroom = '(?:recamara|cuarto|habitacion|dormitorio|alcoba)';

export default Object.entries({
  'Primary bedroom': `${bedroom} (?:principal|matrimonial|master|grande|de los papas)`,
  'Guest room': `${bedroom} de (?:las? |los )?(?:visitas?|huespedes|invitados)`,
  Nursery: `${bedroom} (?:del|de la|de) bebe`,
  Playroom: '(?:cuarto|sala|salon) de (?:juegos?|juguetes)',
  Laundry: 'lavanderia|(?:cuarto|area) de (?:lavado|lavar|lavanderia)|londri',
  Bathroom: 'cuarto de bano|banos?',
  'Craft room': 'cuarto de (?:costura|manualidades)',
  'Family room':
    '(?:sala|cuarto|salon) (?:familiar|de (?:la )?(?:tele|television|tv|estar))|estancia',
  'Kids’ room': `${bedroom} de (?:los|las) nin[oa]s`,
  Bedroom: bedroom,
  'Living room': 'sala|salon',
  'Dining room': 'comedor',
  Kitchen: 'cocina',
  Office: 'oficina|estudio|despacho',
  Closet: 'vestidor',
  Hall: 'pasillo|entrada|vestibulo',
  Garage: 'garaje|garache|cochera|marquesina',
  Basement: 'sotano|beisman|beisment',
  Attic: 'atico|desvan|altillo',
  Storage: 'bodega|almacen',
  Patio: 'patio trasero|terraza|balcon|porche',
  Yard: 'jardin|yarda',
  Shed: 'cobertizo',
  Workshop: 'taller',
  Gym: 'gimnasio',
});
