/** Opens the browser's file chooser. Cancelling gives no files. */
export const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', hidden: true }, attributes);
    const finish = () => {
      resolve([...input.files]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
