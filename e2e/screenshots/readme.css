main {
  color-scheme: light dark;
  display: inline-flex;
  /* Keeps the PNG under 500 kB. */
  zoom: 0.7;
  gap: 24px;
  padding: 40px;
  border-radius: 32px;
  background: light-dark(#d9cfbf, #3a2e24);
}

figure {
  position: relative;
  flex: none;
  margin: 0;
  padding: 8px;
  border-radius: 56px;
  background: light-dark(#24160e, #000);
}

img {
  display: block;
  border-radius: 48px;
}

/* The camera cutout and the home indicator. */
figure::before,
figure::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
}

figure::before {
  top: 19px;
  width: 110px;
  height: 30px;
  background: inherit;
}

figure::after {
  bottom: 17px;
  width: 134px;
  height: 5px;
  background: light-dark(#24160e, #f6ede0);
}
