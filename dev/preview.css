/* A phone draws no scroll bars beside its content and no focus ring around a text field. */
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus,
[role='dialog']:focus,
[role='alertdialog']:focus {
  outline: none;
}

body:has(.phone-frame) {
  background: #d0d1de;
}
.phone-frame {
  position: fixed;
  inset: 0;
  width: 390px;
  height: min(844px, 100vh - 32px);
  margin: auto;
  border-radius: 28px;
}
