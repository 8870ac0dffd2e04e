@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring on a text field. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* react-native-web has no font scale. Its outermost text elements have `dir`; icons keep their size. */
:is([dir='auto'], input, textarea):not([style*='MaterialDesignIcons']) {
  zoom: var(--font-scale);
}

/* react-native-web ignores `selectionColor`. */
::selection {
  background: color-mix(in srgb, currentColor 25%, transparent);
}
