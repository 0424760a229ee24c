// Six items in two rooms, with B3 void and B4 to B5 passed over.
export const furnish = move => {
  const room = 'Living room';
  move.addItem('B1', { name: 'Sofa, 3 cushion', room, cubicFeet: 50 });
  move.addPhoto(
    move.addDamage('B1', {
      conditionCodes: ['SO'],
      locationCodes: ['left', 'arm'],
    }),
  );
  move.addItem('B2', {
    name: 'TV, 55 in',
    room,
    cubicFeet: 10,
    serial: '8K21-7740',
    highValue: true,
  });
  move.addVoid('B3', 'Torn');
  move.addItem('B6', {
    name: 'Carton, 1.5 cu ft',
    room,
    cubicFeet: 1.5,
    carton: true,
    contents: 'Books',
  });
  move.addItem('B9', {
    name: 'Mirror, wall',
    room: 'Dining room',
    barcode: '4006381333931',
  });
  move.addItem('B8', { name: 'Table, dining', cubicFeet: 30 });
  move.addItem('B7', { cubicFeet: 5, quantity: 4 });
  move.edit('tagRolls', 'roll-B', { nextNo: 10, holderUserId: move.user.id });
};
