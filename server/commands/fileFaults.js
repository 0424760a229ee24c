// Names each stored file that is missing or damaged, and makes the command fail.
export const reportFileFaults = faults => {
  const byPath = new Map(faults.map(({ path, fault }) => [path, fault]));
  for (const [path, fault] of byPath) {
    console.error(`${path} is ${fault}.`);
  }
  if (byPath.size > 0) {
    console.error(
      'Everything else was written. Phones that have these files will send them again; otherwise copy them back from an earlier backup.',
    );
    process.exitCode = 1;
  }
};
