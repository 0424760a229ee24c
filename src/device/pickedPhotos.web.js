// A browser's picked files stay the user's, and leave no copies.
export const findAbandonedPhoto = async () => null;
export const discardPickedPhoto = async () => {};
export const discardOldPickedPhotos = async () => {};
