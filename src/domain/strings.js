export const capitalised = text => text.charAt(0).toUpperCase() + text.slice(1);

// By code unit, so that every phone and server sorts alike in any locale.
export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

export const twoDigits = number => String(number).padStart(2, '0');
