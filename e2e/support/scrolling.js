const MIDDLE = 400;

// A list recycles its rows, so one is measured only once it has come to rest.
const findRestingTop = async (page, row) => {
  let top;
  for (let before = null; top !== before;) {
    before = top;
    await page.waitForTimeout(150);
    top = await row.evaluateAll(
      rows => rows[0]?.getBoundingClientRect().y ?? Infinity,
    );
  }
  return top;
};

// Scrolls the list under the mouse down until `row` is mid-screen, and gives its top.
export const scrollToRow = async (page, row) => {
  for (let turns = 0; turns < 100; turns += 1) {
    const top = await findRestingTop(page, row);
    if (top < MIDDLE) {
      return top;
    }
    await page.mouse.wheel(0, 200);
  }
  throw new Error('The row never came into view');
};
