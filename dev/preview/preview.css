@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';
@import '@fontsource/roboto/800.css';
@import '@fontsource/roboto/900.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #22074a;
  user-select: none;
}

#root {
  display: flex;
}

/* Android's system font. */
* {
  font-family: Roboto, sans-serif !important;
}

/* A phone draws no focus outline around a text input. */
input {
  outline: none;
}

/* React Native's default. */
svg {
  flex-shrink: 0;
}
