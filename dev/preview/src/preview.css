:root {
  color-scheme: light dark;
  --backdrop: light-dark(#d9cfbf, #0b0806);
  --surface: light-dark(#fffcf6, #2c221a);
  --border: light-dark(#e2d6c3, #4a3b2e);
  --text: light-dark(#24160e, #f6ede0);
  --text-secondary: light-dark(#5c4a3c, #cdbda9);
  --accent: light-dark(#a3441a, #f0975a);
  --danger: light-dark(#b0261e, #ff8a7d);
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus ring; the app's fields show focus with their border. */
input:not([role='switch']),
textarea {
  outline: none;
}
