/** Shared files are named after what users typed, which may hold a slash. */
export const safeFileName = name =>
  name.replace(/[\\/:*?"<>|%#]|[^ -\uffff]|^\.+/g, '-');
