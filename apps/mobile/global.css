@tailwind base;
@tailwind components;
@tailwind utilities;

/* A phone ignores these rules: they style only the browser's page. */
html {
  color-scheme: light dark;
  background-color: rgb(var(--color-page));
  -webkit-font-smoothing: antialiased;
}

html :focus-visible {
  outline: 2px solid rgb(var(--color-accent));
  outline-offset: -2px;
}

html :is(button, [role='button'], [role='radio'], [role='tab']):focus-visible {
  box-shadow: inset 0 0 0 4px rgb(var(--color-surface));
}

/* A field draws its focus ring around its whole box. A screen takes the focus only so that Tab starts in it. */
html main:focus-visible,
html input[type]:focus-visible,
html input[dir]:focus-visible,
html textarea:focus-visible {
  outline: none;
}

html,
body,
html > body > div[id='root'] {
  height: 100%;
  overflow: hidden;
}

html > body > div[id='root'] {
  display: flex;
}
