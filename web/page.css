html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

html {
  background: #131215;
  color-scheme: dark;
  scrollbar-color: #323036 transparent;
  /* Hinted to whole pixels, Barlow's small bold "i" loses its dot. */
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

button,
input {
  text-rendering: inherit;
}

#root {
  display: flex;
}

/* A text field shows its focus with its own border. */
:focus-visible:not(input) {
  outline: 2px solid #f2ede4;
  outline-offset: 1px;
}
