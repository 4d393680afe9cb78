@font-face {
  font-family: Inter-Regular;
  src: url('fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #1a1a1a;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
