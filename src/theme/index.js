export { colors, rollColors, statusLooks, tones } from './colors';
export { radius, readableWidth, shadow, size, space } from './layout';
export { fonts, type } from './type';
