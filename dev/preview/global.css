@font-face {
  font-family: Rubik-Regular;
  src: url('../../assets/fonts/Rubik-Regular.ttf');
}

@font-face {
  font-family: Rubik-Medium;
  src: url('../../assets/fonts/Rubik-Medium.ttf');
}

@font-face {
  font-family: Rubik-SemiBold;
  src: url('../../assets/fonts/Rubik-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  position: relative;
  display: flex;
  flex-direction: column;
  -webkit-font-smoothing: antialiased;
}

/* A phone draws no focus ring around a text field. */
input:not([type='checkbox']),
textarea {
  outline: none;
}

/*
 * A page cannot set env(safe-area-inset-*), so inside the phone frame
 * this pads the element from which SafeAreaProvider reads those values.
 */
body.framed > [style*='safe-area-inset'] {
  padding: 50px 0 24px !important;
}
