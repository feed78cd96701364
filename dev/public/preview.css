html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* React Native swaps left and right alignment for Text in a mirrored layout, but not for TextInput. */
[dir='rtl'] :not(input, textarea)[style*='text-align: left'] {
  text-align: right !important;
}

/* Like Android, take a text's direction from its first letter. Otherwise a name in the other script loses its start. */
[dir='auto']:not(input, textarea) {
  unicode-bidi: plaintext;
}

/* A phone draws no focus ring on a text input, and no permanent scroll bar. */
input:not([type='checkbox']) {
  outline: none;
}

* {
  scrollbar-width: none;
}

.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dfe5dd;
  color: #10201a;
  font:
    15px/1.5 system-ui,
    sans-serif;
}

.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #10201a;
  border-radius: 32px;
}

.preview aside {
  display: grid;
  gap: 8px;
  width: 320px;
  max-height: 100vh;
  overflow-y: auto;
  max-height: 100vh;
  overflow-y: auto;
}

.preview h1,
.preview h2 {
  margin: 12px 0 0;
}

.preview h2 {
  color: #4c6659;
  font-size: 13px;
}

.preview button {
  padding: 10px 14px;
  border: 0;
  border-radius: 14px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

.preview input {
  margin-inline-end: 8px;
  accent-color: #0b3324;
}
