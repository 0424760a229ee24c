// The fields that forms ask of some items only.

const FIREARM =
  /^(rifle|handgun)\b|\b(shotgun|pistol|revolver|carbine|firearm|musket)s?$/i;
const VEHICLE = /\b(car|truck|van|suv|sedan|pickup|jeep|automobile|vehicle)$/i;
const UNPOWERED = /^(trailer|camper)/;
const PROFESSIONAL = /\bpro(fessional)?\b|\bmilitary\b|\buniforms?\b/i;

/** The names of the fields to ask for, besides any that have a value. */
export const listAskedDetails = (form, entry) => {
  const isFirearm = entry
    ? /^(rifle|handgun)$/.test(entry.id)
    : FIREARM.test(form.name);
  const isVehicle = entry
    ? entry.category === 'Vehicles' && !UNPOWERED.test(entry.id)
    : VEHICLE.test(form.name);
  return [
    ...(entry?.serial || isFirearm || isVehicle ? ['makeModel', 'serial'] : []),
    ...(isFirearm ? ['caliber'] : []),
    ...(isVehicle ? ['odometer', 'keyCount'] : []),
    ...(form.highValue ? ['declaredValue'] : []),
    ...(PROFESSIONAL.test(`${form.name} ${form.contents}`) ? ['proGear'] : []),
    ...(form.proGear ? ['proGearPounds'] : []),
    ...(form.parts.length > 0 ? ['disassembledBy'] : []),
  ];
};

// A number as it was typed or dictated: "$1,200", "42 000". Empty text is no number.
export const readTypedNumber = typed => {
  const digits = String(typed ?? '').replace(/[$,\s]/g, '');
  if (digits === '') {
    return null;
  }
  return /^(?:\d*\.)?\d+$/.test(digits) ? Number(digits) : NaN;
};
