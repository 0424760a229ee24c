const MOST_BOUND_VALUES = 999;

const inChunks = (values, size, buildStatement) => {
  const statements = [];
  for (let at = 0; at < values.length; at += size) {
    statements.push(buildStatement(values.slice(at, at + size)));
  }
  return statements;
};

const marks = count => `(${Array(count).fill('?').join(',')})`;

// Statements that insert many rows, within SQLite 3.9's limit on values.
export const insertRows = (head, rows) =>
  inChunks(rows, Math.floor(MOST_BOUND_VALUES / rows[0]?.length), chunk => [
    `${head} VALUES ${Array(chunk.length).fill(marks(chunk[0].length)).join(',')}`,
    [].concat(...chunk),
  ]);

// Statements for SQL that ends in IN.
export const forIds = (head, ids) =>
  inChunks(ids, MOST_BOUND_VALUES, chunk => [
    `${head} ${marks(chunk.length)}`,
    chunk,
  ]);
