/* Makes the browser's text fields and switches look like a phone's. */
input,
textarea {
  outline: none;
}

div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  top: 2px;
  inset-inline-start: 2px !important;
  background-color: white !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  inset-inline-start: 22px !important;
}
