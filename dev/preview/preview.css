@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

/* react-native-web's system font stack reaches "Segoe UI" on every platform but Apple's. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  size-adjust: 96%;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

html {
  height: 100%;
  background: #8a8a8a;
  color-scheme: light dark;
}

/* A phone-sized column. Containment keeps modals inside it. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  contain: strict;
}

#root {
  display: flex;
  height: 100%;
}

/* react-native-web ignores thumbColor on an enabled Switch. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
