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
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #f2ede4;
  outline-offset: 1px;
}
