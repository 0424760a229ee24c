import { catalog } from './entries.js';
import { createCatalogIndex } from './search.js';

export { cartonSizes, catalog, catalogUpdatedAt } from './entries.js';
export { rooms, usualContents, usualInRoom } from './rooms.js';
export { createCatalogIndex };

export const bundledIndex = createCatalogIndex(catalog);

/** The bundled entries that match typed or dictated text, best first. */
export const searchCatalog = bundledIndex.search;
