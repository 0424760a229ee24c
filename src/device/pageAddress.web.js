export const isAtPageAddress = () => location.pathname.startsWith('/app/');
