// Only a browser has an address bar.
export const isAtPageAddress = () => false;
