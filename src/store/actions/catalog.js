import * as v from 'valibot';
import {
  bundledIndex,
  catalog,
  catalogUpdatedAt,
  createCatalogIndex,
} from '../../domain/catalog/index.js';
import { HOUR } from '../../domain/durations.js';
import { itemFields } from '../../domain/records/schemas/items.js';

const PATH = 'catalog.json';
const CHECK_EVERY_MS = 6 * HOUR;

const words = v.array(v.string());
const editionSchema = v.object({
  updatedAt: v.number(),
  items: v.array(
    v.looseObject({
      id: v.string(),
      name: itemFields.name,
      category: v.string(),
      defaultRoom: itemFields.room,
      cubicFeet: itemFields.cubicFeet,
      synonyms: words,
      parts: v.optional(words),
    }),
  ),
});

const buildEdition = (updatedAt, entries, index) => {
  const byId = new Map(entries.map(entry => [entry.id, entry]));
  return {
    updatedAt,
    ...index,
    findEntry: id => byId.get(id),
    cartonSizes: entries.filter(entry => entry.carton),
  };
};

// `{ updatedAt, search, loadLexicon, findEntry, cartonSizes }`
export const bundledCatalog = buildEdition(
  catalogUpdatedAt,
  catalog,
  bundledIndex,
);

// An app update may bundle a newer edition than the stored one.
const adoptIfNewer = (workspace, reply) => {
  const { updatedAt, items } = v.parse(editionSchema, reply);
  const isNewer = items.length > 0 && updatedAt > workspace.catalog.updatedAt;
  if (isNewer) {
    workspace.catalog = buildEdition(
      updatedAt,
      items,
      createCatalogIndex(items),
    );
    workspace.changes.announce();
  }
  return isNewer;
};

export const loadStoredCatalog = async workspace => {
  if (await workspace.folder.exists(PATH)) {
    adoptIfNewer(workspace, JSON.parse(await workspace.folder.readText(PATH)));
  }
};

export const refreshCatalog = async workspace => {
  const reply = await workspace.api.catalog(workspace.catalog.updatedAt);
  if (adoptIfNewer(workspace, reply)) {
    await workspace.folder.writeText(PATH, JSON.stringify(reply));
  }
};

// Asks after a sync has shown that the server is there. After any failure the
// edition in hand stays in use.
export const keepCatalogFresh = workspace => {
  const loaded = loadStoredCatalog(workspace).catch(() => {});
  let dueAt = 0;
  return workspace.sync.subscribe(({ running, error }) => {
    if (!running && !error && Date.now() >= dueAt) {
      dueAt = Date.now() + CHECK_EVERY_MS;
      loaded.then(() => refreshCatalog(workspace)).catch(() => {});
    }
  });
};
