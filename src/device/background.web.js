// A browser's tab goes on by itself while it is open, and cannot be woken.
export const watchBackground = () => () => {};
export const keepAwakeFor = async () => {};
export const scheduleWakes = () => {};
export const registerWakeWhileClosed = () => {};
