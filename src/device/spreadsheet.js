// Importing a spreadsheet is office work, so only the browser offers it.
export const pickSpreadsheet = null;
