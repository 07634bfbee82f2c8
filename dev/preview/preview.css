/* The app draws its own focus border, as it does on a phone. */
input,
textarea {
  outline: none;
}

/* A desktop window shows the app at the width of a large phone. */
#root {
  max-width: 480px;
  margin: 0 auto;
  overflow: hidden;
}

/* react-native-web ignores thumbColor on a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
