html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

h1,
h2 {
  -webkit-hyphens: auto;
  hyphens: auto;
  hyphenate-limit-chars: 13 4 4;
}
