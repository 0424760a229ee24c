@font-face {
  font-family: 'NotoSans-Regular';
  src: url('../src/assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: 'NotoSans-Bold';
  src: url('../src/assets/fonts/NotoSans-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  touch-action: manipulation;
  background: #f6f8fa;
}

#root {
  display: flex;
  overflow: hidden;
}

/* Focusing a field while the sheet slides in would scroll these boxes and leave it afloat. */
[data-testid='sheet'] > div,
[data-testid='sheet'] > div > div > div {
  overflow: clip !important;
}

/* The navigator takes a covered screen out of the layout, and its lists would
   lose their place. Phones keep it, so keep it here too. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

input {
  text-overflow: ellipsis;
}
