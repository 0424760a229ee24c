export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { sm: 6, md: 10, lg: 12, sheet: 20, pill: 28 };
export const size = {
  target: 48,
  footer: 56,
  readable: 720,
  dialog: 420,
  rail: 88,
  office: 1180,
};

export const shadow = { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.14)' };

export const readableWidth = {
  width: '100%',
  maxWidth: size.readable,
  alignSelf: 'center',
};
