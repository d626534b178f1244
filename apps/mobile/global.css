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

@media print {
  /* The list holds other patients. */
  html [id='side-list'],
  html body:has(> [data-printout]) > :not([data-printout]) {
    display: none !important;
  }

  html:has([data-printout]),
  html:has([data-printout]) body {
    height: auto;
    overflow: visible;
    color-scheme: light;
    background: white;
  }

  html [data-printout] {
    width: 100%;
    color: black;
    font:
      10pt system-ui,
      sans-serif;
  }

  html [data-printout] :is(h1, h2) {
    margin: 4mm 0 1mm;
    font-size: 14pt;
    font-weight: 600;
    break-after: avoid;
  }

  html [data-printout] figure {
    display: inline-block;
    width: 23%;
    margin: 2mm 2% 2mm 0;
    font-size: 8pt;
    vertical-align: top;
    overflow-wrap: anywhere;
    break-inside: avoid;
  }

  html [data-printout] figure > :first-child {
    display: grid;
    width: 100%;
    aspect-ratio: 1;
    place-items: center;
    object-fit: contain;
  }
}

@media screen {
  html [data-printout] {
    display: none;
  }
}
