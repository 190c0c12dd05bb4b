/* The colours are those of the app's theme. */
:root {
  color-scheme: light dark;
  --background: #f7f1e7;
  --surface: #fffcf6;
  --border: #e2d6c3;
  --text-primary: #24160e;
  --text-secondary: #5c4a3c;
  --accent: #a3441a;
  --title-font: Fraunces, ui-serif, Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #15100c;
    --surface: #211913;
    --border: #3a2e24;
    --text-primary: #f6ede0;
    --text-secondary: #cdbda9;
    --accent: #f0975a;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 2rem 1.25rem;
  background: var(--background);
  color: var(--text-primary);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.55;
  overflow-wrap: break-word;
}

header {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}

.stamp {
  width: 3rem;
  color: var(--accent);
  rotate: -8deg;
}

.wordmark {
  font: italic 600 1.5rem var(--title-font);
}

h1 {
  margin: 2rem 0 0.5rem;
  font: 600 2.25rem/1.15 var(--title-font);
}

h2 {
  margin: 1.25rem 0 0.5rem;
  font: 600 1.3rem/1.25 var(--title-font);
}

.summary {
  margin: 0 0 1.5rem;
  color: var(--text-secondary);
  font-size: 1.1rem;
}

section {
  margin-bottom: 1rem;
  padding: 0 1.25rem 0.25rem;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

ul,
ol {
  padding-left: 1.25rem;
}

li {
  margin: 0.5rem 0;
}

a,
li::marker {
  color: var(--accent);
  font-weight: 600;
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.25rem;
  line-height: 44px;
}

footer {
  color: var(--text-secondary);
  font-size: 0.9rem;
}
