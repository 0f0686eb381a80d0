html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  /* Only for words so long that they might not fit a phone. */
  -webkit-hyphens: auto;
  hyphens: auto;
  -webkit-hyphenate-limit-before: 7;
  -webkit-hyphenate-limit-after: 7;
  hyphenate-limit-chars: 15 4 4;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}

[aria-invalid='true']:focus-visible {
  outline-color: var(--danger);
}

textarea {
  field-sizing: content;
}
